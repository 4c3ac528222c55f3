import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CompletedRoast } from '@domain/roast/roast-log';
import { formatDuration } from '@presentation/base/formatting/format-duration';
import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { joinParts } from '@presentation/base/formatting/join-parts';
import type { DisplayedLogNames } from '@presentation/base/hooks/use-catalog';
import { spacing } from '@presentation/base/theme/metrics';
import { Card } from '@presentation/base/widgets/cards/card';
import { Column, Row } from '@presentation/base/widgets/layout/stack';
import { AppText, Caption } from '@presentation/base/widgets/text/app-text';

import { getActualTimes } from './phase-times';
import { PhaseBar } from './phase-bar';
import { RatingStars } from './rating-stars';

interface LogCardProps {
  log: CompletedRoast;
  names: DisplayedLogNames;
  onPress: () => void;
}

export function LogCard({ log, names, onPress }: LogCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatConditions } = useFormatter();
  const isAborted = log.state === 'aborted';
  const plannedSec = (log.plannedDryingSec ?? 0) + (log.plannedMaillardSec ?? 0) + (log.plannedDevelopmentSec ?? 0);

  return (
    <Card onPress={onPress} style={styles.card}>
      <Column>
        <Row gap="md">
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.flexible}>
            {names.getBeanName(log)}
          </AppText>
          <AppText variant="header" isTabular>
            {formatDuration(log.totalSec)}
          </AppText>
        </Row>
        <Row gap="md">
          <Caption numberOfLines={2} style={styles.flexible}>
            {joinParts(
              log.batchNumber !== null && `#${log.batchNumber}`,
              formatDay(log.startedAt),
              names.getProfileName(log),
            )}
          </Caption>
          {isAborted && (
            <AppText variant="captionStrong" color="danger">
              {t('roast.aborted')}
            </AppText>
          )}
          {!isAborted && log.rating !== null && <RatingStars rating={log.rating} />}
        </Row>
      </Column>
      <Row gap="md">
        <Column isFlexible>
          <PhaseBar {...getActualTimes(log)} scaleSec={isAborted ? plannedSec : 0} height={8} />
        </Column>
        <Caption style={styles.conditions}>{formatConditions(log.weatherTempC, log.weatherHumidityPct)}</Caption>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  flexible: { flex: 1 },
  conditions: { minWidth: 84, textAlign: 'right' },
});
