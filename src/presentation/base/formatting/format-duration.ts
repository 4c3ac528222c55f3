const MINUS_SIGN = '−';

/** Shown in place of a value that was not recorded. */
export const NO_VALUE = '–';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns `m:ss`, or `h:mm:ss` from one hour. */
export function formatDuration(durationSec: number | null): string {
  if (durationSec === null) return NO_VALUE;
  const minutes = Math.floor(durationSec / 60);
  const seconds = padTwoDigits(durationSec % 60);
  return minutes < 60
    ? `${minutes}:${seconds}`
    : `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}:${seconds}`;
}

export function formatSign(value: number): string {
  if (value === 0) return '±';
  return value > 0 ? '+' : MINUS_SIGN;
}

export function formatSignedDuration(durationSec: number): string {
  return formatSign(durationSec) + formatDuration(Math.abs(durationSec));
}
