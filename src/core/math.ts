/** Exceeds the floating-point error of the app's formulas and is far below their resolution. */
const ROUNDING_TOLERANCE = 1e-9;

/** Rounds as exact decimal arithmetic would: 283.49999999999994, computed for 283.5, becomes 284. */
export function roundHalfUp(value: number, decimalCount = 0): number {
  const scale = 10 ** decimalCount;
  return Math.floor(value * scale + 0.5 + ROUNDING_TOLERANCE) / scale;
}

export interface Range {
  min: number;
  max: number;
}

export function clamp(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}

export function isInRange(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

/** Returns the mean of the non-null `values`, or null if there are none. */
export function calculateMean(values: readonly (number | null)[]): number | null {
  const numbers = values.filter((value) => value !== null);
  return numbers.length === 0 ? null : numbers.reduce((sum, value) => sum + value, 0) / numbers.length;
}
