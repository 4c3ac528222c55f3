import type { CompletedRoast } from '@domain/roast/roast-log';
import type { IsoDateTime } from '@domain/time/iso-date-time';
import type { WeatherConditions } from '@domain/weather/weather-conditions';

import { calculateTargetDropSec } from './calculate-roast-plan';
import type { PhaseDurations } from './phase';
import type { PlanSelection } from './planned-roast';
import { predictPhaseDurations, type HistoricalRoast } from './predict-phase-durations';

export interface HistorySuggestion {
  durations: PhaseDurations;
  sampleCount: number;
}

/** Bounds the work per keystroke, with ample room for unusable roasts between the ones that a prediction reads. */
const MAX_HISTORY_LOG_COUNT = 500;

/**
 * Returns the most recent of `logs`, which are newest first, as a history that is oldest first. An incomplete
 * roast stays in it without a Maillard time: it is no sample, but it did warm up the machine for the next roast.
 */
function collectHistory(logs: readonly CompletedRoast[]): HistoricalRoast[] {
  return logs
    .slice(0, MAX_HISTORY_LOG_COUNT)
    .map((log) => ({
      ...log,
      roastedAt: log.startedAt,
      actualMaillardSec: log.state === 'finished' && log.firstCrackSec !== null ? log.actualMaillardSec : null,
    }))
    .reverse();
}

export function suggestFromHistory(
  logs: readonly CompletedRoast[],
  { profile, bean, chargeWeightG }: PlanSelection,
  weather: WeatherConditions,
  now: IsoDateTime,
): HistorySuggestion | null {
  const prediction = predictPhaseDurations(collectHistory(logs), {
    roastedAt: now,
    profileId: profile.id,
    beanId: bean?.id ?? null,
    chargeWeightG,
    weatherTempC: weather.temperatureC,
    weatherHumidityPct: weather.humidityPct,
  });
  if (prediction === null) return null;

  const { dryingSec, maillardSec, sampleCount } = prediction;
  const firstCrackSec = dryingSec + maillardSec;
  const developmentSec = calculateTargetDropSec(firstCrackSec, profile.developmentPct) - firstCrackSec;
  return { durations: { dryingSec, maillardSec, developmentSec }, sampleCount };
}
