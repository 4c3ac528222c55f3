import type { App } from '@application/app';
import { saveRecords } from '@application/records';
import type { PurchaseResult, TipProductId, TipPurchase } from '@domain/tips/tip-billing';

/** Stores one record per transaction, and finishes the purchase only once the record is written. */
export async function recordTipPurchase(app: App, purchase: TipPurchase): Promise<void> {
  const result = await saveRecords(app, 'tips', [purchase]);
  if (result.ok) await app.services.tipBilling.finishPurchase(purchase.id);
}

export async function purchaseTip(app: App, productId: TipProductId): Promise<PurchaseResult['status']> {
  const result = await app.services.tipBilling.purchase(productId);
  if (result.status === 'success') await recordTipPurchase(app, result.purchase);
  return result.status;
}
