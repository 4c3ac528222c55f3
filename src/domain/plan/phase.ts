export const PHASES = ['drying', 'maillard', 'development'] as const;
export type Phase = (typeof PHASES)[number];

export interface PhaseDurations {
  dryingSec: number;
  maillardSec: number;
  developmentSec: number;
}

export interface PhaseRatios {
  dryingPct: number;
  maillardPct: number;
  developmentPct: number;
}

export function sumPhaseDurations({ dryingSec, maillardSec, developmentSec }: PhaseDurations): number {
  return dryingSec + maillardSec + developmentSec;
}
