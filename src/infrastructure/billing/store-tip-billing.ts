import { AppState } from 'react-native';

import { fail, succeed } from '@core/result';
import { toIsoDateTime } from '@domain/time/iso-date-time';
import {
  TIP_PRODUCT_IDS,
  type PurchaseResult,
  type TipBilling,
  type TipProductId,
  type TipPurchase,
} from '@domain/tips/tip-billing';
import { tipBillingModule, type NativeTransaction, type TipBillingModule } from '@modules/tip-billing/index';

const UNAVAILABLE_BILLING: TipBilling = {
  getProducts: () => Promise.resolve(fail('unavailable')),
  purchase: () => Promise.resolve({ status: 'failed' }),
  subscribeToPurchases: () => () => undefined,
  finishPurchase: () => Promise.resolve(),
};

/** Adapts StoreKit and Google Play Billing to `TipBilling`. A null `nativeModule` makes billing unavailable. */
export function createStoreTipBilling(nativeModule = tipBillingModule): TipBilling {
  if (nativeModule === null) return UNAVAILABLE_BILLING;

  return {
    getProducts: () => getProducts(nativeModule),
    purchase: (productId) => purchaseProduct(nativeModule, productId),
    subscribeToPurchases: (listener) => subscribeToPurchases(nativeModule, listener),
    // After a failure the transaction stays unfinished, so the store reports it again.
    finishPurchase: (purchaseId) => nativeModule.finishTransaction(purchaseId).catch(() => undefined),
  };
}

async function getProducts(nativeModule: TipBillingModule): ReturnType<TipBilling['getProducts']> {
  const nativeProducts = await nativeModule.getProducts([...TIP_PRODUCT_IDS]).catch(() => []);
  const products = TIP_PRODUCT_IDS.flatMap((productId) => {
    const nativeProduct = nativeProducts.find((candidate) => candidate.productId === productId);
    return nativeProduct ? [{ productId, localizedPrice: nativeProduct.localizedPrice }] : [];
  });
  return products.length > 0 ? succeed(products) : fail('unavailable');
}

async function purchaseProduct(nativeModule: TipBillingModule, productId: TipProductId): Promise<PurchaseResult> {
  try {
    const result = await nativeModule.purchase(productId);
    return result.status === 'completed' ? toPurchaseResult(result.transaction) : { status: result.status };
  } catch {
    // An error does not prove that nothing was paid: the connection can drop after the charge, and
    // Google Play refuses a product whose previous purchase is pending or unconsumed.
    const transactions = await getUnfinishedTransactions(nativeModule);
    const transaction = transactions.find((candidate) => candidate.productId === productId);
    return transaction ? toPurchaseResult(transaction) : { status: 'failed' };
  }
}

function subscribeToPurchases(nativeModule: TipBillingModule, listener: (purchase: TipPurchase) => void): () => void {
  let isSubscribed = true;

  function reportIfPaid(transaction: NativeTransaction): void {
    if (isSubscribed && transaction.state === 'purchased') listener(toTipPurchase(transaction));
  }

  async function reportUnfinishedTransactions(): Promise<void> {
    const transactions = await getUnfinishedTransactions(nativeModule);
    transactions.forEach(reportIfPaid);
  }

  const updateSubscription = nativeModule.addListener('onTransactionUpdated', reportIfPaid);
  // Google Play can omit the update for a payment that completes while the app is in the background.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void reportUnfinishedTransactions();
  });
  void reportUnfinishedTransactions();

  return () => {
    isSubscribed = false;
    updateSubscription.remove();
    appStateSubscription.remove();
  };
}

/** Returns no transactions if the query fails; the next launch or return to the foreground repeats it. */
function getUnfinishedTransactions(nativeModule: TipBillingModule): Promise<NativeTransaction[]> {
  return nativeModule.getUnfinishedTransactions().catch(() => []);
}

function toPurchaseResult(transaction: NativeTransaction): PurchaseResult {
  switch (transaction.state) {
    case 'purchased':
      return { status: 'success', purchase: toTipPurchase(transaction) };
    case 'pending':
      return { status: 'pending' };
    case 'revoked':
      return { status: 'failed' };
  }
}

function toTipPurchase({ id, productId, purchasedAtMs }: NativeTransaction): TipPurchase {
  return { id, productId, purchasedAt: toIsoDateTime(purchasedAtMs) };
}
