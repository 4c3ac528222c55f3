import { addMs, getDurationMs, HOUR_MS, MINUTE_MS, type IsoDateTime } from '@domain/time/iso-date-time';

import type { WeatherConditions } from './weather-conditions';

export interface HourlyForecast extends WeatherConditions {
  startsAt: IsoDateTime;
}

export interface WeatherSnapshot extends WeatherConditions {
  id: string;
  fetchedAt: IsoDateTime;
  latitude: number | null;
  longitude: number | null;
  source: 'forecast' | 'manual';
  expiresAt: IsoDateTime | null;
  hourly: HourlyForecast[];
  /** Set when the values are this hour's entry of an earlier forecast, not a current reading. */
  forecastHourAt: IsoDateTime | null;
}

const STALE_AFTER_MS = 6 * HOUR_MS;
const FORECAST_REFRESH_AFTER_MS = 30 * MINUTE_MS;

export function getExpiresAt(fetchedAt: IsoDateTime): IsoDateTime {
  return addMs(fetchedAt, STALE_AFTER_MS);
}

export function isSnapshotStale(snapshot: WeatherSnapshot, now: IsoDateTime): boolean {
  return getDurationMs(snapshot.fetchedAt, now) > STALE_AFTER_MS;
}

export function shouldRefreshSilently(snapshot: WeatherSnapshot, now: IsoDateTime): boolean {
  if (snapshot.source === 'manual') return isSnapshotStale(snapshot, now);
  return snapshot.forecastHourAt !== null || getDurationMs(snapshot.fetchedAt, now) > FORECAST_REFRESH_AFTER_MS;
}

/** Returns the last of `snapshots` that has an hourly forecast. */
export function findCachedForecast(snapshots: readonly WeatherSnapshot[]): WeatherSnapshot | undefined {
  return snapshots.findLast(({ hourly }) => hourly.length > 0);
}
