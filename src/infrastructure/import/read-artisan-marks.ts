import { roundHalfUp } from '@core/math';
import type { EventTimes } from '@domain/roast/roast-log';

import { readList, readNumber, type ArtisanProfile } from './artisan-fields';

/** Indices into `timeindex`, whose values are in turn indices into the sample times, `timex`. */
const EVENT_INDICES = { charge: 0, dryEnd: 1, firstCrack: 2, secondCrack: 4, drop: 6 };
/** A drop a day or more after the charge is corrupt data. */
const MAX_TOTAL_SEC = 24 * 60 * 60;

/** Returns the seconds from the start of the recording to `event`, or null if it is unset. */
function readRecordingSec(profile: ArtisanProfile, event: keyof typeof EVENT_INDICES): number | null {
  const sampleIndex = readNumber(readList(profile['timeindex'])[EVENT_INDICES[event]]);
  const unsetIndex = event === 'charge' ? -1 : 0;
  if (sampleIndex === null || sampleIndex <= unsetIndex) return null;
  return readNumber(readList(profile['timex'])[sampleIndex]);
}

/** Returns whole seconds, positive and strictly ascending where set, or null if there is no drop after the charge. */
export function readArtisanMarks(profile: ArtisanProfile): EventTimes | null {
  const chargeSec = readRecordingSec(profile, 'charge') ?? 0;

  function readMarkBetween(event: keyof typeof EVENT_INDICES, startSec: number, endSec: number): number | null {
    const recordingSec = readRecordingSec(profile, event);
    if (recordingSec === null) return null;
    const markSec = roundHalfUp(recordingSec - chargeSec);
    return markSec > startSec && markSec < endSec ? markSec : null;
  }

  const totalSec = readMarkBetween('drop', 0, MAX_TOTAL_SEC);
  if (totalSec === null) return null;

  // First crack is read first: of two marks that contradict each other, it is the more reliable.
  const firstCrackSec = readMarkBetween('firstCrack', 0, totalSec);
  const dryEndSec = readMarkBetween('dryEnd', 0, firstCrackSec ?? totalSec);
  const secondCrackSec = readMarkBetween('secondCrack', firstCrackSec ?? dryEndSec ?? 0, totalSec);
  return { dryEndSec, firstCrackSec, secondCrackSec, totalSec };
}
