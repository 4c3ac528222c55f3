import { getRecords } from '@application/records';
import { NOW } from '@test/builders/time';
import { createTestApp } from '@test/support/create-test-app';
import { launchTestApp } from '@test/support/create-test-services';

import { purchaseTip, recordTipPurchase } from '../tip-operations';

it('stores and finishes a successful purchase', async () => {
  const { app, services, tipBilling } = await createTestApp();

  expect(await purchaseTip(app, 'tip_small')).toBe('success');
  expect(getRecords(await launchTestApp(services), 'tips')).toMatchObject([{ productId: 'tip_small' }]);
  expect(tipBilling.getUnfinishedPurchases()).toEqual([]);
});

it('stores nothing for a cancelled purchase', async () => {
  const { app, store, confirmPurchase } = await createTestApp();
  confirmPurchase.mockResolvedValue(false);

  expect(await purchaseTip(app, 'tip_small')).toBe('cancelled');
  expect(store.writeCount).toBe(0);
});

it.each(['failed', 'pending'])('stores nothing for a %s purchase', async (billing) => {
  const { app, store } = await createTestApp({}, { behavior: { billing } });

  expect(await purchaseTip(app, 'tip_small')).toBe(billing);
  expect(store.writeCount).toBe(0);
});

it('leaves a purchase unfinished if its record cannot be written', async () => {
  const { app, store, tipBilling } = await createTestApp();
  store.capacityBytes = 0;

  await purchaseTip(app, 'tip_small');

  expect(tipBilling.getUnfinishedPurchases()).toHaveLength(1);
});

it('stores a transaction that is reported twice once', async () => {
  const { app } = await createTestApp();
  const purchase = { id: 'transaction-1', productId: 'tip_large', purchasedAt: NOW };

  await recordTipPurchase(app, purchase);
  await recordTipPurchase(app, purchase);

  expect(getRecords(app, 'tips')).toEqual([purchase]);
});
