import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { hasPlan, type CompletedRoast } from '@domain/roast/roast-log';
import { formatDuration } from '@presentation/base/formatting/format-duration';
import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { joinParts } from '@presentation/base/formatting/join-parts';
import type { DisplayedLogNames } from '@presentation/base/hooks/use-catalog';
import { spacing } from '@presentation/base/theme/metrics';
import { Card } from '@presentation/base/widgets/cards/card';
import { Column, Row } from '@presentation/base/widgets/layout/stack';
import { TextWithAside } from '@presentation/base/widgets/layout/text-with-aside';
import { AppText, Caption } from '@presentation/base/widgets/text/app-text';

import { getActualTimes, getPlannedTimes } from './phase-times';
import { PhaseBar } from './phase-bar';
import { RatingStars } from './rating-stars';

interface LogCardProps {
  log: CompletedRoast;
  names: DisplayedLogNames;
  onPress: () => void;
}

function Outcome({ log }: Pick<LogCardProps, 'log'>): ReactElement | null {
  const { t } = useTranslation();
  if (log.state === 'aborted') {
    return (
      <AppText variant="captionStrong" color="danger">
        {t('roast.aborted')}
      </AppText>
    );
  }
  return log.rating === null ? null : <RatingStars rating={log.rating} />;
}

export function LogCard({ log, names, onPress }: LogCardProps): ReactElement {
  const { formatDay, formatConditions } = useFormatter();
  // An aborted roast is drawn against its plan, to show how far it got.
  const scaleSec = log.state === 'aborted' && hasPlan(log) ? getPlannedTimes(log).totalSec : 0;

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
        <TextWithAside aside={<Outcome log={log} />}>
          <Caption numberOfLines={2}>
            {joinParts(
              log.batchNumber !== null && `#${log.batchNumber}`,
              formatDay(log.startedAt),
              names.getProfileName(log),
            )}
          </Caption>
        </TextWithAside>
      </Column>
      <Row gap="md">
        <Column isFlexible>
          <PhaseBar {...getActualTimes(log)} scaleSec={scaleSec} height={8} />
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
