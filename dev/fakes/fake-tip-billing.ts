import { fail, succeed } from '@core/result';
import type { Clock } from '@domain/time/clock';
import {
  TIP_PRODUCT_IDS,
  type TipBilling,
  type TipProduct,
  type TipProductId,
  type TipPurchase,
} from '@domain/tips/tip-billing';

import { SLOW_RESPONSE_MS, waitMs, type FakeBehaviorStore } from './fake-behavior';

const PRICES: Record<TipProductId, string> = { tip_small: '€1.99', tip_medium: '€4.99', tip_large: '€9.99' };

export interface FakeTipBilling extends TipBilling {
  /** Completes every pending purchase, as a parent's approval would. */
  approvePendingPurchases: () => void;
  getUnfinishedPurchases: () => TipPurchase[];
}

interface FakeTipBillingOptions {
  behavior: FakeBehaviorStore;
  clock: Clock;
  createId: () => string;
  /** Stands in for the store's payment sheet. Resolves to false if the buyer cancels. */
  confirmPurchase: (product: TipProduct) => Promise<boolean>;
}

export function createFakeTipBilling({
  behavior,
  clock,
  createId,
  confirmPurchase,
}: FakeTipBillingOptions): FakeTipBilling {
  const pendingProductIds: TipProductId[] = [];
  const unfinishedPurchases = new Map<string, TipPurchase>();
  const listeners = new Set<(purchase: TipPurchase) => void>();

  function chargeBuyer(productId: TipProductId): TipPurchase {
    const purchase = { id: createId(), productId, purchasedAt: clock.getNow() };
    unfinishedPurchases.set(purchase.id, purchase);
    return purchase;
  }

  return {
    getProducts: async () => {
      const { billing } = behavior.getState();
      if (billing === 'unavailable') return fail('unavailable');
      if (billing === 'slow') await waitMs(SLOW_RESPONSE_MS);
      return succeed(TIP_PRODUCT_IDS.map((productId) => ({ productId, localizedPrice: PRICES[productId] })));
    },
    purchase: async (productId) => {
      if (!(await confirmPurchase({ productId, localizedPrice: PRICES[productId] }))) return { status: 'cancelled' };

      const { billing } = behavior.getState();
      if (billing === 'failed' || billing === 'unavailable') return { status: 'failed' };
      if (billing !== 'pending') return { status: 'success', purchase: chargeBuyer(productId) };
      pendingProductIds.push(productId);
      return { status: 'pending' };
    },
    subscribeToPurchases: (listener) => {
      listeners.add(listener);
      unfinishedPurchases.forEach((purchase) => listener(purchase));
      return () => listeners.delete(listener);
    },
    finishPurchase: (purchaseId) => {
      unfinishedPurchases.delete(purchaseId);
      return Promise.resolve();
    },
    approvePendingPurchases: () => {
      for (const purchase of pendingProductIds.splice(0).map(chargeBuyer)) {
        listeners.forEach((listener) => listener(purchase));
      }
    },
    getUnfinishedPurchases: () => [...unfinishedPurchases.values()],
  };
}
