import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@presentation/base/theme/metrics';
import { useTheme } from '@presentation/base/theme/theme-context';
import { Button } from '@presentation/base/widgets/buttons/button';
import { EmptyState } from '@presentation/base/widgets/feedback/empty-state';

export function FailureScreen({ cause, onRetry }: { cause: 'storage' | 'crash'; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={styles.content}>
      <EmptyState
        icon="alert-circle-outline"
        title={t(`failure.${cause}.title`)}
        message={t(`failure.${cause}.message`)}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.xl },
});
