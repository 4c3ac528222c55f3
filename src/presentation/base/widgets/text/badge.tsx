import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@presentation/base/theme/metrics';
import { useTheme } from '@presentation/base/theme/theme-context';

import { AppText } from './app-text';

export type Tone = 'primary' | 'warning' | 'danger';

export function Badge({ label, tone = 'primary' }: { label: string; tone?: Tone }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Container`] }]}>
      <AppText variant="captionStrong" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, borderRadius: radii.card, paddingHorizontal: spacing.sm + 2, paddingVertical: 2 },
});
