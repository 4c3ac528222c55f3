import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { resumeFinishedRoast } from '@application/timer/timer-operations';
import type { CompletedRoast } from '@domain/roast/roast-log';
import { formatDuration } from '@presentation/base/formatting/format-duration';
import { joinParts } from '@presentation/base/formatting/join-parts';
import { useApp, useAppStore } from '@presentation/base/hooks/app-context';
import { useLogNames } from '@presentation/base/hooks/use-catalog';
import type { DiscardGuard } from '@presentation/base/hooks/use-discard-guard';
import { useNow } from '@presentation/base/hooks/use-now';
import { Button } from '@presentation/base/widgets/buttons/button';
import { Card } from '@presentation/base/widgets/cards/card';
import { Column, Row } from '@presentation/base/widgets/layout/stack';
import { PhaseBar } from '@presentation/base/widgets/roast/phase-bar';
import { getActualTimes } from '@presentation/base/widgets/roast/phase-times';
import { AppText, Caption } from '@presentation/base/widgets/text/app-text';
import { useAppNavigation } from '@presentation/navigation/routes';

interface FinishedRoastSummaryProps extends Pick<DiscardGuard, 'confirmAndLeave'> {
  log: CompletedRoast;
}

/** Confirms that the roast is logged, and offers to undo Finish for as long as that is possible. */
export function FinishedRoastSummary({ log, confirmAndLeave }: FinishedRoastSummaryProps): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useAppNavigation();
  const names = useLogNames();
  const expiresAt = useAppStore('timer', ({ resumable }) =>
    resumable?.roast.id === log.id ? resumable.expiresAt : null,
  );
  const now = useNow(expiresAt);

  async function resumeRoast(): Promise<void> {
    await resumeFinishedRoast(app);
    navigation.replace('Timer');
  }

  return (
    <Card>
      <Row gap="md">
        <Column isFlexible>
          <AppText variant="header">{names.getBeanName(log)}</AppText>
          <Caption>
            {joinParts(
              log.batchNumber !== null && t('roast.batch', { number: log.batchNumber }),
              names.getProfileName(log),
            )}
          </Caption>
        </Column>
        <AppText variant="title" isTabular>
          {formatDuration(log.totalSec)}
        </AppText>
      </Row>
      <PhaseBar {...getActualTimes(log)} />
      {expiresAt !== null && now <= expiresAt && (
        <Button
          isSmall
          variant="tonal"
          icon="arrow-undo"
          label={t('timer.resumeRoast')}
          onPress={() => confirmAndLeave(() => void resumeRoast())}
        />
      )}
    </Card>
  );
}
