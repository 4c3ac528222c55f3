import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { radii } from '@presentation/base/theme/metrics';
import { useTheme } from '@presentation/base/theme/theme-context';
import { Column, Row } from '@presentation/base/widgets/layout/stack';
import { AppText } from '@presentation/base/widgets/text/app-text';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const { colors } = useTheme();
  const { formatPercent } = useFormatter();
  const progressPct = Math.round(fraction * 100);
  return (
    <Column
      accessible
      gap="sm"
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progressPct}
    >
      <Row isSpread>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText color="textSecondary" isTabular>
          {formatPercent(progressPct)}
        </AppText>
      </Row>
      <View style={[styles.bar, { backgroundColor: colors.border }]}>
        <View style={[styles.bar, { width: `${progressPct}%`, backgroundColor: colors.primary }]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.pill },
});
