import { decodePythonEscapes } from './decode-python-escapes';

/** A parsed profile. Its keys and their types vary between Artisan versions, so each is checked as it is read. */
export type ArtisanProfile = Readonly<Record<string, unknown>>;

const MAX_NUMERIC_STRING_LENGTH = 32;

/** Returns `value` as a finite number, or null. Some versions store numbers as strings. */
export function readNumber(value: unknown): number | null {
  if (typeof value === 'number') return Number.isFinite(value) ? value : null;
  if (typeof value !== 'string' || value.length > MAX_NUMERIC_STRING_LENGTH || value.trim() === '') return null;
  return readNumber(Number(value));
}

/** As `readNumber`, for the fields in which 0 means unset. */
export function readNonZeroNumber(value: unknown): number | null {
  const number = readNumber(value);
  return number === 0 ? null : number;
}

/** Returns `value` trimmed, with LF line breaks and without the escape layer that Artisan adds to text. */
export function readText(value: unknown): string {
  return typeof value === 'string' ? decodePythonEscapes(value).replace(/\r\n?/g, '\n').trim() : '';
}

export function readList(value: unknown): readonly unknown[] {
  return Array.isArray(value) ? value : [];
}
