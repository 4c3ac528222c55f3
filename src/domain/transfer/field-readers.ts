import { DateTime } from 'luxon';

import type { Range } from '@core/math';
import { fail, succeed, type Result } from '@core/result';
import { MAX_NAME_LENGTH } from '@domain/input/field-schemas';
import { toIsoDateTime, type IsoDateTime } from '@domain/time/iso-date-time';

/** Returns the value to store, or undefined if `value` is invalid. yup costs too much for thousands of records. */
type FieldReader<Value> = (value: unknown) => Value | undefined;

export type FieldReaders<Fields> = { [Field in keyof Fields]: FieldReader<Fields[Field]> };

/** Fails with the name of the first invalid field. */
export type RecordReader<Fields> = (value: unknown) => Result<Fields, string>;

const MAX_ID_LENGTH = 100;
/** Only a four-digit year sorts as a string. */
const ISO_DATE_PREFIX = /^\d{4}-\d{2}-\d{2}/;

export function isObject(value: unknown): value is Readonly<Record<string, unknown>> {
  return typeof value === 'object' && value !== null;
}

/** The result has exactly the fields of `fieldReaders`, so unknown fields are dropped. */
export function createRecordReader<Fields>(fieldReaders: FieldReaders<Fields>): RecordReader<Fields> {
  const entries = Object.entries<FieldReader<unknown>>(fieldReaders).map(([field, read]) => ({ field, read }));
  // Copies of one template share a hidden class, which makes them smaller and faster to read.
  const template = Object.fromEntries(entries.map(({ field }) => [field, null]));
  return (value) => {
    const source = isObject(value) ? value : {};
    const record: Record<string, unknown> = { ...template };
    for (const { field, read } of entries) {
      const fieldValue = read(source[field]);
      if (fieldValue === undefined) return fail(field);
      record[field] = fieldValue;
    }
    return succeed(record as Fields);
  };
}

/** A missing field reads as null. */
export function allowNull<Value>(read: FieldReader<Value>): FieldReader<Value | null> {
  return (value) => (value === null || value === undefined ? null : read(value));
}

export function createEnumReader<const Value>(values: readonly Value[]): FieldReader<Value> {
  return (value) => (values.includes(value as Value) ? (value as Value) : undefined);
}

export function createNumberReader({ min, max }: Range): FieldReader<number> {
  return (value) => (typeof value === 'number' && value >= min && value <= max ? value : undefined);
}

export function createIntegerReader({ min, max }: Range): FieldReader<number> {
  return (value) =>
    typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max ? value : undefined;
}

export function createTextReader(maxLength: number): FieldReader<string> {
  return (value) => (typeof value === 'string' && value.length <= maxLength ? value : undefined);
}

function createNonBlankTextReader(maxLength: number): FieldReader<string> {
  return (value) => (typeof value === 'string' && value.length <= maxLength && value.trim() !== '' ? value : undefined);
}

export const readId = createNonBlankTextReader(MAX_ID_LENGTH);
export const readName = createNonBlankTextReader(MAX_NAME_LENGTH);
export const readBoolean = createEnumReader([true, false]);
/** The bound leaves room to add to the value without losing precision. */
export const readWholeNumber = createIntegerReader({ min: 0, max: 10 ** 12 });

/** Reads any ISO 8601 date, as local time if it has no offset, and returns it in the stored form. */
export function readTimestamp(value: unknown): IsoDateTime | undefined {
  if (typeof value !== 'string' || !ISO_DATE_PREFIX.test(value)) return undefined;
  // The app's own files hold the stored form, which this confirms far faster than luxon.
  if (new Date(value).toJSON() === value) return value;

  // Data tools such as pandas write a space for the `T`.
  const dateTime = DateTime.fromISO(value.replace(' ', 'T'));
  const timestamp = dateTime.isValid ? toIsoDateTime(dateTime.toMillis()) : '';
  return ISO_DATE_PREFIX.test(timestamp) ? timestamp : undefined;
}
