import { sumPhaseDurations } from '@domain/plan/phase';
import type { CompletedRoast, PlannedRoast } from '@domain/roast/roast-log';
import { getPlannedDurations } from '@domain/roast/roast-metrics';

import type { OptionalPhaseDurations } from './phase-bar';

/** What one phase bar shows. */
export interface PhaseTimes {
  durations: OptionalPhaseDurations;
  totalSec: number;
}

export function getActualTimes(log: CompletedRoast): PhaseTimes {
  return {
    durations: {
      dryingSec: log.actualDryingSec,
      maillardSec: log.actualMaillardSec,
      developmentSec: log.actualDevelopmentSec,
    },
    totalSec: log.totalSec,
  };
}

export function getPlannedTimes(roast: PlannedRoast): PhaseTimes {
  const durations = getPlannedDurations(roast);
  return { durations, totalSec: sumPhaseDurations(durations) };
}
