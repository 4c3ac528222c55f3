import { getRecords } from '@application/records';
import { fail, succeed } from '@core/result';
import { SLOW_RESPONSE_MS } from '@dev/fakes/fake-behavior';
import { buildSnapshot } from '@test/builders/snapshot';
import { getTimeAfterSec, NOW } from '@test/builders/time';
import { createTestApp } from '@test/support/create-test-app';
import { launchTestApp } from '@test/support/create-test-services';
import { advanceTimeSec, flushPromises, installFakeTime } from '@test/support/fake-time';

import {
  getCurrentSnapshot,
  refreshWeather,
  refreshWeatherSilently,
  saveForecastHour,
  saveManualWeather,
} from '../weather-operations';

installFakeTime();

const PRIOR_TEMPERATURE_C = 3;
const FETCHED_TEMPERATURE_C = 10;
const MANUAL_CONDITIONS = { temperatureC: 22, humidityPct: 40 };

function launchWithSnapshot({ ageSec = 3600, source = 'forecast', behavior = {} } = {}) {
  const snapshot = buildSnapshot({ fetchedAt: getTimeAfterSec(-ageSec), source, temperatureC: PRIOR_TEMPERATURE_C });
  return createTestApp({ snapshots: [snapshot], settings: { lastWeatherId: snapshot.id } }, { behavior });
}

function isRefreshing(app) {
  return app.stores.weather.getState().isRefreshing;
}

describe('refreshWeather', () => {
  it('stores the forecast with rounded coordinates', async () => {
    const { app, services } = await createTestApp();

    await refreshWeather(app);
    await flushPromises();

    expect(getCurrentSnapshot(await launchTestApp(services))).toMatchObject({
      source: 'forecast',
      temperatureC: FETCHED_TEMPERATURE_C,
      latitude: 45.46,
      longitude: 9.19,
      fetchedAt: NOW,
      expiresAt: getTimeAfterSec(6 * 3600),
    });
  });

  it('passes only rounded coordinates to the weather source', async () => {
    const { app, weatherSource } = await createTestApp();
    const getCurrent = jest.spyOn(weatherSource, 'getCurrent');

    await refreshWeather(app);

    expect(getCurrent.mock.calls).toEqual([[45.46, 9.19]]);
  });

  it.each([
    [{ network: 'offline' }, 'offline'],
    [{ network: 'refused' }, 'refused'],
    [{ network: 'timeout' }, 'timeout'],
    [{ location: 'permissionDenied' }, 'permissionDenied'],
  ])('with %j, reports %p and keeps the prior snapshot', async (behavior, expectedFailure) => {
    const { app } = await launchWithSnapshot({ behavior });

    const refresh = refreshWeather(app);
    await advanceTimeSec(10);

    expect(await refresh).toEqual(fail(expectedFailure));
    expect(getCurrentSnapshot(app).temperatureC).toBe(PRIOR_TEMPERATURE_C);
    expect(isRefreshing(app)).toBe(false);
  });

  it('shows progress until the response arrives', async () => {
    const { app } = await launchWithSnapshot({ behavior: { network: 'slow' } });

    void refreshWeather(app);
    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS - 1);
    expect(isRefreshing(app)).toBe(true);

    await jest.advanceTimersByTimeAsync(1);
    expect(isRefreshing(app)).toBe(false);
  });

  it('discards a response that arrives after a manual save', async () => {
    const { app } = await launchWithSnapshot({ behavior: { network: 'slow' } });
    const refresh = refreshWeather(app);

    await saveManualWeather(app, MANUAL_CONDITIONS);
    await advanceTimeSec(10);

    expect(await refresh).toEqual(succeed(undefined));
    expect(getCurrentSnapshot(app)).toMatchObject(MANUAL_CONDITIONS);
  });
});

describe('refreshWeatherSilently', () => {
  it.each([
    ['keeps a forecast of 30 minutes', 'forecast', 1800, PRIOR_TEMPERATURE_C],
    ['replaces an older forecast', 'forecast', 1801, FETCHED_TEMPERATURE_C],
    ['keeps a manual snapshot of 6 hours', 'manual', 21_600, PRIOR_TEMPERATURE_C],
    ['replaces a stale manual snapshot', 'manual', 21_601, FETCHED_TEMPERATURE_C],
  ])('%s', async (_, source, ageSec, expectedTemperatureC) => {
    const { app } = await launchWithSnapshot({ source, ageSec });

    await refreshWeatherSilently(app);

    expect(getCurrentSnapshot(app).temperatureC).toBe(expectedTemperatureC);
  });

  it('never prompts for the location', async () => {
    const { app, locationSource } = await launchWithSnapshot();
    const getCoordinates = jest.spyOn(locationSource, 'getCoordinates');

    await refreshWeatherSilently(app);

    expect(getCoordinates.mock.calls).toEqual([[{ canPrompt: false }]]);
  });

  it('shows no progress', async () => {
    const { app } = await launchWithSnapshot({ behavior: { network: 'slow' } });

    void refreshWeatherSilently(app);
    await flushPromises();

    expect(isRefreshing(app)).toBe(false);
  });

  it('fetches nothing on a fresh install', async () => {
    const { app } = await createTestApp();

    await refreshWeatherSilently(app);

    expect(getCurrentSnapshot(app)).toBeNull();
  });

  it('does not hide the failure of a refresh that the user started', async () => {
    const { app } = await launchWithSnapshot({ behavior: { network: 'timeout' } });
    const refresh = refreshWeather(app);

    void refreshWeatherSilently(app);
    await advanceTimeSec(10);

    expect(await refresh).toEqual(fail('timeout'));
  });
});

describe('offline snapshots', () => {
  it('stores manual weather without coordinates', async () => {
    const { app, services } = await createTestApp();

    await saveManualWeather(app, MANUAL_CONDITIONS);

    expect(getCurrentSnapshot(await launchTestApp(services))).toMatchObject({
      ...MANUAL_CONDITIONS,
      source: 'manual',
      latitude: null,
      longitude: null,
    });
  });

  it('keeps only the current snapshot and the last hourly forecast', async () => {
    const { app, services } = await createTestApp();
    await refreshWeather(app);
    await refreshWeather(app);

    await saveManualWeather(app, MANUAL_CONDITIONS);
    await saveManualWeather(app, MANUAL_CONDITIONS);

    expect(getRecords(await launchTestApp(services), 'snapshots').map(({ source }) => source)).toEqual([
      'forecast',
      'manual',
    ]);
  });

  it('labels the values of a cached forecast hour with that hour', async () => {
    const { app } = await createTestApp();
    const hour = { startsAt: NOW, temperatureC: 7, humidityPct: 80 };

    await saveForecastHour(app, hour, [hour]);

    expect(getCurrentSnapshot(app)).toMatchObject({
      source: 'forecast',
      temperatureC: 7,
      forecastHourAt: NOW,
      hourly: [hour],
    });
  });
});
