import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useApp, useAppStore } from '@presentation/base/hooks/app-context';
import { contentColumn, spacing } from '@presentation/base/theme/metrics';

import { Notice } from './notice';

export function WriteFailureNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { database } = useApp();
  const hasFailedWrite = useAppStore('storage', (storage) => storage.hasFailedWrite);
  if (!hasFailedWrite) return null;

  return (
    <View style={styles.container}>
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        message={t('storage.writeFailed')}
        action={{ label: t('common.retry'), onPress: () => void database.retryWrites() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...contentColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
