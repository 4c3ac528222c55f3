import type { Phase } from '@domain/plan/phase';
import type { RoastLevel } from '@domain/profiles/roast-profile';
import type { IsoDateTime } from '@domain/time/iso-date-time';
import type { WeatherSnapshot } from '@domain/weather/weather-snapshot';

export const MAX_NOTES_LENGTH = 2000;
export const MAX_RATING = 5;

export type PlanBasis = 'formula' | 'history' | 'repeat';

/** Seconds since the charge; null for an event that was not marked. */
export interface RoastMarks {
  dryEndSec: number | null;
  firstCrackSec: number | null;
  secondCrackSec: number | null;
}

export interface EventTimes extends RoastMarks {
  totalSec: number;
}

/** The fields that a roast has in every state. */
export interface RoastLog extends RoastMarks {
  id: string;
  state: 'planned' | 'running' | 'paused' | 'finished' | 'aborted';
  entrySource: 'timer' | 'manual' | 'artisan';
  createdAt: IsoDateTime;
  updatedAt: IsoDateTime;
  batchNumber: number | null;
  profileId: string | null;
  deletedProfileName: string | null;
  /** Null for the generic bean and for a deleted one. */
  beanId: string | null;
  deletedBeanName: string | null;
  weatherId: string | null;
  weatherSource: WeatherSnapshot['source'] | null;
  weatherTempC: number | null;
  weatherHumidityPct: number | null;
  difficultyIndex: number | null;
  planBasis: PlanBasis | null;
  baseTotalSec: number | null;
  targetDevelopmentPct: number | null;
  plannedDryingSec: number | null;
  plannedMaillardSec: number | null;
  plannedDevelopmentSec: number | null;
  /** Derived from the event times by `applyEventTimes`. */
  actualDryingSec: number | null;
  actualMaillardSec: number | null;
  actualDevelopmentSec: number | null;
  totalSec: number | null;
  currentPhase: Phase | null;
  startedAt: IsoDateTime | null;
  pausedElapsedSec: number;
  chargeWeightG: number | null;
  endWeightG: number | null;
  levelReached: RoastLevel | null;
  rating: number | null;
  notes: string;
}

/** A roast that has a plan, in any state. */
export interface PlannedRoast extends RoastLog {
  targetDevelopmentPct: number;
  plannedDryingSec: number;
  plannedMaillardSec: number;
  plannedDevelopmentSec: number;
}

/** A roast in the logs list. It has no plan if it was added by hand or imported from Artisan. */
export interface CompletedRoast extends RoastLog {
  state: 'finished' | 'aborted';
  startedAt: IsoDateTime;
  totalSec: number;
}

export function createBlankLog(id: string, entrySource: RoastLog['entrySource'], now: IsoDateTime): RoastLog {
  return {
    id,
    state: 'planned',
    entrySource,
    createdAt: now,
    updatedAt: now,
    batchNumber: null,
    profileId: null,
    deletedProfileName: null,
    beanId: null,
    deletedBeanName: null,
    weatherId: null,
    weatherSource: null,
    weatherTempC: null,
    weatherHumidityPct: null,
    difficultyIndex: null,
    planBasis: null,
    baseTotalSec: null,
    targetDevelopmentPct: null,
    plannedDryingSec: null,
    plannedMaillardSec: null,
    plannedDevelopmentSec: null,
    actualDryingSec: null,
    actualMaillardSec: null,
    actualDevelopmentSec: null,
    dryEndSec: null,
    firstCrackSec: null,
    secondCrackSec: null,
    totalSec: null,
    currentPhase: null,
    startedAt: null,
    pausedElapsedSec: 0,
    chargeWeightG: null,
    endWeightG: null,
    levelReached: null,
    rating: null,
    notes: '',
  };
}

/** Returns the starting point for a roast that was timed without the app. */
export function createManualLog(id: string, now: IsoDateTime): CompletedRoast {
  return { ...createBlankLog(id, 'manual', now), state: 'finished', startedAt: now, totalSec: 0 };
}

export function hasPlan<Log extends RoastLog>(log: Log): log is Log & PlannedRoast {
  return (
    log.targetDevelopmentPct !== null &&
    log.plannedDryingSec !== null &&
    log.plannedMaillardSec !== null &&
    log.plannedDevelopmentSec !== null
  );
}

/** Returns 0 if none of `logs` has a batch number. */
export function findHighestBatchNumber(logs: readonly RoastLog[]): number {
  return logs.reduce((maximum, { batchNumber }) => Math.max(maximum, batchNumber ?? 0), 0);
}
