import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_RATING, type CompletedRoast } from '@domain/roast/roast-log';
import { calculateDevelopmentRatioPct, calculateWeightLossPct } from '@domain/roast/roast-metrics';
import { formatDuration, NO_VALUE } from '@presentation/base/formatting/format-duration';
import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { spacing } from '@presentation/base/theme/metrics';
import { Row } from '@presentation/base/widgets/layout/stack';
import { TextWithAside } from '@presentation/base/widgets/layout/text-with-aside';
import { RowGroup } from '@presentation/base/widgets/lists/row-group';
import { AppText } from '@presentation/base/widgets/text/app-text';

export function OutcomeComparison({
  reference,
  subject,
}: Record<'reference' | 'subject', CompletedRoast>): ReactElement {
  const { t } = useTranslation();
  const { formatRatio, formatWeight, formatConditions } = useFormatter();
  const rows: { label: string; format: (log: CompletedRoast) => string }[] = [
    { label: t('log.batchNumber'), format: ({ batchNumber }) => (batchNumber === null ? NO_VALUE : `#${batchNumber}`) },
    { label: t('event.firstCrack'), format: (log) => formatDuration(log.firstCrackSec) },
    { label: t('roast.developmentRatio'), format: (log) => formatRatio(calculateDevelopmentRatioPct(log)) },
    {
      label: t('roast.chargeWeight'),
      format: ({ chargeWeightG }) => (chargeWeightG === null ? NO_VALUE : formatWeight(chargeWeightG)),
    },
    { label: t('roast.weightLoss'), format: (log) => formatRatio(calculateWeightLossPct(log)) },
    { label: t('weather.temperature'), format: (log) => formatConditions(log.weatherTempC, null) || NO_VALUE },
    { label: t('weather.humidity'), format: (log) => formatConditions(null, log.weatherHumidityPct) || NO_VALUE },
    {
      label: t('roast.rating'),
      format: ({ rating }) => (rating === null ? NO_VALUE : `${rating}\u00a0/\u00a0${MAX_RATING}`),
    },
  ];

  return (
    <RowGroup>
      {rows.map(({ label, format }) => (
        <View key={label} accessible style={styles.row}>
          <TextWithAside
            aside={
              <Row>
                <AppText color="textSecondary" isTabular style={styles.value}>
                  {format(reference)}
                </AppText>
                <AppText variant="bodyStrong" isTabular style={styles.value}>
                  {format(subject)}
                </AppText>
              </Row>
            }
          >
            <AppText variant="control">{label}</AppText>
          </TextWithAside>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  value: { minWidth: 60, textAlign: 'right' },
});
