/** A fake of the native module in modules/tip-billing. It starts with no products and no transactions. */
export function createFakeTipBillingModule() {
  const listeners = new Set();

  return {
    getProducts: jest.fn().mockResolvedValue([]),
    purchase: jest.fn().mockResolvedValue({ status: 'cancelled' }),
    getUnfinishedTransactions: jest.fn().mockResolvedValue([]),
    finishTransaction: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn((eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    }),
    emitTransactionUpdate: (transaction) => listeners.forEach((listener) => listener(transaction)),
    getListenerCount: () => listeners.size,
  };
}
