import type { Phase } from '@domain/plan/phase';

import { getPhaseEndSec } from './phase-progress';
import type { ActiveRoast } from './roast-timer';

export type AlertKind = 'warning' | 'phaseEnd';

export interface PhaseAlert {
  kind: AlertKind;
  phase: Phase;
}

export const WARNING_LEAD_SEC = 30;
/** An alert that is noticed later than this was missed, and is not replayed. */
const MAX_ALERT_DELAY_SEC = 2;

/** Returns the alert whose time lies after `previousElapsedSec` and not after `elapsedSec`. */
export function findDueAlert(roast: ActiveRoast, previousElapsedSec: number, elapsedSec: number): PhaseAlert | null {
  const phaseEndSec = getPhaseEndSec(roast);
  const isDue = (alertSec: number): boolean =>
    alertSec > previousElapsedSec && alertSec <= elapsedSec && elapsedSec - alertSec <= MAX_ALERT_DELAY_SEC;

  if (isDue(phaseEndSec)) return { kind: 'phaseEnd', phase: roast.currentPhase };
  if (isDue(phaseEndSec - WARNING_LEAD_SEC)) return { kind: 'warning', phase: roast.currentPhase };
  return null;
}
