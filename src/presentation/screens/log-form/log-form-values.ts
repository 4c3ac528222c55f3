import type { LogForm } from '@domain/roast/log-form';
import type { CompletedRoast } from '@domain/roast/roast-log';
import { convertFromCelsius, type TemperatureUnit } from '@domain/weather/weather-conditions';
import type { Formatter } from '@presentation/base/formatting/create-formatter';
import { formatDuration } from '@presentation/base/formatting/format-duration';
import type { Routes } from '@presentation/navigation/routes';

export type LogFormMode = Routes['LogForm']['mode'];

/** In these modes the drop time is unknown, and the user has to enter it. */
export function isDropUnknown(mode: LogFormMode): boolean {
  return mode === 'add' || mode === 'overdue';
}

function formatMark(markSec: number | null): string {
  return markSec === null ? '' : formatDuration(markSec);
}

export function getLogFormValues(
  log: CompletedRoast,
  mode: LogFormMode,
  unit: TemperatureUnit,
  { formatInput }: Formatter,
): LogForm {
  return {
    beanId: log.beanId,
    profileId: log.profileId,
    startedAt: log.startedAt,
    temperature: log.weatherTempC === null ? '' : formatInput(convertFromCelsius(log.weatherTempC, unit)),
    humidity: formatInput(log.weatherHumidityPct),
    dryEnd: formatMark(log.dryEndSec),
    firstCrack: formatMark(log.firstCrackSec),
    secondCrack: formatMark(log.secondCrackSec),
    drop: isDropUnknown(mode) ? '' : formatDuration(log.totalSec),
    chargeWeight: formatInput(log.chargeWeightG),
    endWeight: formatInput(log.endWeightG),
    levelReached: log.levelReached,
    rating: log.rating,
    notes: log.notes,
  };
}
