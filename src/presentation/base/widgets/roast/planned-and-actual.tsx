import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasPlan, type CompletedRoast } from '@domain/roast/roast-log';

import { PhaseComparison } from './phase-comparison';
import { getActualTimes, getPlannedTimes } from './phase-times';

/** Shows the actual phases alone for a roast that has no plan. */
export function PlannedAndActual({ log }: { log: CompletedRoast }): ReactElement {
  const { t } = useTranslation();
  return (
    <PhaseComparison
      reference={hasPlan(log) ? { ...getPlannedTimes(log), label: t('roast.planned') } : null}
      subject={{ ...getActualTimes(log), label: t('roast.actual') }}
    />
  );
}
