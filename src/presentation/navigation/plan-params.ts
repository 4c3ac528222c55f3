import type { RoastLog } from '@domain/roast/roast-log';
import type { Settings } from '@domain/settings/settings';

import type { PlanParams } from './routes';

export function getRememberedPlanParams({ lastProfileId, lastBeanId, lastChargeWeightG }: Settings): PlanParams {
  return {
    profileId: lastProfileId,
    beanId: lastBeanId,
    chargeWeightG: lastChargeWeightG,
    baseTotalSec: null,
    repeatedLogId: null,
  };
}

export function getLogPlanParams({ profileId, beanId, chargeWeightG, baseTotalSec }: RoastLog): PlanParams {
  return { profileId, beanId, chargeWeightG, baseTotalSec, repeatedLogId: null };
}
