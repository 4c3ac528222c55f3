import { buildRunningRoast } from '@test/builders/roast';
import { getTimeAfterSec } from '@test/builders/time';
import { createTestApp } from '@test/support/create-test-app';
import { launchTestApp } from '@test/support/create-test-services';
import { advanceTimeSec, flushPromises, installFakeTime, shiftDeviceClockSec } from '@test/support/fake-time';

import { markEvent, pauseTimer, resumeTimer, stopTimer, undoMark } from '../timer-operations';
import { runTimerTicker } from '../timer-ticker';

installFakeTime();

/** The roast's warning is due at 288 s and its drying ends at 318 s. */
async function launchWithRunningRoast({ elapsedSec = 0, settings = {} } = {}) {
  const roast = buildRunningRoast({ startedAt: getTimeAfterSec(-elapsedSec) });
  const context = await createTestApp({ activeRoasts: [roast], settings });
  return { ...context, stopTicker: runTimerTicker(context.app) };
}

function getDisplayedSec(app) {
  return app.stores.timer.getState().elapsedSec;
}

describe('ticks', () => {
  it('updates the display once on each full second of the roast', async () => {
    const { app } = await launchWithRunningRoast({ elapsedSec: 10.5 });
    const displayedSeconds = [];
    app.stores.timer.subscribe(({ elapsedSec }) => displayedSeconds.push(elapsedSec));

    await advanceTimeSec(2.5);

    expect(displayedSeconds).toEqual([11, 12, 13]);
  });

  it('writes nothing to storage', async () => {
    const { store } = await launchWithRunningRoast();
    store.writeCount = 0;

    await advanceTimeSec(400);

    expect(store.writeCount).toBe(0);
  });

  it.each([
    ['paused', ({ app }) => pauseTimer(app)],
    ['finished', ({ app }) => stopTimer(app, 'finished')],
    ['in the background', ({ lifecycle }) => lifecycle.emitBackground()],
    ['stopped', ({ stopTicker }) => stopTicker()],
  ])('leaves no timeout pending when %s', async (_, action) => {
    await action(await launchWithRunningRoast());
    await flushPromises();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('catches up as soon as the app returns to the foreground', async () => {
    const { app, lifecycle } = await launchWithRunningRoast();
    lifecycle.emitBackground();
    await advanceTimeSec(100);

    lifecycle.emitForeground();

    expect(getDisplayedSec(app)).toBe(100);
  });
});

describe('alerts', () => {
  it('fires the warning and the phase end once each', async () => {
    const { alertOutput } = await launchWithRunningRoast();

    await advanceTimeSec(600);

    expect(alertOutput.playHaptic.mock.calls).toEqual([['warning'], ['phaseEnd']]);
    expect(alertOutput.playTone.mock.calls).toEqual([['warning'], ['phaseEnd']]);
  });

  it.each([
    [{ timerMuted: true }, 1, 0],
    [{ toneAlertsEnabled: false }, 1, 0],
    [{ hapticAlertsEnabled: false }, 0, 1],
  ])('with %j, plays %p haptic and %p tone', async (settings, hapticCount, toneCount) => {
    const { alertOutput } = await launchWithRunningRoast({ elapsedSec: 317, settings });

    await advanceTimeSec(1);

    expect(alertOutput.playHaptic).toHaveBeenCalledTimes(hapticCount);
    expect(alertOutput.playTone).toHaveBeenCalledTimes(toneCount);
  });

  it('publishes the alert for the screen', async () => {
    const { app } = await launchWithRunningRoast({ elapsedSec: 317 });

    await advanceTimeSec(1);

    expect(app.stores.timer.getState().lastAlert).toEqual({ kind: 'phaseEnd', phase: 'drying' });
  });

  it.each([
    ['pause and resume', pauseTimer, resumeTimer],
    ['mark and undo', markEvent, undoMark],
  ])('does not repeat an alert after %s in its second', async (_, firstOperation, secondOperation) => {
    const { app, alertOutput } = await launchWithRunningRoast({ elapsedSec: 317 });
    await advanceTimeSec(1);

    await firstOperation(app);
    await secondOperation(app);
    await advanceTimeSec(10);

    expect(alertOutput.playTone).toHaveBeenCalledTimes(1);
  });

  it('does not replay an alert that was due before the launch', async () => {
    const { alertOutput } = await launchWithRunningRoast({ elapsedSec: 318.5 });

    await advanceTimeSec(10);

    expect(alertOutput.playTone).not.toHaveBeenCalled();
  });

  it('does not replay an alert that was due in the background', async () => {
    const { alertOutput, lifecycle } = await launchWithRunningRoast({ elapsedSec: 310 });
    lifecycle.emitBackground();
    await advanceTimeSec(9);

    lifecycle.emitForeground();
    await advanceTimeSec(10);

    expect(alertOutput.playTone).not.toHaveBeenCalled();
  });
});

describe('with the device clock set back an hour', () => {
  it('keeps counting', async () => {
    const { app } = await launchWithRunningRoast({ elapsedSec: 100 });

    shiftDeviceClockSec(-3600);
    await advanceTimeSec(20);

    expect(getDisplayedSec(app)).toBe(120);
  });

  it('counts the time that passed in the background', async () => {
    const { app, lifecycle } = await launchWithRunningRoast({ elapsedSec: 100 });
    lifecycle.emitBackground();
    shiftDeviceClockSec(-3600);
    await advanceTimeSec(20);

    lifecycle.emitForeground();

    expect(getDisplayedSec(app)).toBe(120);
  });

  it('stores the correction for the next launch', async () => {
    const { services } = await launchWithRunningRoast({ elapsedSec: 100 });

    shiftDeviceClockSec(-3600);
    await advanceTimeSec(20);

    expect(getDisplayedSec(await launchTestApp(services))).toBe(120);
  });

  it('fires an alert that is due on the correcting tick once', async () => {
    const { alertOutput } = await launchWithRunningRoast({ elapsedSec: 317 });

    shiftDeviceClockSec(-3600);
    await advanceTimeSec(10);

    expect(alertOutput.playTone.mock.calls).toEqual([['phaseEnd']]);
  });
});
