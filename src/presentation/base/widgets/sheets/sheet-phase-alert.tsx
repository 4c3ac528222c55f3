import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '@presentation/base/hooks/app-context';
import { spacing } from '@presentation/base/theme/metrics';
import { Notice } from '@presentation/base/widgets/feedback/notice';

/** Shows a phase alert that fires while a sheet is open, because the sheet covers the toast and the Timer. */
export function SheetPhaseAlert(): ReactElement | null {
  const { t } = useTranslation();
  const alert = useAppStore('timer', (timer) => timer.lastAlert);
  const [alertBeforeOpening] = useState(alert);
  if (!alert || alert === alertBeforeOpening) return null;

  return (
    <View style={styles.container}>
      <Notice tone="warning" icon="timer-outline" message={t(`alert.${alert.kind}.${alert.phase}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
