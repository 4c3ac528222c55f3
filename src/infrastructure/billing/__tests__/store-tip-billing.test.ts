import { AppState } from 'react-native';

import { createStoreTipBilling } from '../store-tip-billing';
import { createFakeTipBillingModule } from './fake-tip-billing-module';

const PAID_TRANSACTION = {
  id: 'transaction-1',
  productId: 'tip_small',
  purchasedAtMs: Date.parse('2027-01-11T09:00:00Z'),
  state: 'purchased',
};
const PENDING_TRANSACTION = { ...PAID_TRANSACTION, state: 'pending' };
const REVOKED_TRANSACTION = { ...PAID_TRANSACTION, state: 'revoked' };
const EXPECTED_PURCHASE = { id: 'transaction-1', productId: 'tip_small', purchasedAt: '2027-01-11T09:00:00.000Z' };
const STORE_ERROR = new Error('Store error');

let nativeModule;
let billing;
let appStateListeners;

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

beforeEach(() => {
  nativeModule = createFakeTipBillingModule();
  billing = createStoreTipBilling(nativeModule);
  appStateListeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

it('makes no native call at creation', () => {
  const calledMethods = Object.values(nativeModule).filter((method) => method.mock?.calls.length > 0);

  expect(calledMethods).toEqual([]);
});

describe('getProducts', () => {
  it('requests the three tip products', async () => {
    await billing.getProducts();

    expect(nativeModule.getProducts).toHaveBeenCalledWith(['tip_small', 'tip_medium', 'tip_large']);
  });

  it('orders the products from small to large', async () => {
    const small = { productId: 'tip_small', localizedPrice: '1,99 €' };
    const medium = { productId: 'tip_medium', localizedPrice: '4,99 €' };
    const large = { productId: 'tip_large', localizedPrice: '9,99 €' };
    nativeModule.getProducts.mockResolvedValue([large, small, medium]);

    expect(await billing.getProducts()).toEqual({ ok: true, value: [small, medium, large] });
  });

  it('omits the products that the store does not sell', async () => {
    const medium = { productId: 'tip_medium', localizedPrice: '$4.99' };
    nativeModule.getProducts.mockResolvedValue([medium]);

    expect(await billing.getProducts()).toEqual({ ok: true, value: [medium] });
  });

  it('is unavailable when the store sells no tip', async () => {
    nativeModule.getProducts.mockResolvedValue([]);

    expect(await billing.getProducts()).toEqual({ ok: false, error: 'unavailable' });
  });

  it('is unavailable after a store error', async () => {
    nativeModule.getProducts.mockRejectedValue(STORE_ERROR);

    expect(await billing.getProducts()).toEqual({ ok: false, error: 'unavailable' });
  });
});

describe('purchase', () => {
  it('requests the given product', async () => {
    await billing.purchase('tip_large');

    expect(nativeModule.purchase).toHaveBeenCalledWith('tip_large');
  });

  it('succeeds with a paid transaction', async () => {
    nativeModule.purchase.mockResolvedValue({ status: 'completed', transaction: PAID_TRANSACTION });

    expect(await billing.purchase('tip_small')).toEqual({ status: 'success', purchase: EXPECTED_PURCHASE });
  });

  it('leaves a paid transaction unfinished until the caller has stored it', async () => {
    nativeModule.purchase.mockResolvedValue({ status: 'completed', transaction: PAID_TRANSACTION });

    await billing.purchase('tip_small');

    expect(nativeModule.finishTransaction).not.toHaveBeenCalled();
  });

  it.each([
    ['cancelled', 'a cancelled store sheet', { status: 'cancelled' }],
    ['pending', 'a pending StoreKit purchase', { status: 'pending' }],
    ['pending', 'a pending Google Play transaction', { status: 'completed', transaction: PENDING_TRANSACTION }],
    ['failed', 'a revoked transaction', { status: 'completed', transaction: REVOKED_TRANSACTION }],
  ])('returns %s for %s', async (expectedStatus, description, nativeResult) => {
    nativeModule.purchase.mockResolvedValue(nativeResult);

    expect(await billing.purchase('tip_small')).toEqual({ status: expectedStatus });
  });

  describe('after a store error', () => {
    beforeEach(() => {
      nativeModule.purchase.mockRejectedValue(STORE_ERROR);
    });

    it('fails when no transaction is unfinished', async () => {
      expect(await billing.purchase('tip_small')).toEqual({ status: 'failed' });
    });

    it('succeeds when the product has a paid, unfinished transaction', async () => {
      nativeModule.getUnfinishedTransactions.mockResolvedValue([PAID_TRANSACTION]);

      expect(await billing.purchase('tip_small')).toEqual({ status: 'success', purchase: EXPECTED_PURCHASE });
    });

    it('is pending when the product has a pending transaction', async () => {
      nativeModule.getUnfinishedTransactions.mockResolvedValue([PENDING_TRANSACTION]);

      expect(await billing.purchase('tip_small')).toEqual({ status: 'pending' });
    });

    it('ignores the transactions of other products', async () => {
      nativeModule.getUnfinishedTransactions.mockResolvedValue([PAID_TRANSACTION]);

      expect(await billing.purchase('tip_large')).toEqual({ status: 'failed' });
    });

    it('fails when the transaction query also fails', async () => {
      nativeModule.getUnfinishedTransactions.mockRejectedValue(STORE_ERROR);

      expect(await billing.purchase('tip_small')).toEqual({ status: 'failed' });
    });
  });
});

describe('subscribeToPurchases', () => {
  let listener;

  beforeEach(() => {
    listener = jest.fn();
  });

  it('reports a purchase that was paid while the app was closed', async () => {
    nativeModule.getUnfinishedTransactions.mockResolvedValue([PAID_TRANSACTION]);

    billing.subscribeToPurchases(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[EXPECTED_PURCHASE]]);
  });

  it('reports a purchase that completes later', () => {
    billing.subscribeToPurchases(listener);

    nativeModule.emitTransactionUpdate(PAID_TRANSACTION);

    expect(listener.mock.calls).toEqual([[EXPECTED_PURCHASE]]);
  });

  it('reports a purchase that was paid in the background on return to the foreground', async () => {
    billing.subscribeToPurchases(listener);
    nativeModule.getUnfinishedTransactions.mockResolvedValue([PAID_TRANSACTION]);

    appStateListeners.forEach((appStateListener) => appStateListener('active'));
    await flushPromises();

    expect(listener.mock.calls).toEqual([[EXPECTED_PURCHASE]]);
  });

  it.each([PENDING_TRANSACTION, REVOKED_TRANSACTION])('does not report a $state transaction', async (transaction) => {
    nativeModule.getUnfinishedTransactions.mockResolvedValue([transaction]);

    billing.subscribeToPurchases(listener);
    nativeModule.emitTransactionUpdate(transaction);
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });

  it('keeps reporting updates after the transaction query fails', async () => {
    nativeModule.getUnfinishedTransactions.mockRejectedValue(STORE_ERROR);
    billing.subscribeToPurchases(listener);
    await flushPromises();

    nativeModule.emitTransactionUpdate(PAID_TRANSACTION);

    expect(listener).toHaveBeenCalledWith(EXPECTED_PURCHASE);
  });

  it('discards a query result that arrives after unsubscribing', async () => {
    nativeModule.getUnfinishedTransactions.mockResolvedValue([PAID_TRANSACTION]);

    const unsubscribe = billing.subscribeToPurchases(listener);
    unsubscribe();
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });

  it('removes its listeners on unsubscribing', () => {
    const unsubscribe = billing.subscribeToPurchases(listener);

    unsubscribe();

    expect(nativeModule.getListenerCount()).toBe(0);
    expect(appStateListeners.size).toBe(0);
  });
});

describe('finishPurchase', () => {
  it('finishes the transaction with the given id', async () => {
    await billing.finishPurchase('transaction-1');

    expect(nativeModule.finishTransaction).toHaveBeenCalledWith('transaction-1');
  });

  it('resolves after a store error', async () => {
    nativeModule.finishTransaction.mockRejectedValue(STORE_ERROR);

    await expect(billing.finishPurchase('transaction-1')).resolves.toBeUndefined();
  });
});

describe('without the native module', () => {
  it('has no products', async () => {
    expect(await createStoreTipBilling().getProducts()).toEqual({ ok: false, error: 'unavailable' });
  });

  it('fails a purchase', async () => {
    expect(await createStoreTipBilling(null).purchase('tip_small')).toEqual({ status: 'failed' });
  });

  it('returns a callable unsubscribe function', () => {
    expect(createStoreTipBilling(null).subscribeToPurchases(jest.fn())).not.toThrow();
  });

  it('resolves finishPurchase', async () => {
    await expect(createStoreTipBilling(null).finishPurchase('transaction-1')).resolves.toBeUndefined();
  });
});
