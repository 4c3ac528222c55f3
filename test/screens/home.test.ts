import { screen } from '@testing-library/react-native';
import { SLOW_RESPONSE_MS } from '@dev/fakes/fake-behavior';
import { buildBean } from '@test/builders/bean';
import { buildCompletedRoasts, buildPlannedRoast, buildRunningRoast } from '@test/builders/roast';
import { buildSnapshot } from '@test/builders/snapshot';
import { getTimeAfterSec } from '@test/builders/time';
import { createSeededStore } from '@test/support/create-test-app';
import { createTestServices } from '@test/support/create-test-services';
import { installFakeTime } from '@test/support/fake-time';
import { readStoredRecords } from '@test/support/read-stored-records';
import { mountApp, renderApp, renderAppWithWeather } from '@test/support/render-app';
import { startRoast } from '@test/support/roast-actions';
import { getButton, getHeading, queryButton } from '@test/support/screen-queries';
import { fillFields, pressButton, pressControl, runAndSettle, waitSec } from '@test/support/user-actions';

installFakeTime();

const HOUR_SEC = 3600;

function buildHour(offsetHours, temperatureC, humidityPct) {
  return { startsAt: getTimeAfterSec(offsetHours * HOUR_SEC), temperatureC, humidityPct };
}

describe('weather', () => {
  it('invites a refresh or manual entry on a fresh install', async () => {
    await renderApp();

    expect(getHeading('No weather yet – refresh or enter manually.')).toBeVisible();
  });

  it('shows the fetched values with their time', async () => {
    await renderApp();

    await pressButton('Refresh weather');

    expect(screen.getByText('10 °C')).toBeVisible();
    expect(screen.getByText('70 % humidity')).toBeVisible();
    expect(screen.getByText('Forecast · updated 10:00')).toBeVisible();
  });

  it('links fetched values to Open-Meteo', async () => {
    const { device } = await renderAppWithWeather();

    await pressControl('link', 'Weather data by Open-Meteo.com');

    expect(device.openUrl).toHaveBeenCalledWith('https://open-meteo.com/');
  });

  it('marks the refresh button as busy until the response arrives', async () => {
    await renderApp({}, { behavior: { network: 'slow' } });

    await pressButton('Refresh weather');
    expect(getButton('Refresh weather')).toBeBusy();

    await waitSec(SLOW_RESPONSE_MS / 1000);
    expect(getButton('Refresh weather')).not.toBeBusy();
  });

  it.each([
    ['refused', 0, /not available right now/],
    ['timeout', 10, /took too long/],
  ])('shows a toast and keeps the prior values after the failure "%s"', async (network, delaySec, message) => {
    await renderAppWithWeather({}, { behavior: { network, temperatureC: 25 } });

    await pressButton('Refresh weather');
    await waitSec(delaySec);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByText('10 °C')).toBeVisible();
  });

  it('shows the stale badge once the snapshot is more than 6 hours old', async () => {
    await renderAppWithWeather();
    await waitSec(6 * HOUR_SEC);
    expect(screen.queryByText('Stale')).toBeNull();

    await waitSec(1);

    expect(screen.getByText('Stale')).toBeVisible();
  });

  it('shows the offline badge when the connection drops', async () => {
    const { behavior } = await renderAppWithWeather();

    await runAndSettle(() => behavior.setState({ network: 'offline' }));

    expect(screen.getByText('Offline')).toBeVisible();
  });

  it('refreshes an old forecast on return to the foreground', async () => {
    const { lifecycle } = await renderAppWithWeather({}, { behavior: { temperatureC: 25 } });
    await waitSec(HOUR_SEC);

    await runAndSettle(lifecycle.emitForeground);

    expect(screen.getByText('25 °C')).toBeVisible();
  });
});

describe('the easiest hour', () => {
  const snapshots = [buildSnapshot({ hourly: [buildHour(-2, 20, 50), buildHour(0, 10, 70), buildHour(4, 18, 55)] })];

  it('is the one with the lowest difficulty that has not passed', async () => {
    await renderAppWithWeather({ snapshots });

    expect(screen.getByText('14:00 · Easy')).toBeVisible();
  });

  it('shows the values of a tapped hour', async () => {
    await renderAppWithWeather({ snapshots });

    await pressButton(/^14:00/);

    expect(screen.getByText('14:00 · 18 °C · 55 % · Difficulty 9')).toBeVisible();
  });

  it('says when it is tomorrow', async () => {
    await renderAppWithWeather({
      snapshots: [buildSnapshot({ hourly: [buildHour(0, 10, 70), buildHour(22, 20, 50)] })],
    });

    expect(screen.getByText('Tomorrow 08:00 · Easy')).toBeVisible();
  });

  it('is hidden after manual entry', async () => {
    await renderAppWithWeather({ snapshots });

    await pressButton('Enter manually');
    await fillFields({ 'Air temperature': '15', 'Air humidity': '60' });
    await pressButton('Save');

    expect(getHeading('Roastcast')).toBeVisible();
    expect(screen.queryByText('Easiest time to roast')).toBeNull();
  });
});

describe('the cached forecast for the current hour', () => {
  const snapshots = [buildSnapshot({ fetchedAt: getTimeAfterSec(-7 * HOUR_SEC), hourly: [buildHour(0, 16, 60)] })];

  it('replaces a stale snapshot offline, labelled as an earlier forecast', async () => {
    await renderAppWithWeather({ snapshots }, { behavior: { network: 'offline' } });

    await pressButton('Use these values');

    expect(screen.getByText('16 °C')).toBeVisible();
    expect(screen.getByText('Earlier forecast for 10:00')).toBeVisible();
  });

  it('is not offered online', async () => {
    await renderAppWithWeather({ snapshots }, { behavior: { network: 'refused' } });

    expect(queryButton('Use these values')).toBeNull();
  });
});

describe('saved plans', () => {
  const plans = [buildPlannedRoast()];
  const neutralSnapshots = [buildSnapshot({ temperatureC: 20, humidityPct: 50 })];

  it('opens the Timer with the saved times in unchanged weather', async () => {
    await renderAppWithWeather({ plans });

    await pressButton('Start plan: Generic bean');

    expect(getHeading('Ready')).toBeVisible();
    expect(screen.getByText('11:16')).toBeVisible();
  });

  it.each([
    ['Use new times', '10:30'],
    ['Keep saved times', '11:16'],
  ])('asks after a change of weather, and "%s" plans %s', async (answer, total) => {
    await renderAppWithWeather({ plans, snapshots: neutralSnapshots });

    await pressButton('Start plan: Generic bean', answer);

    expect(getHeading('Ready')).toBeVisible();
    expect(screen.getByText(total)).toBeVisible();
  });

  it('removes a plan once its roast has started', async () => {
    await renderAppWithWeather({ plans });

    await pressButton('Start plan: Generic bean', 'Start', 'Leave the timer');

    expect(screen.queryByText('Saved plans')).toBeNull();
  });

  it('cannot be started during another roast', async () => {
    await renderAppWithWeather({ plans, activeRoasts: [buildRunningRoast({ id: 'roast-2' })] });

    await pressButton('Leave the timer');

    expect(getButton('Start plan: Generic bean')).toBeDisabled();
  });

  it('deletes a plan after confirmation', async () => {
    const { store } = await renderAppWithWeather({ plans });

    await pressButton('Delete plan: Generic bean', 'Delete');

    expect(screen.queryByText('Saved plans')).toBeNull();
    expect(await readStoredRecords(store, 'plans')).toEqual([]);
  });
});

describe('failures', () => {
  it('names unreadable data and loads the rest', async () => {
    const store = await createSeededStore({ beans: [buildBean()], logs: buildCompletedRoasts(2) });
    store.unreadableKeys.add([...store.entries.keys()].find((key) => key.includes('/beans/')));

    await mountApp(createTestServices({ store }).services);

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be read: beans/);
    expect(getButton('Logs')).toHaveTextContent(/2 roasts/);
  });

  it('reports a failed write until a retry succeeds', async () => {
    const { store } = await renderApp();
    store.remainingWriteCount = 0;
    await pressButton('Refresh weather');
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);

    store.remainingWriteCount = Infinity;
    await pressButton('Try again');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(await readStoredRecords(store, 'snapshots')).toHaveLength(1);
  });

  it('explains storage that cannot be opened, and launches on retry', async () => {
    const { services, store } = createTestServices();
    jest.spyOn(store, 'getAllKeys').mockRejectedValueOnce(new Error('Database is locked'));
    await mountApp(services);
    expect(getHeading('Your data could not be opened')).toBeVisible();

    await pressButton('Try again');

    expect(getHeading('Roastcast')).toBeVisible();
  });

  it('catches a render error, and returns to the running roast on retry', async () => {
    const { device } = await renderAppWithWeather();
    await startRoast();
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    // An object is not a valid React child, so the Settings screen throws.
    device.appVersion = {};
    await pressButton('Leave the timer', 'Settings');
    consoleError.mockRestore();
    expect(getHeading('Something went wrong')).toBeVisible();
    await waitSec(15);

    await pressButton('Try again');

    expect(screen.getByRole('timer')).toHaveTextContent('0:15');
  });
});
