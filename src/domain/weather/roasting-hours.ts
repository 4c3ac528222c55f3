import { isInRange, type Range } from '@core/math';
import { calculateDifficultyIndex } from '@domain/plan/difficulty';
import { addMs, HOUR_MS, type IsoDateTime } from '@domain/time/iso-date-time';

import type { HourlyForecast } from './weather-snapshot';

export interface RoastingHour extends HourlyForecast {
  difficultyIndex: number;
}

const ROASTING_MINUTE_OF_DAY_RANGE: Range = { min: 7 * 60, max: 22 * 60 };
const ROASTING_HOUR_COUNT = 12;

function isDaytime({ startsAt }: HourlyForecast): boolean {
  const start = new Date(startsAt);
  return isInRange(start.getHours() * 60 + start.getMinutes(), ROASTING_MINUTE_OF_DAY_RANGE);
}

function getRemainingHours(hourly: readonly HourlyForecast[], now: IsoDateTime): HourlyForecast[] {
  const oneHourAgo = addMs(now, -HOUR_MS);
  return hourly.filter(({ startsAt }) => startsAt > oneHourAgo);
}

export function findCurrentHour(hourly: readonly HourlyForecast[], now: IsoDateTime): HourlyForecast | null {
  return getRemainingHours(hourly, now).find(({ startsAt }) => startsAt <= now) ?? null;
}

/** Returns the next 12 forecast hours between 07:00 and 22:00 local time, including the current one. */
export function getRoastingHours(hourly: readonly HourlyForecast[], now: IsoDateTime): RoastingHour[] {
  return getRemainingHours(hourly, now)
    .filter(isDaytime)
    .slice(0, ROASTING_HOUR_COUNT)
    .map((hour) => ({ ...hour, difficultyIndex: calculateDifficultyIndex(hour) }));
}

/** Returns the earliest hour with the lowest difficulty. */
export function findEasiestHour(hours: readonly RoastingHour[]): RoastingHour | null {
  const lowestIndex = Math.min(...hours.map(({ difficultyIndex }) => difficultyIndex));
  return hours.find(({ difficultyIndex }) => difficultyIndex === lowestIndex) ?? null;
}
