import { DateTime } from 'luxon';

/** An ISO 8601 instant. Stored values are UTC with milliseconds, so they sort as strings. */
export type IsoDateTime = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

export function toIsoDateTime(epochMs: number): IsoDateTime {
  return new Date(epochMs).toISOString();
}

/** Returns the milliseconds from `start` to `end`, negative if `end` is earlier. */
export function getDurationMs(start: IsoDateTime, end: IsoDateTime): number {
  return DateTime.fromISO(end).toMillis() - DateTime.fromISO(start).toMillis();
}

export function addMs(instant: IsoDateTime, durationMs: number): IsoDateTime {
  return toIsoDateTime(DateTime.fromISO(instant).toMillis() + durationMs);
}

/** Returns the number of local midnights between `start` and `end`. */
export function countCalendarDays(start: IsoDateTime, end: IsoDateTime): number {
  return Math.round(DateTime.fromISO(end).startOf('day').diff(DateTime.fromISO(start).startOf('day'), 'days').days);
}
