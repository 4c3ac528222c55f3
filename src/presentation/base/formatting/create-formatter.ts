import { DateTime } from 'luxon';

import { roundHalfUp } from '@core/math';
import type { IsoDateTime } from '@domain/time/iso-date-time';
import { convertFromCelsius, type TemperatureUnit } from '@domain/weather/weather-conditions';

import { formatSign, NO_VALUE } from './format-duration';
import { joinParts } from './join-parts';

/** Formats values for display. A no-break space keeps each number with its unit. */
export interface Formatter {
  languageTag: string;
  uses24HourClock: boolean;
  /** Up to one decimal. */
  formatNumber: (value: number) => string;
  /** Ungrouped, as a text field accepts it. Null gives an empty field. */
  formatInput: (value: number | null) => string;
  formatPercent: (valuePct: number) => string;
  /** Always one decimal. */
  formatRatio: (valuePct: number | null) => string;
  formatSignedPercent: (valuePct: number) => string;
  formatWeight: (weightG: number) => string;
  /** Temperature and humidity; empty if both are null. */
  formatConditions: (temperatureC: number | null, humidityPct: number | null) => string;
  formatTime: (instant: IsoDateTime) => string;
  /** Weekday, day and month. */
  formatDay: (instant: IsoDateTime) => string;
  /** Day, month and year. */
  formatDate: (instant: IsoDateTime) => string;
  formatMonth: (instant: IsoDateTime) => string;
}

export function createFormatter(languageTag: string, unit: TemperatureUnit, uses24HourClock: boolean): Formatter {
  const numberFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 1 });
  const ratioFormat = new Intl.NumberFormat(languageTag, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
  const decimalSeparator = numberFormat.format(0.5).includes(',') ? ',' : '.';

  const formatNumber = (value: number): string => numberFormat.format(value).replace('-', formatSign(-1));
  const formatPercent = (valuePct: number): string => `${formatNumber(valuePct)}\u00a0%`;
  const createDateFormatter =
    (options: Intl.DateTimeFormatOptions) =>
    (instant: IsoDateTime): string =>
      DateTime.fromISO(instant, { locale: languageTag }).toLocaleString(options);

  return {
    languageTag,
    uses24HourClock,
    formatNumber,
    formatPercent,
    formatInput: (value) => (value === null ? '' : String(roundHalfUp(value, 2)).replace('.', decimalSeparator)),
    formatRatio: (valuePct) => (valuePct === null ? NO_VALUE : `${ratioFormat.format(valuePct)}\u00a0%`),
    formatSignedPercent: (valuePct) => formatSign(valuePct) + formatPercent(Math.abs(valuePct)),
    formatWeight: (weightG) => `${formatNumber(weightG)}\u00a0g`,
    formatConditions: (temperatureC, humidityPct) =>
      joinParts(
        temperatureC !== null && `${formatNumber(convertFromCelsius(temperatureC, unit))}\u00a0°${unit}`,
        humidityPct !== null && formatPercent(humidityPct),
      ),
    formatTime: createDateFormatter({
      hour: uses24HourClock ? '2-digit' : 'numeric',
      minute: '2-digit',
      hourCycle: uses24HourClock ? 'h23' : 'h12',
    }),
    formatDay: createDateFormatter({ weekday: 'short', day: 'numeric', month: 'short' }),
    formatDate: createDateFormatter({ day: 'numeric', month: 'short', year: 'numeric' }),
    formatMonth: createDateFormatter({ month: 'long', year: 'numeric' }),
  };
}
