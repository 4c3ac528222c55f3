import { fail, type Result } from '@core/result';
import { BEAN_DENSITIES, BEAN_PROCESSES, MOISTURE_RANGE_PCT, type Bean } from '@domain/beans/bean';
import { MAX_NAME_LENGTH } from '@domain/input/field-schemas';
import { sumPhaseRatios } from '@domain/profiles/profile-form';
import {
  BASE_TOTAL_RANGE_SEC,
  isBuiltInProfileId,
  PHASE_RATIO_RANGE_PCT,
  type RoastProfile,
} from '@domain/profiles/roast-profile';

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
} from './field-readers';

export const readBeanRecord = createRecordReader<Bean>({
  id: readId,
  name: readName,
  origin: allowNull(createTextReader(MAX_NAME_LENGTH)),
  density: createEnumReader(BEAN_DENSITIES),
  process: createEnumReader(BEAN_PROCESSES),
  moisturePct: allowNull(createNumberReader(MOISTURE_RANGE_PCT)),
  createdAt: readTimestamp,
  updatedAt: readTimestamp,
});

const readProfileFields = createRecordReader<RoastProfile>({
  id: readId,
  name: readName,
  builtIn: createEnumReader([false]),
  dryingPct: createNumberReader(PHASE_RATIO_RANGE_PCT),
  maillardPct: createNumberReader(PHASE_RATIO_RANGE_PCT),
  developmentPct: createNumberReader(PHASE_RATIO_RANGE_PCT),
  baseTotalSec: createIntegerReader(BASE_TOTAL_RANGE_SEC),
  createdAt: readTimestamp,
  updatedAt: readTimestamp,
});

export function readProfileRecord(value: unknown): Result<RoastProfile, string> {
  const profile = readProfileFields(value);
  if (!profile.ok) return profile;
  if (isBuiltInProfileId(profile.value.id)) return fail('id');
  return sumPhaseRatios(profile.value) === 100 ? profile : fail('developmentPct');
}
