import { number, object, string, type ObjectSchema } from 'yup';

import type { BeanProperties } from '@domain/beans/bean';
import { createTextSchema, findWeightError, type ValidationCode } from '@domain/input/field-schemas';
import { readDecimal } from '@domain/input/parse-decimal';
import { parseDuration, readDuration } from '@domain/input/parse-duration';
import { calculateDifficultyIndex } from '@domain/plan/difficulty';
import { ROAST_LEVELS, type RoastLevel } from '@domain/profiles/roast-profile';
import type { IsoDateTime } from '@domain/time/iso-date-time';
import type { TemperatureUnit } from '@domain/weather/weather-conditions';
import { createWeatherFormSchema, readTemperatureC, type WeatherForm } from '@domain/weather/weather-form';

import { applyEventTimes } from './event-times';
import { MAX_NOTES_LENGTH, type CompletedRoast, type EventTimes } from './roast-log';
import { calculateWeightLossPct } from './roast-metrics';

export const EVENT_FIELDS = ['dryEnd', 'firstCrack', 'secondCrack', 'drop'] as const;
type EventField = (typeof EVENT_FIELDS)[number];
type EventForm = Record<EventField, string>;
type WeightForm = Record<'chargeWeight' | 'endWeight', string>;

/** The date, profile and weather fields apply only to a roast that was not timed in the app. */
export interface LogForm extends WeatherForm, EventForm, WeightForm {
  beanId: string | null;
  profileId: string | null;
  startedAt: IsoDateTime;
  levelReached: RoastLevel | null;
  rating: number | null;
  notes: string;
}

const ORDER_CODES = [
  ['secondCrack', 'beforeSecondCrack'],
  ['firstCrack', 'beforeFirstCrack'],
  ['dryEnd', 'beforeDryEnd'],
] as const;

function findEventError(field: EventField, form: EventForm): ValidationCode | null {
  const parsed = parseDuration(form[field]);
  if (!parsed.ok) return parsed.error;
  const eventSec = parsed.value;
  if (eventSec === null) return field === 'drop' ? 'dropRequired' : null;

  const earlierFields = EVENT_FIELDS.slice(0, EVENT_FIELDS.indexOf(field));
  const violation = ORDER_CODES.find(
    ([earlierField]) => earlierFields.includes(earlierField) && (readDuration(form[earlierField]) ?? 0) > eventSec,
  );
  return violation?.[1] ?? null;
}

function findEndWeightError(text: string, form: WeightForm): ValidationCode | null {
  const isBelowCharge = (readDecimal(text) ?? -Infinity) < (readDecimal(form.chargeWeight) ?? Infinity);
  return findWeightError(text) ?? (isBelowCharge ? null : 'endWeightNotBelowCharge');
}

/** Returns null unless every event field is valid. */
export function readEventTimes(form: EventForm): EventTimes | null {
  const totalSec = readDuration(form.drop);
  if (totalSec === null || EVENT_FIELDS.some((field) => findEventError(field, form) !== null)) return null;
  return {
    dryEndSec: readDuration(form.dryEnd),
    firstCrackSec: readDuration(form.firstCrack),
    secondCrackSec: readDuration(form.secondCrack),
    totalSec,
  };
}

/** Returns null unless both weights are present and valid. */
export function readWeightLossPct(form: WeightForm): number | null {
  if (findWeightError(form.chargeWeight) ?? findEndWeightError(form.endWeight, form)) return null;
  return calculateWeightLossPct({
    chargeWeightG: readDecimal(form.chargeWeight),
    endWeightG: readDecimal(form.endWeight),
  });
}

/** Notes that a deletion header or an import made longer than the limit stay valid at that length. */
export function getNotesLimit(log: CompletedRoast): number {
  return Math.max(MAX_NOTES_LENGTH, log.notes.length);
}

export function createLogFormSchema(
  log: CompletedRoast,
  unit: TemperatureUnit,
  getNow: () => IsoDateTime,
): ObjectSchema<LogForm> {
  const createEventSchema = (field: EventField): ReturnType<typeof createTextSchema> =>
    createTextSchema<LogForm>((_, form) => findEventError(field, form));
  // A timed roast cannot edit its weather, and its forecast may lie outside the manual range.
  const weatherSchema: ObjectSchema<WeatherForm> =
    log.entrySource === 'timer'
      ? object({ temperature: string().defined(), humidity: string().defined() })
      : createWeatherFormSchema(unit, false);

  return object({
    beanId: string().nullable().defined(),
    profileId: string().nullable().defined(),
    startedAt: createTextSchema((startedAt) =>
      startedAt !== log.startedAt && startedAt > getNow() ? 'dateInFuture' : null,
    ),
    dryEnd: createEventSchema('dryEnd'),
    firstCrack: createEventSchema('firstCrack'),
    secondCrack: createEventSchema('secondCrack'),
    drop: createEventSchema('drop'),
    chargeWeight: createTextSchema(findWeightError),
    endWeight: createTextSchema(findEndWeightError),
    levelReached: string().oneOf(ROAST_LEVELS).nullable().defined(),
    rating: number().nullable().defined(),
    notes: createTextSchema((notes) => (notes.length > getNotesLimit(log) ? 'notesTooLong' : null)),
  }).concat(weatherSchema);
}

function readUntimedRoastFields(log: CompletedRoast, form: LogForm, unit: TemperatureUnit): Partial<CompletedRoast> {
  const weatherTempC = readTemperatureC(form.temperature, unit);
  const weatherHumidityPct = readDecimal(form.humidity);
  return {
    startedAt: form.startedAt,
    profileId: form.profileId,
    deletedProfileName: form.profileId === null ? log.deletedProfileName : null,
    weatherTempC,
    weatherHumidityPct,
    weatherSource: weatherTempC === null && weatherHumidityPct === null ? null : 'manual',
  };
}

/** Applies a valid `form` to `log`. `bean` is the bean that `form.beanId` refers to. */
export function applyLogForm(
  log: CompletedRoast,
  form: LogForm,
  unit: TemperatureUnit,
  bean: BeanProperties | null,
): CompletedRoast {
  const editedLog: CompletedRoast = {
    ...applyEventTimes(log, readEventTimes(form) ?? log),
    ...(log.entrySource !== 'timer' && readUntimedRoastFields(log, form, unit)),
    beanId: form.beanId,
    deletedBeanName: form.beanId === null ? log.deletedBeanName : null,
    chargeWeightG: readDecimal(form.chargeWeight),
    endWeightG: readDecimal(form.endWeight),
    levelReached: form.levelReached,
    rating: form.rating,
    notes: form.notes.trim(),
  };

  // A timed roast keeps the index that it was planned with, unless its bean is corrected.
  if (log.entrySource === 'timer' && form.beanId === log.beanId) return editedLog;
  return { ...editedLog, difficultyIndex: calculateLogDifficultyIndex(editedLog, bean) };
}

export function calculateLogDifficultyIndex(
  {
    weatherTempC: temperatureC,
    weatherHumidityPct: humidityPct,
  }: Pick<CompletedRoast, 'weatherTempC' | 'weatherHumidityPct'>,
  bean: BeanProperties | null,
): number | null {
  if (temperatureC === null || humidityPct === null) return null;
  return calculateDifficultyIndex({ temperatureC, humidityPct }, bean);
}
