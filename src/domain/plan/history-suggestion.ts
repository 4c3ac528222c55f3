import type { CompletedRoast } from '@domain/roast/roast-log';
import type { IsoDateTime } from '@domain/time/iso-date-time';
import type { WeatherConditions } from '@domain/weather/weather-conditions';

import { calculateTargetDropSec } from './calculate-roast-plan';
import type { PhaseDurations } from './phase';
import type { PlanSelection } from './planned-roast';
import { HISTORY_WINDOW_SIZE, predictPhaseDurations, type HistoricalRoast } from './predict-phase-durations';

export interface HistorySuggestion {
  durations: PhaseDurations;
  sampleCount: number;
}

/** Returns the most recent finished roasts that have both marks, oldest first. `logs` is newest first. */
function collectHistory(logs: readonly CompletedRoast[]): HistoricalRoast[] {
  const history: HistoricalRoast[] = [];
  for (const log of logs) {
    if (log.state === 'finished' && log.dryEndSec !== null && log.firstCrackSec !== null) {
      history.push({ ...log, roastedAt: log.startedAt });
    }
    if (history.length === HISTORY_WINDOW_SIZE) break;
  }
  return history.reverse();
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
