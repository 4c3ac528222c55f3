import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { replanRoast } from '@application/plans/plan-operations';
import type { CompletedRoast } from '@domain/roast/roast-log';
import { useApp } from '@presentation/base/hooks/app-context';
import { Button } from '@presentation/base/widgets/buttons/button';
import { getLogPlanParams } from '@presentation/navigation/plan-params';
import { useAppNavigation } from '@presentation/navigation/routes';
import { useOpenPlanBuilder } from '@presentation/navigation/use-open-plan-builder';

export function RoastAgainButton({
  log,
  isJustRoasted,
}: {
  log: CompletedRoast;
  isJustRoasted: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useAppNavigation();
  const openPlanBuilder = useOpenPlanBuilder();
  const roastAgain = (): void => openPlanBuilder(getLogPlanParams(log));

  /** Goes straight to the Timer. The Plan builder lies under it, for a batch that differs. */
  function prepareNextBatch(): void {
    const plan = replanRoast(app, log);
    roastAgain();
    if (plan) navigation.navigate('Timer', { plan });
  }

  return isJustRoasted ? (
    <Button icon="play-forward" label={t('log.nextBatch')} onPress={prepareNextBatch} />
  ) : (
    <Button icon="repeat" label={t('log.roastAgain')} onPress={roastAgain} />
  );
}
