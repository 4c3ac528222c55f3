import { launchApp } from '@application/launch-app';
import { getLogs, loadLogs, saveLog } from '@application/logs/log-operations';
import { resumeFinishedRoast, stopTimer } from '@application/timer/timer-operations';
import { refreshWeather } from '@application/weather/weather-operations';
import { fail } from '@core/result';
import { createDefaultSettings } from '@domain/settings/settings';
import { buildBean } from '@test/builders/bean';
import { buildProfile } from '@test/builders/profile';
import { buildCompletedRoast, buildCompletedRoasts, buildPlannedRoast, buildRunningRoast } from '@test/builders/roast';
import { buildSnapshot } from '@test/builders/snapshot';
import { NOW } from '@test/builders/time';
import { createSeededStore, createTestApp } from '@test/support/create-test-app';
import { createTestServices, launchTestApp } from '@test/support/create-test-services';
import { advanceTimeSec, flushPromises, installFakeTime } from '@test/support/fake-time';

import { deleteAllData } from '../delete-all-data';

installFakeTime();

const RECORDS = {
  settings: { language: 'it', lastWeatherId: 'snapshot-1' },
  activeRoasts: [buildRunningRoast()],
  plans: [buildPlannedRoast({ id: 'plan-1' })],
  logs: buildCompletedRoasts(150),
  snapshots: [buildSnapshot()],
  beans: [buildBean()],
  profiles: [buildProfile()],
  tips: [{ id: 'tip-1', productId: 'tip_small', purchasedAt: NOW }],
};

it('leaves storage empty', async () => {
  const { app, store } = await createTestApp(RECORDS);

  await deleteAllData(app);

  expect([...store.entries.keys()]).toEqual([]);
});

it('resets the state in memory', async () => {
  const { app } = await createTestApp(RECORDS);

  await deleteAllData(app);

  expect(app.stores.settings.getState()).toEqual(createDefaultSettings('C'));
  expect(app.stores.records.getState()).toEqual({ beans: [], profiles: [], plans: [], snapshots: [], tips: [] });
  expect(app.stores.logs.getState()).toMatchObject({ logs: [], isLoaded: true });
  expect(app.stores.timer.getState().roast).toBeNull();
});

it('clears the cached files', async () => {
  const { app, fileSharer } = await createTestApp(RECORDS);

  await deleteAllData(app);

  expect(fileSharer.clearCachedFiles).toHaveBeenCalledTimes(1);
});

it('ends the offer to resume a finished roast', async () => {
  const { app } = await createTestApp(RECORDS);
  await stopTimer(app, 'finished');

  await deleteAllData(app);

  expect(await resumeFinishedRoast(app)).toBe(false);
});

it('is not undone by logs that were still loading', async () => {
  const { services } = createTestServices({ store: await createSeededStore(RECORDS) });
  const { value: app } = await launchApp(services);

  await Promise.all([loadLogs(app), deleteAllData(app)]);

  expect(getLogs(app)).toEqual([]);
});

it('is not undone by a weather response that arrives later', async () => {
  const { app, store } = await createTestApp(RECORDS, { behavior: { network: 'slow' } });
  void refreshWeather(app);

  await deleteAllData(app);
  await advanceTimeSec(10);

  expect([...store.entries.keys()]).toEqual([]);
});

it('keeps a log that is saved afterwards', async () => {
  const { app, services } = await createTestApp(RECORDS);

  await deleteAllData(app);
  await saveLog(app, buildCompletedRoast({ id: 'new', batchNumber: null }));

  expect(getLogs(await launchTestApp(services))).toMatchObject([{ id: 'new', batchNumber: 1 }]);
});

it('reports a failure to erase', async () => {
  const { app, store } = await createTestApp(RECORDS);
  await flushPromises();
  store.remainingWriteCount = 2;

  expect(await deleteAllData(app)).toEqual(fail('writeFailed'));
});

it('reports a failure to clear the cached files', async () => {
  const { app, fileSharer } = await createTestApp(RECORDS);
  fileSharer.clearCachedFiles.mockReturnValue(fail('writeFailed'));

  expect(await deleteAllData(app)).toEqual(fail('writeFailed'));
});
