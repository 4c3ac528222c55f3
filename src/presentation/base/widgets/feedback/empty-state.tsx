import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing } from '@presentation/base/theme/metrics';
import { useTheme } from '@presentation/base/theme/theme-context';
import { Column } from '@presentation/base/widgets/layout/stack';
import { AppText } from '@presentation/base/widgets/text/app-text';
import { IconDisc, type IconName } from '@presentation/base/widgets/text/icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The way forward. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" style={styles.state}>
      <IconDisc name={icon} size={88} />
      <Column gap="sm" style={styles.content}>
        <AppText role="heading" variant="header" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </Column>
      {children && (
        <Column gap="sm" style={[styles.content, styles.actions]}>
          {children}
        </Column>
      )}
    </Column>
  );
}

export function LoadingState({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Column gap="lg" style={styles.state}>
      <ActivityIndicator aria-label={label} size="large" color={colors.primary} />
      <AppText color="textSecondary" isCentered>
        {label}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.md },
  content: { width: '100%', maxWidth: 340 },
  actions: { marginTop: spacing.sm },
});
