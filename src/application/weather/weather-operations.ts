import type { App } from '@application/app';
import { findRecord, getRecords, removeRecords, saveRecords } from '@application/records';
import { updateSettings } from '@application/settings/settings-operations';
import { fail, succeed, type Result } from '@core/result';
import type { LocationFailure } from '@domain/device/location-source';
import type { WriteResult } from '@domain/storage/database';
import type { WeatherConditions } from '@domain/weather/weather-conditions';
import {
  findCachedForecast,
  getExpiresAt,
  shouldRefreshSilently,
  type HourlyForecast,
  type WeatherSnapshot,
} from '@domain/weather/weather-snapshot';
import { roundCoordinate, type WeatherFailure } from '@domain/weather/weather-source';

export type RefreshFailure = 'offline' | LocationFailure | WeatherFailure;

type SnapshotValues = Omit<WeatherSnapshot, 'id' | 'expiresAt'>;

export function getCurrentSnapshot(app: App): WeatherSnapshot | null {
  return findRecord(app, 'snapshots', app.stores.settings.getState().lastWeatherId);
}

/** Keeps the new snapshot and, if it has no hourly forecast, the last one that does. */
function saveSnapshot(app: App, values: SnapshotValues): Promise<WriteResult> {
  const snapshot = { ...values, id: app.services.createId(), expiresAt: getExpiresAt(values.fetchedAt) };
  const previousSnapshots = getRecords(app, 'snapshots');
  const cachedForecast = findCachedForecast([...previousSnapshots, snapshot]);

  void saveRecords(app, 'snapshots', [snapshot]);
  void updateSettings(app, { lastWeatherId: snapshot.id });
  const obsoleteIds = previousSnapshots.filter((previous) => previous !== cachedForecast).map(({ id }) => id);
  return removeRecords(app, 'snapshots', obsoleteIds);
}

/** Makes a refresh in progress discard its response. */
export function cancelWeatherRefresh(app: App): void {
  app.stores.weather.setState(({ revision }) => ({ revision: revision + 1, isRefreshing: false }));
}

async function fetchForecast(app: App, canPrompt: boolean): Promise<Result<SnapshotValues, RefreshFailure>> {
  const { connectivity, locationSource, weatherSource } = app.services;
  if (!(await connectivity.isOnline())) return fail('offline');

  const coordinates = await locationSource.getCoordinates({ canPrompt });
  if (!coordinates.ok) return coordinates;

  const latitude = roundCoordinate(coordinates.value.latitude);
  const longitude = roundCoordinate(coordinates.value.longitude);
  const report = await weatherSource.getCurrent(latitude, longitude);
  if (!report.ok) return report;
  return succeed({ ...report.value, latitude, longitude, source: 'forecast', forecastHourAt: null });
}

/** A refresh that a manual save or a later refresh supersedes succeeds without changing anything. */
async function updateForecast(app: App, isSilent: boolean): Promise<Result<void, RefreshFailure>> {
  const { weather } = app.stores;
  const revision = weather.getState().revision + 1;
  weather.setState({ revision, isRefreshing: !isSilent });

  const forecast = await fetchForecast(app, !isSilent);
  if (weather.getState().revision !== revision) return succeed(undefined);

  weather.setState({ isRefreshing: false });
  if (!forecast.ok) return forecast;
  void saveSnapshot(app, forecast.value);
  return succeed(undefined);
}

export function refreshWeather(app: App): Promise<Result<void, RefreshFailure>> {
  return updateForecast(app, false);
}

/** Never prompts for a permission and never reports a failure. */
export async function refreshWeatherSilently(app: App): Promise<void> {
  const snapshot = getCurrentSnapshot(app);
  if (!snapshot || app.stores.weather.getState().isRefreshing) return;
  if (shouldRefreshSilently(snapshot, app.services.clock.getNow())) await updateForecast(app, true);
}

function saveOfflineSnapshot(
  app: App,
  { temperatureC, humidityPct }: WeatherConditions,
  origin: Pick<WeatherSnapshot, 'source' | 'hourly' | 'forecastHourAt'>,
): Promise<WriteResult> {
  cancelWeatherRefresh(app);
  const fetchedAt = app.services.clock.getNow();
  return saveSnapshot(app, { ...origin, temperatureC, humidityPct, fetchedAt, latitude: null, longitude: null });
}

export function saveManualWeather(app: App, conditions: WeatherConditions): Promise<WriteResult> {
  return saveOfflineSnapshot(app, conditions, { source: 'manual', hourly: [], forecastHourAt: null });
}

/** Makes `hour`, an entry of the cached forecast `hourly`, the current weather. */
export function saveForecastHour(app: App, hour: HourlyForecast, hourly: HourlyForecast[]): Promise<WriteResult> {
  return saveOfflineSnapshot(app, hour, { source: 'forecast', hourly, forecastHourAt: hour.startsAt });
}
