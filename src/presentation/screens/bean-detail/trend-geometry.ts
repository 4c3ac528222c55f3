import type { Range } from '@core/math';

export const CHART_HEIGHT = 140;
/** Keeps the dots at the edges inside the drawing. */
const CHART_INSET = 8;

export interface Point {
  x: number;
  y: number;
}

/** Returns whole minutes that enclose `valuesSec`, with a whole minute at the midpoint too. */
export function getAxisRange(valuesSec: readonly number[]): Range {
  const minMinutes = Math.floor(Math.min(...valuesSec) / 60);
  const halfSpanMinutes = Math.max(1, Math.ceil((Math.max(...valuesSec) / 60 - minMinutes) / 2));
  return { min: minMinutes * 60, max: (minMinutes + 2 * halfSpanMinutes) * 60 };
}

export function getY(valueSec: number, { min, max }: Range): number {
  return CHART_INSET + ((max - valueSec) / (max - min)) * (CHART_HEIGHT - 2 * CHART_INSET);
}

/** Spreads at least two `valuesSec` evenly over `width`. A null keeps its position and has no point. */
export function getPoints(valuesSec: readonly (number | null)[], axisRange: Range, width: number): Point[] {
  const step = (width - 2 * CHART_INSET) / (valuesSec.length - 1);
  return valuesSec.flatMap((valueSec, index) =>
    valueSec === null ? [] : { x: CHART_INSET + index * step, y: getY(valueSec, axisRange) },
  );
}
