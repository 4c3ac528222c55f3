import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildRunningRoast } from '@test/builders/roast';
import { installFakeTime } from '@test/support/fake-time';
import { relaunchApp, renderAppWithWeather } from '@test/support/render-app';
import { completePhases, startRoast } from '@test/support/roast-actions';
import { getHeading } from '@test/support/screen-queries';
import { pressButton, runAndSettle, waitSec } from '@test/support/user-actions';

installFakeTime();

/** The default plan ends Drying at 318 s, and Maillard 245 s after dry end. */
const DRYING_SEC = 318;

async function renderRunningTimer(settings = {}) {
  const context = await renderAppWithWeather({ settings });
  await startRoast();
  context.alertOutput.playHaptic.mockClear();
  AccessibilityInfo.announceForAccessibility.mockClear();
  return context;
}

describe('alerts', () => {
  it('fire once 30 s before the planned phase end and once at it', async () => {
    const { alertOutput } = await renderRunningTimer();

    await waitSec(DRYING_SEC + 60);

    expect(alertOutput.playHaptic.mock.calls).toEqual([['warning'], ['phaseEnd']]);
    expect(alertOutput.playTone.mock.calls).toEqual([['warning'], ['phaseEnd']]);
  });

  it('fire once on another screen, with a toast that opens the Timer', async () => {
    const { alertOutput } = await renderRunningTimer();
    await pressButton('Leave the timer', 'Settings');

    await waitSec(DRYING_SEC - 30);
    expect(screen.getByText('Dry end expected in 30 seconds')).toBeOnTheScreen();
    await pressButton('Open timer');

    expect(screen.getByRole('timer')).toHaveTextContent('4:48');
    expect(alertOutput.playTone).toHaveBeenCalledTimes(1);
  });

  it('appear in a sheet that is open when they fire', async () => {
    await renderRunningTimer();
    await pressButton('Abort');

    await waitSec(DRYING_SEC);

    expect(screen.getByText('Dry end expected now')).toBeOnTheScreen();
  });

  it('do not appear in a sheet that opens after them', async () => {
    await renderRunningTimer();
    await waitSec(DRYING_SEC);

    await pressButton('Abort');

    expect(screen.queryByText('Dry end expected now')).toBeNull();
  });

  it('are spoken in the app language when that is switched on', async () => {
    const { alertOutput } = await renderRunningTimer({ spokenAlertsEnabled: true });

    await waitSec(DRYING_SEC);

    expect(alertOutput.speak.mock.calls).toEqual([
      ['Dry end expected in 30 seconds', 'en-GB'],
      ['Dry end expected now', 'en-GB'],
    ]);
  });

  it('only vibrate while muted', async () => {
    const { alertOutput } = await renderRunningTimer({ spokenAlertsEnabled: true });

    await pressButton('Mute alerts');
    await waitSec(DRYING_SEC);

    expect(alertOutput.playHaptic).toHaveBeenCalledTimes(2);
    expect(alertOutput.playTone).not.toHaveBeenCalled();
    expect(alertOutput.speak).not.toHaveBeenCalled();
  });

  it('are not replayed after a relaunch', async () => {
    const context = await renderRunningTimer();

    await relaunchApp(context, DRYING_SEC + 1);
    await waitSec(5);

    expect(context.alertOutput.playHaptic).not.toHaveBeenCalled();
  });

  it('leave a phase end in the background to the notification, and show overtime on return', async () => {
    const { lifecycle, alertOutput, phaseNotifier } = await renderRunningTimer();

    await runAndSettle(lifecycle.emitBackground);
    await waitSec(DRYING_SEC + 12);
    await runAndSettle(lifecycle.emitForeground);

    expect(phaseNotifier.scheduledNotification).toMatchObject({ delayMs: DRYING_SEC * 1000 });
    expect(alertOutput.playTone).not.toHaveBeenCalled();
    expect(screen.getByText('+0:12')).toBeVisible();
  });
});

describe('a screen reader', () => {
  it('hears the phase changes and not the seconds', async () => {
    await renderRunningTimer();

    await waitSec(100);
    await pressButton('Next phase');
    await waitSec(100);
    await pressButton('Next phase');

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Maillard'], ['Development']]);
  });

  it('finds no live region on the Timer', async () => {
    await renderRunningTimer();

    const liveRegions = screen.root.findAll(({ props }) => props['aria-live'] ?? props.accessibilityLiveRegion);

    expect(liveRegions).toHaveLength(0);
  });
});

describe('the notification', () => {
  it.each([
    ['a resume', ['Pause', 'Resume'], 218, 'Dry end expected now'],
    ['a mark', ['Next phase'], 245, 'First crack expected now'],
    ['an undo', ['Next phase', 'Undo mark'], 218, 'Dry end expected now'],
    ['Resume roast', ['Finish', 'Resume roast'], 218, 'Dry end expected now'],
  ])('is rescheduled by %s', async (_, buttonNames, delaySec, title) => {
    const { phaseNotifier } = await renderRunningTimer();
    await waitSec(100);

    await pressButton(...buttonNames);

    expect(phaseNotifier.scheduledNotification).toMatchObject({ delayMs: delaySec * 1000, title });
  });

  it.each([
    ['a pause', ['Pause']],
    ['Finish', ['Finish']],
    ['Abort', ['Abort', 'Abort roast']],
    ['Delete all data', ['Leave the timer', 'Settings', 'Delete all data', 'Delete everything']],
  ])('is cancelled by %s', async (_, buttonNames) => {
    const { phaseNotifier } = await renderRunningTimer();
    expect(phaseNotifier.scheduledNotification).not.toBeNull();

    await pressButton(...buttonNames);

    expect(phaseNotifier.scheduledNotification).toBeNull();
  });

  it('is silent while the Timer is muted', async () => {
    const { phaseNotifier } = await renderRunningTimer();

    await pressButton('Mute alerts');

    expect(phaseNotifier.scheduledNotification.isSilent).toBe(true);
  });

  it('opens the Timer when tapped, with no sheet of another screen above it', async () => {
    const { phaseNotifier } = await renderRunningTimer();
    await pressButton('Leave the timer', 'Settings', 'Language');

    await runAndSettle(phaseNotifier.tapNotification);
    await pressButton('Next phase');

    expect(getHeading('Maillard')).toBeVisible();
  });
});

describe('the notification permission', () => {
  it('is requested before the first Start and not again', async () => {
    const { phaseNotifier } = await renderAppWithWeather();

    await pressButton('New roast plan', 'Start timer');
    expect(phaseNotifier.promptCount).toBe(1);

    await pressButton('Start', 'Finish', 'Save', 'Next batch', 'Start');
    expect(phaseNotifier.promptCount).toBe(1);
  });

  it('is not requested during a roast', async () => {
    const { phaseNotifier } = await renderAppWithWeather({ activeRoasts: [buildRunningRoast()] });

    expect(screen.getByRole('timer')).toBeVisible();
    expect(phaseNotifier.promptCount).toBe(0);
  });

  it('blocks nothing when denied', async () => {
    const { phaseNotifier, alertOutput } = await renderAppWithWeather();
    phaseNotifier.shouldGrantPermission = false;

    await startRoast();
    await completePhases(DRYING_SEC, 60, 60);

    expect(alertOutput.playTone).toHaveBeenCalledWith('phaseEnd');
    expect(getHeading('Log entry')).toBeVisible();
  });
});
