import { array, number, object } from 'yup';

import { SECOND_MS, toIsoDateTime } from '@domain/time/iso-date-time';
import { HUMIDITY_RANGE_PCT } from '@domain/weather/weather-conditions';
import type { HourlyForecast } from '@domain/weather/weather-snapshot';
import type { WeatherReport } from '@domain/weather/weather-source';

const STRICT = { strict: true };

const conditionsSchema = object({
  temperature_2m: number().required(),
  relative_humidity_2m: number().min(HUMIDITY_RANGE_PCT.min).max(HUMIDITY_RANGE_PCT.max).required(),
}).required();
const hourSchema = conditionsSchema.shape({
  time: number()
    .min(0)
    .max(2 ** 32)
    .required(),
});

const currentBodySchema = object({ current: conditionsSchema }).required();
const hourlyBodySchema = object({
  hourly: object({
    time: array().required(),
    temperature_2m: array().required(),
    relative_humidity_2m: array().required(),
  }).required(),
}).required();

/** Skips an hour with a null value. Missing hourly data gives an empty list. */
function parseHourly(body: unknown): HourlyForecast[] {
  if (!hourlyBodySchema.isValidSync(body, STRICT)) return [];

  const columns: Record<'time' | 'temperature_2m' | 'relative_humidity_2m', unknown[]> = body.hourly;
  return columns.time.flatMap((time, index) => {
    const hour: unknown = {
      time,
      temperature_2m: columns.temperature_2m[index],
      relative_humidity_2m: columns.relative_humidity_2m[index],
    };
    if (!hourSchema.isValidSync(hour, STRICT)) return [];
    return {
      startsAt: toIsoDateTime(hour.time * SECOND_MS),
      temperatureC: hour.temperature_2m,
      humidityPct: hour.relative_humidity_2m,
    };
  });
}

/** Returns null if `body` has no valid current conditions. A truncated body arrives as a string. */
export function parseForecastBody(body: unknown): Omit<WeatherReport, 'fetchedAt'> | null {
  if (!currentBodySchema.isValidSync(body, STRICT)) return null;
  return {
    temperatureC: body.current.temperature_2m,
    humidityPct: body.current.relative_humidity_2m,
    hourly: parseHourly(body),
  };
}
