import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@presentation/base/theme/metrics';
import { AppText, Caption } from '@presentation/base/widgets/text/app-text';

import { Card } from './card';

/** A longer value would wrap in a tile of half a small screen. */
const MAX_LARGE_VALUE_LENGTH = 8;

export function StatTile({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <Card style={styles.tile}>
      <View accessible aria-label={`${label}: ${value}`} role="group">
        <AppText
          variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'header' : 'statistic'}
          isTabular
          style={styles.value}
        >
          {value}
        </AppText>
        <Caption>{label}</Caption>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingVertical: spacing.md, paddingRight: spacing.sm },
  value: { lineHeight: 30 },
});
