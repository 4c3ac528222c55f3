import { roundHalfUp } from '@core/math';
import type { IsoDateTime } from '@domain/time/iso-date-time';

import { calculateWeightedMedian } from './weighted-median';

export interface NextRoast {
  roastedAt: IsoDateTime;
  beanId: string | null;
  profileId: string | null;
  chargeWeightG: number | null;
  weatherTempC: number | null;
  weatherHumidityPct: number | null;
}

export interface HistoricalRoast extends NextRoast {
  actualDryingSec: number | null;
  actualMaillardSec: number | null;
  actualDevelopmentSec: number | null;
}

export interface PhasePrediction {
  dryingSec: number;
  maillardSec: number;
  sampleCount: number;
}

export const MIN_HISTORY_SAMPLE_COUNT = 3;
export const HISTORY_WINDOW_SIZE = 50;

export function predictPhaseDurations(
  history: readonly HistoricalRoast[],
  nextRoast: NextRoast,
): PhasePrediction | null {
  const roasts = history
    .filter((roast) => roast.actualDryingSec !== null && roast.actualMaillardSec !== null)
    .slice(-HISTORY_WINDOW_SIZE)
    .reverse();
  if (roasts.length < MIN_HISTORY_SAMPLE_COUNT) return null;

  const predict = (field: 'actualDryingSec' | 'actualMaillardSec'): number =>
    roundHalfUp(
      calculateWeightedMedian(
        roasts.map((roast, age) => ({
          value: roast[field] ?? 0,
          weight: 0.5 ** (age / 5) * (roast.beanId === nextRoast.beanId ? 2 : 1),
        })),
      ),
    );
  return {
    dryingSec: predict('actualDryingSec'),
    maillardSec: predict('actualMaillardSec'),
    sampleCount: roasts.length,
  };
}
