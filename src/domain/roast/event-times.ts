import type { RoastLog, RoastMarks } from './roast-log';

type OptionalEventTimes = RoastMarks & Pick<RoastLog, 'totalSec'>;

function subtractSec(endSec: number | null, startSec: number | null): number | null {
  return endSec === null || startSec === null ? null : endSec - startSec;
}

/**
 * Sets the event times and derives the actual phase durations. A phase with an unknown start or end is null.
 * A timed roast with no first crack ended in the phase of its last mark; for other roasts the mark is just missing.
 */
export function applyEventTimes<Log extends RoastLog, Times extends OptionalEventTimes>(
  log: Log,
  times: Times,
): Log & Pick<Times, 'totalSec'> {
  const { dryEndSec, firstCrackSec, secondCrackSec, totalSec } = times;
  const openPhaseEndSec = log.entrySource === 'timer' && firstCrackSec === null ? totalSec : null;
  return {
    ...log,
    dryEndSec,
    firstCrackSec,
    secondCrackSec,
    totalSec,
    actualDryingSec: dryEndSec ?? openPhaseEndSec,
    actualMaillardSec: subtractSec(firstCrackSec ?? openPhaseEndSec, dryEndSec),
    actualDevelopmentSec: subtractSec(totalSec, firstCrackSec),
  };
}
