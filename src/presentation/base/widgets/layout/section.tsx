import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@presentation/base/theme/metrics';
import { useTheme } from '@presentation/base/theme/theme-context';
import { AppText } from '@presentation/base/widgets/text/app-text';

import { Column, Row } from './stack';

export function SectionLabel({ title }: { title: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="md" style={styles.label}>
      <AppText role="heading" variant="label" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      <View style={[styles.rule, { backgroundColor: colors.border }]} />
    </Row>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="md">
      <SectionLabel title={title} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.sm },
  title: { flexShrink: 1 },
  rule: { flex: 1, height: 1 },
});
