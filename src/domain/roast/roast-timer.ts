import type { Phase } from '@domain/plan/phase';
import { getDurationMs, SECOND_MS, type IsoDateTime } from '@domain/time/iso-date-time';

import { applyEventTimes } from './event-times';
import type { CompletedRoast, PlannedRoast, RoastMarks } from './roast-log';

export interface ActiveRoast extends PlannedRoast {
  state: 'running' | 'paused';
  startedAt: IsoDateTime;
  currentPhase: Phase;
  /** The time since `startedAt` that does not count: pauses, less any backward change of the device clock. */
  excludedMs: number;
  /** The elapsed time at the last event. It is the lower bound while running, and the exact value while paused. */
  recordedElapsedMs: number;
}

export type RoastMark = 'dryEnd' | 'firstCrack' | 'secondCrack';

const MARKS: readonly RoastMark[] = ['dryEnd', 'firstCrack', 'secondCrack'];

/** A roast that has run for longer was almost certainly left running by mistake. */
export const MAX_PLAUSIBLE_ROAST_SEC = 3600;

function getClockElapsedMs(roast: ActiveRoast, now: IsoDateTime): number {
  return getDurationMs(roast.startedAt, now) - roast.excludedMs;
}

export function getElapsedMs(roast: ActiveRoast, now: IsoDateTime): number {
  if (roast.state === 'paused') return roast.recordedElapsedMs;
  return Math.max(roast.recordedElapsedMs, getClockElapsedMs(roast, now));
}

export function getElapsedSec(roast: ActiveRoast, now: IsoDateTime): number {
  return Math.floor(getElapsedMs(roast, now) / SECOND_MS);
}

export function startRoast(plan: PlannedRoast, now: IsoDateTime): ActiveRoast {
  return { ...plan, state: 'running', startedAt: now, currentPhase: 'drying', excludedMs: 0, recordedElapsedMs: 0 };
}

export function pauseRoast(roast: ActiveRoast, now: IsoDateTime): ActiveRoast {
  return {
    ...roast,
    state: 'paused',
    recordedElapsedMs: getElapsedMs(roast, now),
    pausedElapsedSec: getElapsedSec(roast, now),
  };
}

/** Makes `elapsedSec` the lower bound of the elapsed time, whatever the device clock is set to later. */
export function recordElapsedSec(roast: ActiveRoast, elapsedSec: number): ActiveRoast {
  return { ...roast, recordedElapsedMs: Math.max(roast.recordedElapsedMs, elapsedSec * SECOND_MS) };
}

function runFrom(roast: ActiveRoast, elapsedMs: number, now: IsoDateTime): ActiveRoast {
  const excludedMs = getDurationMs(roast.startedAt, now) - elapsedMs;
  return { ...roast, state: 'running', excludedMs, recordedElapsedMs: elapsedMs };
}

export function resumeRoast(roast: ActiveRoast, now: IsoDateTime): ActiveRoast {
  return runFrom(roast, getElapsedMs(roast, now), now);
}

/**
 * Keeps a running roast counting after the device clock was set back. `expectedElapsedMs` comes from a source that
 * the change cannot affect. Returns `roast` itself if the device clock is less than a second behind.
 */
export function correctClockRollback(roast: ActiveRoast, expectedElapsedMs: number, now: IsoDateTime): ActiveRoast {
  const elapsedMs = Math.max(Math.round(expectedElapsedMs), roast.recordedElapsedMs);
  const isClockBehind = roast.state === 'running' && getClockElapsedMs(roast, now) < elapsedMs - SECOND_MS;
  return isClockBehind ? runFrom(roast, elapsedMs, now) : roast;
}

export function getNextMark(roast: RoastMarks): RoastMark | null {
  return MARKS.find((mark) => roast[`${mark}Sec`] === null) ?? null;
}

export function getLastMark(roast: RoastMarks): RoastMark | null {
  return MARKS.findLast((mark) => roast[`${mark}Sec`] !== null) ?? null;
}

function getPhaseAfterMarks({ dryEndSec, firstCrackSec }: RoastMarks): Phase {
  if (firstCrackSec !== null) return 'development';
  return dryEndSec === null ? 'drying' : 'maillard';
}

function setMark(roast: ActiveRoast, mark: RoastMark, markSec: number | null): ActiveRoast {
  const times = { ...roast, [`${mark}Sec`]: markSec };
  return { ...applyEventTimes(roast, times), currentPhase: getPhaseAfterMarks(times) };
}

/** Records dry end, first crack or second crack, whichever is next, at `elapsedSec`. */
export function markNextEvent(roast: ActiveRoast, elapsedSec: number): ActiveRoast {
  const mark = getNextMark(roast);
  return mark === null ? roast : recordElapsedSec(setMark(roast, mark, elapsedSec), elapsedSec);
}

export function undoLastMark(roast: ActiveRoast): ActiveRoast {
  const mark = getLastMark(roast);
  return mark === null ? roast : setMark(roast, mark, null);
}

export function completeRoast(roast: ActiveRoast, state: CompletedRoast['state'], totalSec: number): CompletedRoast {
  const { excludedMs: _excludedMs, recordedElapsedMs: _recordedElapsedMs, ...log } = roast;
  return { ...applyEventTimes(log, { ...log, totalSec }), state, currentPhase: null };
}
