import { roundHalfUp } from '@core/math';
import type { Result } from '@core/result';
import type { IsoDateTime } from '@domain/time/iso-date-time';

import type { WeatherConditions } from './weather-conditions';
import type { HourlyForecast } from './weather-snapshot';

export interface WeatherReport extends WeatherConditions {
  fetchedAt: IsoDateTime;
  hourly: HourlyForecast[];
}

export type WeatherFailure = 'timeout' | 'unreachable' | 'refused' | 'malformed';

export interface WeatherSource {
  getCurrent: (latitude: number, longitude: number) => Promise<Result<WeatherReport, WeatherFailure>>;
}

export const WEATHER_TIMEOUT_MS = 10_000;

/** Two decimals are about 1 km, the finest position that is stored or sent. */
export function roundCoordinate(degrees: number): number {
  return roundHalfUp(degrees, 2);
}
