import { DateTime, FixedOffsetZone } from 'luxon';

import { isInRange, type Range } from '@core/math';
import { SECOND_MS, toIsoDateTime, type IsoDateTime } from '@domain/time/iso-date-time';

import { readNumber, readText, type ArtisanProfile } from './artisan-fields';

/** From 1970 to the end of 9999, the last year whose ISO 8601 form sorts as a string. 0 means unset. */
const EPOCH_RANGE_SEC: Range = { min: 1, max: 253_402_300_799 };

function convertEpoch(epochSec: number | null): IsoDateTime | null {
  return epochSec !== null && isInRange(epochSec, EPOCH_RANGE_SEC) ? toIsoDateTime(epochSec * SECOND_MS) : null;
}

/** The oldest profiles have only `roastdate`, which is localized. Only its English form is read. */
function readIsoDate(profile: ArtisanProfile): string | null {
  const options = { locale: 'en-US' };
  return (
    DateTime.fromFormat(readText(profile['roastisodate']), 'yyyy-MM-dd', options).toISODate() ??
    DateTime.fromFormat(readText(profile['roastdate']), 'EEE MMM d yyyy', options).toISODate()
  );
}

/** Reads the wall-clock fields, in the device's time zone unless the profile has its own offset. */
function readWallClockEpochSec(profile: ArtisanProfile): number | null {
  const secondsWestOfUtc = readNumber(profile['roasttzoffset']);
  const zone = secondsWestOfUtc === null ? 'local' : FixedOffsetZone.instance(-secondsWestOfUtc / 60);
  const isoDate = readIsoDate(profile);
  if (isoDate === null) return null;

  const dateTime = DateTime.fromISO(`${isoDate}T${readText(profile['roasttime'])}`, { zone });
  // Without a time, noon keeps the calendar date in nearly every time zone.
  return (dateTime.isValid ? dateTime : DateTime.fromISO(`${isoDate}T12:00`, { zone })).toSeconds();
}

export function readArtisanDate(profile: ArtisanProfile): IsoDateTime | null {
  return convertEpoch(readNumber(profile['roastepoch'])) ?? convertEpoch(readWallClockEpochSec(profile));
}
