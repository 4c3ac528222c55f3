import { roundHalfUp } from '@core/math';
import type { Phase, PhaseDurations } from '@domain/plan/phase';

import type { CompletedRoast, PlannedRoast, RoastLog } from './roast-log';

/** Returns `partSec` as a percentage of `totalSec`, to one decimal. */
export function calculateSharePct(partSec: number | null, totalSec: number): number | null {
  return partSec === null || totalSec === 0 ? null : roundHalfUp((partSec / totalSec) * 100, 1);
}

export function calculateDevelopmentRatioPct(log: CompletedRoast): number | null {
  return calculateSharePct(log.actualDevelopmentSec, log.totalSec);
}

export function calculateWeightLossPct({
  chargeWeightG,
  endWeightG,
}: Pick<RoastLog, 'chargeWeightG' | 'endWeightG'>): number | null {
  if (chargeWeightG === null || endWeightG === null) return null;
  return roundHalfUp(((chargeWeightG - endWeightG) / chargeWeightG) * 100, 1);
}

export function getPlannedDurations(roast: PlannedRoast): PhaseDurations {
  return {
    dryingSec: roast.plannedDryingSec,
    maillardSec: roast.plannedMaillardSec,
    developmentSec: roast.plannedDevelopmentSec,
  };
}

export function getActualPhaseSec(log: RoastLog, phase: Phase): number | null {
  return { drying: log.actualDryingSec, maillard: log.actualMaillardSec, development: log.actualDevelopmentSec }[phase];
}

/** Returns null unless all three phases were recorded. */
export function getActualDurations(log: RoastLog): PhaseDurations | null {
  const { actualDryingSec: dryingSec, actualMaillardSec: maillardSec, actualDevelopmentSec: developmentSec } = log;
  if (dryingSec === null || maillardSec === null || developmentSec === null) return null;
  return { dryingSec, maillardSec, developmentSec };
}
