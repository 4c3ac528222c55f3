import { fail, succeed, type Result } from '@core/result';
import { createBlankLog, type EventTimes } from '@domain/roast/roast-log';
import type { IsoDateTime } from '@domain/time/iso-date-time';

import type { ImportedArtisanLog } from './imported-records';
import { MAX_STORED_NOTES_LENGTH, readLogRecord } from './read-roast-records';

/** A roast as an Artisan profile records it. A value that is unset or impossible there is null. */
export interface ArtisanRoast extends EventTimes {
  roastUuid: string | null;
  roastedAt: IsoDateTime;
  beanName: string | null;
  notes: string;
  chargeWeightG: number | null;
  endWeightG: number | null;
  weatherTempC: number | null;
  weatherHumidityPct: number | null;
  moisturePct: number | null;
}

/** Leaves room for the headers that deletions add to the notes, so that a later backup stays valid. */
const MAX_ARTISAN_NOTES_LENGTH = MAX_STORED_NOTES_LENGTH - 1000;

function getLogId({ roastUuid, roastedAt, dryEndSec, firstCrackSec, totalSec }: ArtisanRoast): string {
  return `artisan-${roastUuid ?? [roastedAt, dryEndSec, firstCrackSec, totalSec].join('-')}`;
}

/** Returns the log for `roast`, which still lacks its bean, batch number and difficulty index. */
export function convertArtisanRoast(roast: ArtisanRoast, now: IsoDateTime): Result<ImportedArtisanLog, string> {
  if (roast.notes.length > MAX_ARTISAN_NOTES_LENGTH) return fail('notes');

  // Dated at the roast and not at the import, so that an edit made on any phone is newer.
  const createdAt = roast.roastedAt < now ? roast.roastedAt : now;
  const record = readLogRecord({
    ...createBlankLog(getLogId(roast), 'artisan', createdAt),
    ...roast,
    state: 'finished',
    startedAt: roast.roastedAt,
    weatherSource: roast.weatherTempC === null && roast.weatherHumidityPct === null ? null : 'manual',
  });
  if (!record.ok) return record;
  return succeed({ log: record.value.log, beanName: roast.beanName, moisturePct: roast.moisturePct });
}
