import { roundHalfUp } from '@core/math';
import { HOUR_MS, type IsoDateTime } from '@domain/time/iso-date-time';

import { calculateWeightedMedian } from './weighted-median';

export interface NextRoast {
  roastedAt: IsoDateTime;
  beanId: string | null;
  profileId: string | null;
  chargeWeightG: number | null;
  /** The prediction ignores the weather: its multipliers raise the backtest error (see docs/plans.md). */
  weatherTempC: number | null;
  weatherHumidityPct: number | null;
}

export interface HistoricalRoast extends NextRoast {
  actualDryingSec: number | null;
  actualMaillardSec: number | null;
  actualDevelopmentSec: number | null;
}

interface PhasePrediction {
  dryingSec: number;
  maillardSec: number;
  sampleCount: number;
}

interface Sample {
  firstCrackSec: number;
  maillardSec: number;
  weight: number;
}

export const MIN_HISTORY_SAMPLE_COUNT = 3;
/** The number of most recent usable roasts that a prediction reads: six half-lives. */
export const HISTORY_WINDOW_SIZE = 30;

const HALF_LIFE_ROAST_COUNT = 5;
const CHARGE_WEIGHT_TOLERANCE = 0.1;
const MAX_WARM_START_INTERVAL_MS = HOUR_MS;
/** No coffee cracks sooner, so an earlier mark comes from trying out the timer. */
const MIN_FIRST_CRACK_SEC = 60;

function isWarmStart(roast: NextRoast, previousRoast: NextRoast | undefined): boolean {
  if (previousRoast === undefined) return false;
  // Luxon parses too slowly for a function that runs on every keystroke.
  const intervalMs = Date.parse(roast.roastedAt) - Date.parse(previousRoast.roastedAt);
  return intervalMs >= 0 && intervalMs <= MAX_WARM_START_INTERVAL_MS;
}

function hasSimilarChargeWeight(roast: NextRoast, nextRoast: NextRoast): boolean {
  if (roast.chargeWeightG === null || nextRoast.chargeWeightG === null) return false;
  return Math.abs(roast.chargeWeightG - nextRoast.chargeWeightG) <= CHARGE_WEIGHT_TOLERANCE * nextRoast.chargeWeightG;
}

/** Returns the most recent usable roasts of `history`, each weighted by its recency and similarity to `nextRoast`. */
function collectSamples(history: readonly HistoricalRoast[], nextRoast: NextRoast): Sample[] {
  const isNextStartWarm = isWarmStart(nextRoast, history[history.length - 1]);
  const hasDevelopmentTimes = history.some(({ actualDevelopmentSec }) => actualDevelopmentSec !== null);
  const samples: Sample[] = [];
  for (let index = history.length - 1; index >= 0 && samples.length < HISTORY_WINDOW_SIZE; index -= 1) {
    const roast = history[index];
    if (roast === undefined) continue;

    const dryingSec = roast.actualDryingSec ?? 0;
    const maillardSec = roast.actualMaillardSec ?? 0;
    const firstCrackSec = dryingSec + maillardSec;
    // Where Development is recorded, a roast without it stopped before first crack, part-way through Maillard.
    const wasAborted = hasDevelopmentTimes && roast.actualDevelopmentSec === null;
    const isUsable = !wasAborted && dryingSec >= 1 && maillardSec >= 1 && firstCrackSec >= MIN_FIRST_CRACK_SEC;
    if (!isUsable) continue;

    const matchCount = [
      roast.beanId !== null && roast.beanId === nextRoast.beanId,
      roast.profileId !== null && roast.profileId === nextRoast.profileId,
      hasSimilarChargeWeight(roast, nextRoast),
      isWarmStart(roast, history[index - 1]) === isNextStartWarm,
    ].filter(Boolean).length;
    const recencyWeight = 0.5 ** (samples.length / HALF_LIFE_ROAST_COUNT);
    samples.push({ firstCrackSec, maillardSec, weight: recencyWeight * 2 ** matchCount });
  }
  return samples;
}

/**
 * Predicts first crack and Maillard as weighted medians of recent roasts, where a roast's weight halves every five
 * roasts and doubles for each of the same bean, the same profile, a similar charge weight and the same warm or cold
 * start. `history` is oldest first. Returns null with fewer than `MIN_HISTORY_SAMPLE_COUNT` usable roasts.
 */
export function predictPhaseDurations(
  history: readonly HistoricalRoast[],
  nextRoast: NextRoast,
): PhasePrediction | null {
  const samples = collectSamples(history, nextRoast);
  if (samples.length < MIN_HISTORY_SAMPLE_COUNT) return null;

  const firstCrackSec = roundHalfUp(calculateWeightedMedian(samples, (sample) => sample.firstCrackSec));
  const maillardSec = roundHalfUp(calculateWeightedMedian(samples, (sample) => sample.maillardSec));
  // Drying is the remainder, so a mistimed dry end cannot move the predicted first crack.
  return { dryingSec: firstCrackSec - maillardSec, maillardSec, sampleCount: samples.length };
}
