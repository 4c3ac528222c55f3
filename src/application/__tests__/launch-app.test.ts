import { fail } from '@core/result';
import { buildBean } from '@test/builders/bean';
import { buildCompletedRoasts, buildRunningRoast } from '@test/builders/roast';
import { getTimeAfterSec } from '@test/builders/time';
import { createSeededStore, createTestApp } from '@test/support/create-test-app';
import { createTestServices, launchTestApp } from '@test/support/create-test-services';
import { advanceTimeSec, flushPromises, installFakeTime } from '@test/support/fake-time';

import { launchApp } from '../launch-app';
import { getRecords } from '../records';

installFakeTime();

it("takes the first launch's unit from the device", async () => {
  const { app } = await createTestApp({}, { locale: { temperatureUnit: 'F' } });

  expect(app.stores.settings.getState().unit).toBe('F');
});

it("prefers the stored unit to the device's", async () => {
  const { app } = await createTestApp({ settings: { unit: 'C' } }, { locale: { temperatureUnit: 'F' } });

  expect(app.stores.settings.getState().unit).toBe('C');
});

it('writes nothing on a fresh install', async () => {
  const { store } = await createTestApp();
  await flushPromises();

  expect(store.writeCount).toBe(0);
});

it('loads the small collections without reading a log', async () => {
  const store = await createSeededStore({ beans: [buildBean()], logs: buildCompletedRoasts(3) });
  const getItem = jest.spyOn(store, 'getItem');

  const { value: app } = await launchApp(createTestServices({ store }).services);

  expect(getRecords(app, 'beans')).toEqual([buildBean()]);
  expect(getItem.mock.calls).toEqual([['roastcast/beans/1']]);
});

it('continues from the last event if the clock was set back while the app was closed', async () => {
  const roast = buildRunningRoast({ startedAt: getTimeAfterSec(3300), recordedElapsedMs: 300_000 });
  const { services } = await createTestApp({ activeRoasts: [roast] });

  await advanceTimeSec(20);

  expect((await launchTestApp(services)).stores.timer.getState().elapsedSec).toBe(320);
});

it('fails if storage cannot be listed', async () => {
  const { services, store } = createTestServices();
  jest.spyOn(store, 'getAllKeys').mockRejectedValue(new Error('Database is locked'));

  expect(await launchApp(services)).toEqual(fail('unavailable'));
});
