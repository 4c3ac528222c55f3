import { launchApp } from '@application/launch-app';
import { getLogs, saveLog } from '@application/logs/log-operations';
import { getRecords } from '@application/records';
import { succeed } from '@core/result';
import { buildCompletedRoasts, buildPlannedRoast, buildRunningRoast } from '@test/builders/roast';
import { NOW } from '@test/builders/time';
import { createSeededStore, createTestApp } from '@test/support/create-test-app';
import { createTestServices, launchTestApp } from '@test/support/create-test-services';
import { advanceTimeSec, flushPromises, installFakeTime, shiftDeviceClockSec } from '@test/support/fake-time';

import {
  discardActiveRoast,
  markEvent,
  pauseTimer,
  resumeFinishedRoast,
  resumeTimer,
  startTimer,
  stopTimer,
  undoMark,
} from '../timer-operations';
import { runTimerTicker } from '../timer-ticker';

installFakeTime();

const PLAN = buildPlannedRoast();

function getTimer(app) {
  return app.stores.timer.getState();
}

async function startTestRoast(records = {}) {
  const context = await createTestApp(records);
  runTimerTicker(context.app);
  await startTimer(context.app, PLAN);
  return context;
}

describe('startTimer', () => {
  it('keeps the roast running across a relaunch', async () => {
    const { services } = await startTestRoast();
    await advanceTimeSec(30);

    expect(getTimer(await launchTestApp(services))).toMatchObject({
      roast: { id: PLAN.id, state: 'running', startedAt: NOW },
      elapsedSec: 30,
    });
  });

  it('removes the saved plan that it starts', async () => {
    const { app } = await startTestRoast({ plans: [PLAN] });

    expect(getRecords(app, 'plans')).toEqual([]);
  });

  it('remembers the profile, bean and charge weight for the next plan', async () => {
    const { app } = await createTestApp();

    await startTimer(app, buildPlannedRoast({ profileId: 'dark', beanId: 'bean-1', chargeWeightG: 250 }));

    expect(app.stores.settings.getState()).toMatchObject({
      lastProfileId: 'dark',
      lastBeanId: 'bean-1',
      lastChargeWeightG: 250,
    });
  });

  it('takes the next batch number', async () => {
    const { app } = await startTestRoast({ logs: buildCompletedRoasts(3) });

    expect(getTimer(app).roast.batchNumber).toBe(4);
  });

  it('takes no batch number with logging off', async () => {
    const { app } = await startTestRoast({ settings: { loggingEnabled: false } });

    expect(getTimer(app).roast.batchNumber).toBeNull();
  });

  it('does not replace an active roast', async () => {
    const { app } = await startTestRoast();

    await startTimer(app, buildPlannedRoast({ id: 'second' }));

    expect(getTimer(app).roast.id).toBe(PLAN.id);
  });
});

describe('controls', () => {
  it('keeps a paused roast at its second across a relaunch', async () => {
    const { app, services } = await startTestRoast();
    await advanceTimeSec(30);
    await pauseTimer(app);
    await advanceTimeSec(600);

    expect(getTimer(await launchTestApp(services))).toMatchObject({ roast: { state: 'paused' }, elapsedSec: 30 });
  });

  it('loses no time to a pause right after the clock was set back', async () => {
    const { app } = await startTestRoast();
    await advanceTimeSec(100);
    shiftDeviceClockSec(-3600);

    await pauseTimer(app);

    expect(getTimer(app).elapsedSec).toBe(100);
  });

  it('counts both taps of a double tap', async () => {
    const { app } = await startTestRoast();
    await advanceTimeSec(300);

    await Promise.all([markEvent(app), markEvent(app)]);

    expect(getTimer(app).roast).toMatchObject({ dryEndSec: 300, firstCrackSec: 300 });
  });

  it('loses no time when a mark is undone', async () => {
    const { app } = await startTestRoast();
    await advanceTimeSec(300);
    await markEvent(app);
    await advanceTimeSec(5);

    await undoMark(app);

    expect(getTimer(app)).toMatchObject({ roast: { currentPhase: 'drying', dryEndSec: null }, elapsedSec: 305 });
  });

  it('records the displayed second when a mark arrives just before a late tick', async () => {
    const { app } = await startTestRoast();
    await advanceTimeSec(299.9);
    shiftDeviceClockSec(0.2);

    await markEvent(app);

    expect(getTimer(app).roast.dryEndSec).toBe(299);
  });

  it('records the clock second when the display is out of date', async () => {
    const { app, lifecycle } = await startTestRoast();
    lifecycle.emitBackground();
    await advanceTimeSec(300);

    await markEvent(app);

    expect(getTimer(app).roast.dryEndSec).toBe(300);
  });

  it.each([
    [true, [['tap']]],
    [false, []],
  ])('with hapticAlertsEnabled %p, confirms a mark with the haptics %j', async (hapticAlertsEnabled, expected) => {
    const { app, alertOutput } = await startTestRoast({ settings: { hapticAlertsEnabled } });
    alertOutput.playHaptic.mockClear();

    await markEvent(app);

    expect(alertOutput.playHaptic.mock.calls).toEqual(expected);
  });

  it.each([pauseTimer, resumeTimer, markEvent, undoMark])('%p writes under 2 kB with 1,000 logs', async (operation) => {
    const { app, store } = await startTestRoast({ logs: buildCompletedRoasts(1000) });
    store.writtenBytes = 0;

    await operation(app);

    expect(store.writtenBytes).toBeGreaterThan(0);
    expect(store.writtenBytes).toBeLessThan(2000);
  });

  it.each([markEvent, stopTimer, discardActiveRoast])('%p writes nothing without a roast', async (operation) => {
    const { app, store } = await createTestApp();

    expect(await operation(app, 'finished')).toEqual(succeed(undefined));
    expect(store.writeCount).toBe(0);
  });
});

describe('stopTimer', () => {
  it.each(['finished', 'aborted'])('stores the %s roast at once', async (state) => {
    const { app, services } = await startTestRoast();
    await advanceTimeSec(419.9);

    await stopTimer(app, state);

    const relaunchedApp = await launchTestApp(services);
    expect(getLogs(relaunchedApp)).toMatchObject([{ id: PLAN.id, state, totalSec: 419, batchNumber: 1 }]);
    expect(getTimer(relaunchedApp).roast).toBeNull();
  });

  it.each(['finished', 'aborted'])('stores no %s roast with logging off', async (state) => {
    const { app, services } = await startTestRoast({ settings: { loggingEnabled: false } });

    await stopTimer(app, state);

    const relaunchedApp = await launchTestApp(services);
    expect(getLogs(relaunchedApp)).toEqual([]);
    expect(getTimer(relaunchedApp).roast).toBeNull();
  });

  it('keeps the stored logs when it runs before they have loaded', async () => {
    const store = await createSeededStore({ logs: buildCompletedRoasts(2), activeRoasts: [buildRunningRoast()] });
    const { services } = createTestServices({ store });
    const { value: app } = await launchApp(services);

    await stopTimer(app, 'finished');

    expect(getLogs(await launchTestApp(services)).map(({ id }) => id)).toEqual([PLAN.id, 'log-2', 'log-1']);
  });

  it('keeps the times of three batches in a row apart', async () => {
    const { app } = await createTestApp();
    for (const totalSec of [600, 610, 620]) {
      await startTimer(app, buildPlannedRoast({ id: `roast-${totalSec}` }));
      await advanceTimeSec(totalSec);
      await stopTimer(app, 'finished');
    }

    expect(getLogs(app)).toMatchObject([
      { batchNumber: 3, totalSec: 620 },
      { batchNumber: 2, totalSec: 610 },
      { batchNumber: 1, totalSec: 600 },
    ]);
  });
});

describe('resumeFinishedRoast', () => {
  async function finishTestRoast(records = {}) {
    const context = await startTestRoast(records);
    await advanceTimeSec(419);
    await stopTimer(context.app, 'finished');
    return context;
  }

  it.each([true, false])('shows 7:19 20 s after Finish at 6:59, with loggingEnabled %p', async (loggingEnabled) => {
    const { app } = await finishTestRoast({ settings: { loggingEnabled } });
    await advanceTimeSec(20);

    expect(await resumeFinishedRoast(app)).toBe(true);
    expect(getTimer(app)).toMatchObject({ roast: { state: 'running' }, elapsedSec: 439, resumable: null });
  });

  it('replaces the stored log with the active roast', async () => {
    const { app, services } = await finishTestRoast();

    await resumeFinishedRoast(app);
    await flushPromises();

    const relaunchedApp = await launchTestApp(services);
    expect(getLogs(relaunchedApp)).toEqual([]);
    expect(getTimer(relaunchedApp).roast).toMatchObject({ id: PLAN.id, batchNumber: 1 });
  });

  it('continues from no earlier than Finish after the clock was set back', async () => {
    const { app } = await finishTestRoast();
    shiftDeviceClockSec(-3600);

    await resumeFinishedRoast(app);
    await advanceTimeSec(10);

    expect(getTimer(app).elapsedSec).toBe(429);
  });

  it('is refused after two minutes', async () => {
    const { app } = await finishTestRoast();
    await advanceTimeSec(121);

    expect(await resumeFinishedRoast(app)).toBe(false);
  });

  it('is refused once the log has been edited', async () => {
    const { app } = await finishTestRoast();
    await saveLog(app, { ...getLogs(app)[0], rating: 5 });

    expect(await resumeFinishedRoast(app)).toBe(false);
  });

  it('is refused once the next batch has started', async () => {
    const { app } = await finishTestRoast();
    await startTimer(app, buildPlannedRoast({ id: 'second' }));

    expect(await resumeFinishedRoast(app)).toBe(false);
  });

  it('is refused after Abort', async () => {
    const { app } = await startTestRoast();
    await stopTimer(app, 'aborted');

    expect(await resumeFinishedRoast(app)).toBe(false);
  });
});
