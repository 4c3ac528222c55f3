import { buildBean } from '@test/builders/bean';
import { buildCompletedRoasts, buildRunningRoast } from '@test/builders/roast';
import { buildSnapshot } from '@test/builders/snapshot';
import { getTimeAfterSec, NOW } from '@test/builders/time';
import { createSeededStore } from '@test/support/create-test-app';
import { createTestServices, launchTestApp } from '@test/support/create-test-services';
import { advanceTimeSec, flushPromises, installFakeTime } from '@test/support/fake-time';

import { launchApp } from '../launch-app';
import { getLogs } from '../logs/log-operations';
import { getRecords, saveRecords } from '../records';
import { runBackgroundTasks } from '../run-background-tasks';
import { purchaseTip } from '../tips/tip-operations';
import { getCurrentSnapshot } from '../weather/weather-operations';

installFakeTime();

async function launchWithTasks(records = {}) {
  const context = createTestServices({ store: await createSeededStore(records) });
  const { value: app } = await launchApp(context.services);
  const stopTasks = runBackgroundTasks(app);
  await flushPromises();
  return { ...context, app, stopTasks };
}

function buildWeatherRecords(fetchedAt) {
  return { snapshots: [buildSnapshot({ fetchedAt })], settings: { lastWeatherId: 'snapshot-1' } };
}

it('loads the logs', async () => {
  const { app } = await launchWithTasks({ logs: buildCompletedRoasts(3) });

  expect(getLogs(app)).toHaveLength(3);
});

it('refreshes an old forecast at launch', async () => {
  const { app } = await launchWithTasks(buildWeatherRecords(getTimeAfterSec(-3600)));

  expect(getCurrentSnapshot(app).fetchedAt).toBe(NOW);
});

it('refreshes an old forecast on return to the foreground', async () => {
  const { app, lifecycle } = await launchWithTasks(buildWeatherRecords(NOW));
  lifecycle.emitBackground();
  await advanceTimeSec(3600);

  lifecycle.emitForeground();
  await flushPromises();

  expect(getCurrentSnapshot(app).fetchedAt).toBe(getTimeAfterSec(3600));
});

it('does not poll the weather', async () => {
  const { app } = await launchWithTasks(buildWeatherRecords(NOW));

  await advanceTimeSec(86_400);

  expect(getCurrentSnapshot(app).fetchedAt).toBe(NOW);
});

it('follows the connectivity', async () => {
  const { app, behavior } = await launchWithTasks();

  behavior.setState({ network: 'offline' });

  expect(app.stores.weather.getState().isOnline).toBe(false);
});

it('retries a failed write on return to the foreground', async () => {
  const { app, services, store, lifecycle } = await launchWithTasks();
  store.capacityBytes = 0;
  await saveRecords(app, 'beans', [buildBean()]);
  store.capacityBytes = Infinity;

  lifecycle.emitForeground();
  await flushPromises();

  expect(getRecords(await launchTestApp(services), 'beans')).toEqual([buildBean()]);
});

it('records a pending tip when it is approved', async () => {
  const { app, behavior, tipBilling } = await launchWithTasks();
  behavior.setState({ billing: 'pending' });
  await purchaseTip(app, 'tip_medium');

  tipBilling.approvePendingPurchases();

  expect(getRecords(app, 'tips')).toMatchObject([{ productId: 'tip_medium' }]);
});

it('ticks the active roast until it is stopped', async () => {
  const { app, stopTasks } = await launchWithTasks({ activeRoasts: [buildRunningRoast()] });
  await advanceTimeSec(5);

  stopTasks();
  await advanceTimeSec(5);

  expect(app.stores.timer.getState().elapsedSec).toBe(5);
});
