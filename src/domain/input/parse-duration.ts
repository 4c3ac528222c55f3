import { fail, succeed, type Result } from '@core/result';

/** Whole minutes, `m:ss` or `h:mm:ss`. `9:5` and `630` each have two readings, so they do not match. */
const DURATION = /^(\d{1,2}:?|\d{1,3}(:[0-5]\d){1,2})$/;

/** Number pads have no colon key, so a point or a comma stands for one. */
export function normalizeDurationSeparators(text: string): string {
  return text.replace(/[.,]/g, ':');
}

/** Parses a typed duration to seconds. Blank text is null. */
export function parseDuration(text: string): Result<number | null, 'notADuration'> {
  const normalizedText = normalizeDurationSeparators(text.trim());
  if (normalizedText === '') return succeed(null);
  if (!DURATION.test(normalizedText)) return fail('notADuration');

  const parts = normalizedText.split(':').map(Number);
  if (parts.length === 1) parts.push(0);
  return succeed(parts.reduce((totalSec, part) => totalSec * 60 + part));
}

/** Returns null for text that is blank or invalid. */
export function readDuration(text: string): number | null {
  const result = parseDuration(text);
  return result.ok ? result.value : null;
}
