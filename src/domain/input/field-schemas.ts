import { string, type StringSchema } from 'yup';

import { isInRange, type Range } from '@core/math';
import type { Result } from '@core/result';
import { collapseWhitespace } from '@core/text';

import { parseDecimal } from './parse-decimal';
import { parseDuration } from './parse-duration';

/** The message of every form error is one of these codes, which the screen translates. */
export type ValidationCode =
  | 'notANumber'
  | 'ambiguousNumber'
  | 'notADuration'
  | 'nameRequired'
  | 'textTooLong'
  | 'notesTooLong'
  | 'temperatureRangeC'
  | 'temperatureRangeF'
  | 'humidityRange'
  | 'moistureRange'
  | 'weightRange'
  | 'endWeightNotBelowCharge'
  | 'ratioRange'
  | 'ratioTotal'
  | 'baseTimeRange'
  | 'dropRequired'
  | 'beforeDryEnd'
  | 'beforeFirstCrack'
  | 'beforeSecondCrack'
  | 'dateInFuture';

export const MAX_NAME_LENGTH = 60;
export const WEIGHT_RANGE_G: Range = { min: 1, max: 500_000 };

type TextSchema = StringSchema<string>;

/** A text field that is valid when `findError` returns null. `form` holds the values of the enclosing form. */
// eslint-disable-next-line @typescript-eslint/no-unnecessary-type-parameters -- yup does not type the parent object.
export function createTextSchema<Form>(findError: (text: string, form: Form) => ValidationCode | null): TextSchema {
  return string()
    .defined()
    .test((text, context) => {
      const code = findError(text, context.parent as Form);
      return code === null || context.createError({ message: code });
    });
}

interface NumberRule {
  range: Range;
  rangeCode: ValidationCode;
  isRequired?: boolean;
}

function findRuleError(parsed: Result<number | null, ValidationCode>, rule: NumberRule): ValidationCode | null {
  if (!parsed.ok) return parsed.error;
  const isValid = parsed.value === null ? !rule.isRequired : isInRange(parsed.value, rule.range);
  return isValid ? null : rule.rangeCode;
}

export function findDecimalError(text: string, rule: NumberRule): ValidationCode | null {
  return findRuleError(parseDecimal(text), rule);
}

export function findWeightError(text: string): ValidationCode | null {
  return findDecimalError(text, { range: WEIGHT_RANGE_G, rangeCode: 'weightRange' });
}

export function createDecimalSchema(rule: NumberRule): TextSchema {
  return createTextSchema((text) => findDecimalError(text, rule));
}

export function createDurationSchema(rule: NumberRule): TextSchema {
  return createTextSchema((text) => findRuleError(parseDuration(text), rule));
}

function findLengthError(text: string): ValidationCode | null {
  return collapseWhitespace(text).length > MAX_NAME_LENGTH ? 'textTooLong' : null;
}

export const shortTextSchema = createTextSchema(findLengthError);
export const nameSchema = createTextSchema((text) => (text.trim() === '' ? 'nameRequired' : findLengthError(text)));
