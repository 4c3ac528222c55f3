import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CompletedRoast } from '@domain/roast/roast-log';
import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { joinParts } from '@presentation/base/formatting/join-parts';
import { useLogNames } from '@presentation/base/hooks/use-catalog';
import { Column, Row } from '@presentation/base/widgets/layout/stack';
import { RatingStars } from '@presentation/base/widgets/roast/rating-stars';
import { AppText } from '@presentation/base/widgets/text/app-text';
import { Badge } from '@presentation/base/widgets/text/badge';
import { PageTitle } from '@presentation/base/widgets/text/page-title';

export function LogHeading({ log }: { log: CompletedRoast }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const names = useLogNames();
  return (
    <Column>
      <PageTitle title={names.getBeanName(log)} />
      <Row isSpread>
        <AppText color="textSecondary" style={styles.subtitle}>
          {joinParts(`${formatDate(log.startedAt)}, ${formatTime(log.startedAt)}`, names.getProfileName(log))}
        </AppText>
        {log.state === 'aborted' && <Badge tone="danger" label={t('roast.aborted')} />}
        {log.rating !== null && <RatingStars rating={log.rating} size={19} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  subtitle: { flexShrink: 1 },
});
