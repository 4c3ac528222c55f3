import { object, type ObjectSchema } from 'yup';

import { roundHalfUp } from '@core/math';
import { collapseWhitespace } from '@core/text';
import {
  createDecimalSchema,
  createDurationSchema,
  createTextSchema,
  findDecimalError,
  nameSchema,
} from '@domain/input/field-schemas';
import { readDecimal } from '@domain/input/parse-decimal';
import { readDuration } from '@domain/input/parse-duration';
import type { Phase, PhaseRatios } from '@domain/plan/phase';

import { BASE_TOTAL_RANGE_SEC, PHASE_RATIO_RANGE_PCT, type ProfileValues } from './roast-profile';

export interface ProfileForm extends Record<Phase, string> {
  name: string;
  baseTime: string;
}

/** Rounding removes floating-point error, so 33.3 + 33.3 + 33.4 totals exactly 100. */
export function sumPhaseRatios({ dryingPct, maillardPct, developmentPct }: PhaseRatios): number {
  return roundHalfUp(dryingPct + maillardPct + developmentPct, 6);
}

/** A blank or invalid number reads as 0, for the live preview; the schema refuses it on save. */
export function readProfileForm(form: ProfileForm): ProfileValues {
  return {
    name: collapseWhitespace(form.name),
    dryingPct: readDecimal(form.drying) ?? 0,
    maillardPct: readDecimal(form.maillard) ?? 0,
    developmentPct: readDecimal(form.development) ?? 0,
    baseTotalSec: readDuration(form.baseTime) ?? 0,
  };
}

const RATIO_RULE = { range: PHASE_RATIO_RANGE_PCT, rangeCode: 'ratioRange', isRequired: true } as const;

export const profileFormSchema: ObjectSchema<ProfileForm> = object({
  name: nameSchema,
  drying: createDecimalSchema(RATIO_RULE),
  maillard: createDecimalSchema(RATIO_RULE),
  development: createTextSchema<ProfileForm>(
    (text, form) =>
      findDecimalError(text, RATIO_RULE) ?? (sumPhaseRatios(readProfileForm(form)) === 100 ? null : 'ratioTotal'),
  ),
  baseTime: createDurationSchema({ range: BASE_TOTAL_RANGE_SEC, rangeCode: 'baseTimeRange', isRequired: true }),
});
