import { deleteBean } from '@application/catalog/catalog-operations';
import { deleteLog, getLogs } from '@application/logs/log-operations';
import { getRecords } from '@application/records';
import { deleteAllData } from '@application/settings/delete-all-data';
import { markEvent, stopTimer } from '@application/timer/timer-operations';
import { runTimerTicker } from '@application/timer/timer-ticker';
import { fail, succeed } from '@core/result';
import { buildBean } from '@test/builders/bean';
import { buildCompletedRoasts, buildRunningRoast } from '@test/builders/roast';
import { createTestApp } from '@test/support/create-test-app';
import { launchTestApp } from '@test/support/create-test-services';
import { advanceTimeSec, installFakeTime } from '@test/support/fake-time';

installFakeTime();

const BEAN = buildBean();
const LOGS = buildCompletedRoasts(3, { beanId: BEAN.id });

async function launchOnFullDisk() {
  const context = await createTestApp({
    settings: { lastBatchNumber: 4 },
    beans: [BEAN],
    logs: LOGS,
    activeRoasts: [buildRunningRoast({ batchNumber: 4 })],
  });
  context.store.capacityBytes = 0;
  runTimerTicker(context.app);
  await advanceTimeSec(300);
  return context;
}

it('reports the failed write', async () => {
  const { app } = await launchOnFullDisk();

  expect(await stopTimer(app, 'finished')).toEqual(fail('writeFailed'));
  expect(app.stores.storage.getState().hasFailedWrite).toBe(true);
});

it('keeps the timer running with a mark that could not be written', async () => {
  const { app } = await launchOnFullDisk();

  await markEvent(app);
  await advanceTimeSec(10);

  expect(app.stores.timer.getState()).toMatchObject({ roast: { dryEndSec: 300 }, elapsedSec: 310 });
});

it('keeps the active roast in storage while its log cannot be written', async () => {
  const { app, services } = await launchOnFullDisk();

  await stopTimer(app, 'finished');

  const relaunchedApp = await launchTestApp(services);
  expect(relaunchedApp.stores.timer.getState().roast.id).toBe('roast-1');
  expect(getLogs(relaunchedApp)).toEqual(LOGS);
});

it('keeps a bean in storage while its logs cannot be rewritten', async () => {
  const { app, services } = await launchOnFullDisk();

  await deleteBean(app, BEAN);

  expect(getRecords(await launchTestApp(services), 'beans')).toEqual([BEAN]);
});

it('writes every queued change on a retry once there is space', async () => {
  const { app, services, store } = await launchOnFullDisk();
  await markEvent(app);
  await stopTimer(app, 'finished');
  await deleteLog(app, 'log-1');
  store.capacityBytes = Infinity;

  await app.database.retryWrites();

  expect(app.stores.storage.getState().hasFailedWrite).toBe(false);
  expect(getLogs(await launchTestApp(services))).toMatchObject([
    { id: 'roast-1', dryEndSec: 300 },
    { id: 'log-3' },
    { id: 'log-2' },
  ]);
});

it('deletes all data although an earlier write is still failing', async () => {
  const { app, store } = await launchOnFullDisk();
  await stopTimer(app, 'finished');

  expect(await deleteAllData(app)).toEqual(succeed(undefined));
  expect(store.entries.size).toBe(0);
});
