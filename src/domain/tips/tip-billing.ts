import type { Result } from '@core/result';
import type { IsoDateTime } from '@domain/time/iso-date-time';

export const TIP_PRODUCT_IDS = ['tip_small', 'tip_medium', 'tip_large'] as const;
export type TipProductId = (typeof TIP_PRODUCT_IDS)[number];

export interface TipProduct {
  productId: TipProductId;
  /** Formatted by the store in the buyer's currency. */
  localizedPrice: string;
}

export interface TipPurchase {
  /** The store's transaction id. */
  id: string;
  productId: string;
  purchasedAt: IsoDateTime;
}

export type PurchaseResult =
  { status: 'success'; purchase: TipPurchase } | { status: 'cancelled' | 'failed' | 'pending' };

/** No method rejects. */
export interface TipBilling {
  /** Returns the products in the order of `TIP_PRODUCT_IDS`. */
  getProducts: () => Promise<Result<TipProduct[], 'unavailable'>>;
  purchase: (productId: TipProductId) => Promise<PurchaseResult>;
  /**
   * Reports each paid, unfinished purchase: those found on subscription and those that complete later.
   * The same purchase can be reported more than once. Returns the unsubscribe function.
   */
  subscribeToPurchases: (listener: (purchase: TipPurchase) => void) => () => void;
  /** Finishes (StoreKit) or consumes (Google Play) a purchase. After a failure it is reported again at the next launch. */
  finishPurchase: (purchaseId: string) => Promise<void>;
}
