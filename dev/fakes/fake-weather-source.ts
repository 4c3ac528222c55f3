import { clamp, roundHalfUp } from '@core/math';
import { fail, succeed } from '@core/result';
import type { Clock } from '@domain/time/clock';
import { HOUR_MS, toIsoDateTime, type IsoDateTime } from '@domain/time/iso-date-time';
import { HUMIDITY_RANGE_PCT, type WeatherConditions } from '@domain/weather/weather-conditions';
import type { HourlyForecast } from '@domain/weather/weather-snapshot';
import { WEATHER_TIMEOUT_MS, type WeatherSource } from '@domain/weather/weather-source';

import { SLOW_RESPONSE_MS, waitMs, type FakeBehaviorStore } from './fake-behavior';

/** Returns 1 at 14:00 local time and −1 at 02:00. */
function getDailyWarmth(epochMs: number): number {
  return Math.cos(((new Date(epochMs).getHours() - 14) / 24) * 2 * Math.PI);
}

/** Returns 48 hours that start at `current` and are warmest and driest at 14:00. */
export function createHourlyForecast(current: WeatherConditions, now: IsoDateTime): HourlyForecast[] {
  const firstHourMs = Math.floor(Date.parse(now) / HOUR_MS) * HOUR_MS;
  return Array.from({ length: 48 }, (_, index) => {
    const hourMs = firstHourMs + index * HOUR_MS;
    const warmthChange = getDailyWarmth(hourMs) - getDailyWarmth(firstHourMs);
    return {
      startsAt: toIsoDateTime(hourMs),
      temperatureC: roundHalfUp(current.temperatureC + 5 * warmthChange, 1),
      humidityPct: clamp(roundHalfUp(current.humidityPct - 12 * warmthChange), HUMIDITY_RANGE_PCT),
    };
  });
}

export function createFakeWeatherSource(behavior: FakeBehaviorStore, clock: Clock): WeatherSource {
  return {
    getCurrent: async () => {
      const { network, temperatureC, humidityPct } = behavior.getState();
      if (network === 'offline') return fail('unreachable');
      if (network === 'refused') return fail('refused');
      if (network === 'timeout') return waitMs(WEATHER_TIMEOUT_MS).then(() => fail('timeout'));
      if (network === 'slow') await waitMs(SLOW_RESPONSE_MS);

      const fetchedAt = clock.getNow();
      const conditions = { temperatureC, humidityPct };
      return succeed({ ...conditions, fetchedAt, hourly: createHourlyForecast(conditions, fetchedAt) });
    },
  };
}
