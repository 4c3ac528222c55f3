import { buildCompletedRoast, buildCompletedRoasts } from '@test/builders/roast';
import { getTimeAfterSec } from '@test/builders/time';
import { createTestApp } from '@test/support/create-test-app';
import { launchTestApp } from '@test/support/create-test-services';
import { advanceTimeSec, installFakeTime } from '@test/support/fake-time';

import { deleteLog, getLogs, loadLogs, saveLog, saveLogs } from '../log-operations';

installFakeTime();

it('loads the logs newest first', async () => {
  const logs = buildCompletedRoasts(3);
  const { app } = await createTestApp({ logs: [logs[1], logs[2], logs[0]] });

  expect(getLogs(app)).toEqual(logs);
});

it('reads storage only on the first load', async () => {
  const { app, store } = await createTestApp({ logs: buildCompletedRoasts(1) });
  const getItem = jest.spyOn(store, 'getItem');

  await loadLogs(app);

  expect(getItem).not.toHaveBeenCalled();
});

it('stores an edit with its time', async () => {
  const log = buildCompletedRoast();
  const { app, services } = await createTestApp({ logs: [log] });
  await advanceTimeSec(60);

  await saveLog(app, { ...log, rating: 4 });

  expect(getLogs(await launchTestApp(services))).toEqual([{ ...log, rating: 4, updatedAt: getTimeAfterSec(60) }]);
});

it('stores a deletion', async () => {
  const { app, services } = await createTestApp({ logs: buildCompletedRoasts(2) });

  await deleteLog(app, 'log-2');

  expect(getLogs(await launchTestApp(services))).toMatchObject([{ id: 'log-1' }]);
});

it('does not reuse the batch number of a deleted log', async () => {
  const { app, services } = await createTestApp({ logs: buildCompletedRoasts(2) });
  await deleteLog(app, 'log-2');
  const relaunchedApp = await launchTestApp(services);

  await saveLog(relaunchedApp, buildCompletedRoast({ batchNumber: null }));

  expect(getLogs(relaunchedApp)[0].batchNumber).toBe(3);
});

it('continues the batch numbers after those of imported logs', async () => {
  const { app } = await createTestApp();
  await saveLogs(app, [...buildCompletedRoasts(1, { batchNumber: 40 }), buildCompletedRoast({ batchNumber: null })]);

  await saveLog(app, buildCompletedRoast({ id: 'new', batchNumber: null }));

  expect(getLogs(app)[0]).toMatchObject({ id: 'new', batchNumber: 41 });
});
