import type { Phase } from '@domain/plan/phase';

import type { PlannedRoast } from './roast-log';
import { getPlannedDurations } from './roast-metrics';

export function getCurrentPhase(roast: PlannedRoast): Phase {
  return roast.currentPhase ?? 'drying';
}

export function getPhaseStartSec(roast: PlannedRoast): number {
  return roast.firstCrackSec ?? roast.dryEndSec ?? 0;
}

/** Returns the elapsed time at which the current phase is planned to end, counted from its actual start. */
export function getPhaseEndSec(roast: PlannedRoast): number {
  return getPhaseStartSec(roast) + getPlannedDurations(roast)[`${getCurrentPhase(roast)}Sec`];
}
