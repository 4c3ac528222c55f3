import { fail, succeed, type Result } from '@core/result';
import { WEIGHT_RANGE_G } from '@domain/input/field-schemas';
import { MAX_DIFFICULTY_INDEX } from '@domain/plan/difficulty';
import { PHASE_RATIO_RANGE_PCT, ROAST_LEVELS } from '@domain/profiles/roast-profile';
import { applyEventTimes } from '@domain/roast/event-times';
import { MAX_RATING, type CompletedRoast, type PlannedRoast, type RoastLog } from '@domain/roast/roast-log';
import { HUMIDITY_RANGE_PCT } from '@domain/weather/weather-conditions';

import {
  allowNull,
  createEnumReader,
  createIntegerReader,
  createNumberReader,
  createRecordReader,
  createTextReader,
  readId,
  readName,
  readTimestamp,
  readWholeNumber,
  type FieldReaders,
} from './field-readers';
import type { ImportedLog } from './imported-records';

/** Keeps one record within what a storage chunk can hold, whatever its characters. */
export const MAX_STORED_NOTES_LENGTH = 100_000;

const EVENT_FIELDS = ['dryEndSec', 'firstCrackSec', 'secondCrackSec', 'totalSec'] as const;

const readDevelopmentPct = createNumberReader(PHASE_RATIO_RANGE_PCT);
const readWeightG = createNumberReader(WEIGHT_RANGE_G);
const ignoreValue = (): null => null;

/** The readers of a saved plan or a log. A field whose value is ignored is derived, or unset in a plan. */
const ROAST_FIELD_READERS: FieldReaders<RoastLog> = {
  id: readId,
  state: createEnumReader(['planned']),
  entrySource: createEnumReader(['timer', 'manual', 'artisan']),
  createdAt: readTimestamp,
  updatedAt: readTimestamp,
  batchNumber: allowNull(readWholeNumber),
  profileId: allowNull(readId),
  deletedProfileName: allowNull(readName),
  beanId: allowNull(readId),
  deletedBeanName: allowNull(readName),
  weatherId: allowNull(readId),
  weatherSource: allowNull(createEnumReader(['forecast', 'manual'])),
  // A forecast is not bound to the range for typed temperatures.
  weatherTempC: allowNull(createNumberReader({ min: -Number.MAX_VALUE, max: Number.MAX_VALUE })),
  weatherHumidityPct: allowNull(createNumberReader(HUMIDITY_RANGE_PCT)),
  difficultyIndex: allowNull(createIntegerReader({ min: 0, max: MAX_DIFFICULTY_INDEX })),
  planBasis: allowNull(createEnumReader(['formula', 'history', 'repeat'])),
  baseTotalSec: allowNull(readWholeNumber),
  targetDevelopmentPct: allowNull(readDevelopmentPct),
  plannedDryingSec: allowNull(readWholeNumber),
  plannedMaillardSec: allowNull(readWholeNumber),
  plannedDevelopmentSec: allowNull(readWholeNumber),
  actualDryingSec: ignoreValue,
  actualMaillardSec: ignoreValue,
  actualDevelopmentSec: ignoreValue,
  dryEndSec: ignoreValue,
  firstCrackSec: ignoreValue,
  secondCrackSec: ignoreValue,
  totalSec: ignoreValue,
  currentPhase: ignoreValue,
  startedAt: ignoreValue,
  pausedElapsedSec: readWholeNumber,
  chargeWeightG: allowNull(readWeightG),
  endWeightG: allowNull(readWeightG),
  levelReached: allowNull(createEnumReader(ROAST_LEVELS)),
  rating: allowNull(createIntegerReader({ min: 1, max: MAX_RATING })),
  notes: createTextReader(MAX_STORED_NOTES_LENGTH),
};

export const readPlanRecord = createRecordReader<PlannedRoast>({
  ...ROAST_FIELD_READERS,
  targetDevelopmentPct: readDevelopmentPct,
  plannedDryingSec: readWholeNumber,
  plannedMaillardSec: readWholeNumber,
  plannedDevelopmentSec: readWholeNumber,
});

const readLogFields = createRecordReader<CompletedRoast>({
  ...ROAST_FIELD_READERS,
  state: createEnumReader(['finished', 'aborted']),
  dryEndSec: allowNull(readWholeNumber),
  firstCrackSec: allowNull(readWholeNumber),
  secondCrackSec: allowNull(readWholeNumber),
  totalSec: readWholeNumber,
  startedAt: readTimestamp,
});

const readLogNames = createRecordReader<Omit<ImportedLog, 'log'>>({
  beanName: allowNull(readName),
  profileName: allowNull(readName),
});

/** Returns the first field of `log` that contradicts an earlier one. Two events can share a second. */
function findContradictingField(log: CompletedRoast): keyof CompletedRoast | null {
  let previousEventSec = 0;
  for (const field of EVENT_FIELDS) {
    const eventSec = log[field] ?? previousEventSec;
    if (eventSec < previousEventSec) return field;
    previousEventSec = eventSec;
  }
  return (log.endWeightG ?? 0) < (log.chargeWeightG ?? Infinity) ? null : 'endWeightG';
}

/** Reads a log of a backup or of the JSON export. */
export function readLogRecord(value: unknown): Result<ImportedLog, string> {
  const log = readLogFields(value);
  if (!log.ok) return log;

  const contradictingField = findContradictingField(log.value);
  if (contradictingField !== null) return fail(contradictingField);

  const names = readLogNames(value);
  return names.ok ? succeed({ log: applyEventTimes(log.value, log.value), ...names.value }) : names;
}
