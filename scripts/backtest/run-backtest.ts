import { calculateMean } from '@core/math';
import { calculateRoastPlan, type RoastPlan } from '@domain/plan/calculate-roast-plan';
import { predictPhaseDurations, type HistoricalRoast } from '@domain/plan/predict-phase-durations';
import { DEFAULT_PROFILE } from '@domain/profiles/roast-profile';
import { NEUTRAL_WEATHER } from '@domain/weather/weather-conditions';

type Estimate = Pick<RoastPlan, 'dryingSec' | 'maillardSec'>;

/** Absolute errors of the estimated first crack. */
interface FirstCrackErrors {
  beforeRoastSec: number;
  /** Once the actual dry end is known, only the Maillard estimate can be wrong. */
  afterDryEndSec: number;
}

export interface BacktestResult {
  scoredRoastCount: number;
  formula: FirstCrackErrors;
  history: FirstCrackErrors;
}

/** Scoring starts at the sixth roast. */
const FIRST_SCORED_INDEX = 5;

function estimateWithFormula({ weatherTempC, weatherHumidityPct }: HistoricalRoast): Estimate {
  return calculateRoastPlan({
    profile: DEFAULT_PROFILE,
    baseTotalSec: DEFAULT_PROFILE.baseTotalSec,
    bean: null,
    weather: {
      temperatureC: weatherTempC ?? NEUTRAL_WEATHER.temperatureC,
      humidityPct: weatherHumidityPct ?? NEUTRAL_WEATHER.humidityPct,
    },
  });
}

function calculateErrors(estimate: Estimate, actual: Estimate): FirstCrackErrors {
  const maillardErrorSec = estimate.maillardSec - actual.maillardSec;
  return {
    beforeRoastSec: Math.abs(estimate.dryingSec - actual.dryingSec + maillardErrorSec),
    afterDryEndSec: Math.abs(maillardErrorSec),
  };
}

function calculateMeanErrors(errors: readonly FirstCrackErrors[]): FirstCrackErrors {
  return {
    beforeRoastSec: calculateMean(errors.map(({ beforeRoastSec }) => beforeRoastSec)) ?? 0,
    afterDryEndSec: calculateMean(errors.map(({ afterDryEndSec }) => afterDryEndSec)) ?? 0,
  };
}

/**
 * Predicts each of `roasts`, which are oldest first, from the roasts before it, and returns the mean errors. Both
 * methods are scored on the same roasts. Returns null if no roast has both marks and a prediction.
 */
export function runBacktest(roasts: readonly HistoricalRoast[]): BacktestResult | null {
  const formulaErrors: FirstCrackErrors[] = [];
  const historyErrors: FirstCrackErrors[] = [];
  for (const [index, roast] of roasts.entries()) {
    const { actualDryingSec, actualMaillardSec } = roast;
    if (index < FIRST_SCORED_INDEX || actualDryingSec === null || actualMaillardSec === null) continue;

    const prediction = predictPhaseDurations(roasts.slice(0, index), roast);
    if (prediction === null) continue;

    const actual = { dryingSec: actualDryingSec, maillardSec: actualMaillardSec };
    formulaErrors.push(calculateErrors(estimateWithFormula(roast), actual));
    historyErrors.push(calculateErrors(prediction, actual));
  }
  if (historyErrors.length === 0) return null;

  return {
    scoredRoastCount: historyErrors.length,
    formula: calculateMeanErrors(formulaErrors),
    history: calculateMeanErrors(historyErrors),
  };
}
