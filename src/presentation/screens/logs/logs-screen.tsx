import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { filterLogs, NO_FILTER, type LogFilter } from '@domain/logs/filter-logs';
import type { CompletedRoast } from '@domain/roast/roast-log';
import { useAppStore } from '@presentation/base/hooks/app-context';
import { useLogNames } from '@presentation/base/hooks/use-catalog';
import { spacing } from '@presentation/base/theme/metrics';
import { Button } from '@presentation/base/widgets/buttons/button';
import { IconButton } from '@presentation/base/widgets/buttons/icon-button';
import { EmptyState, LoadingState } from '@presentation/base/widgets/feedback/empty-state';
import { showErrorToast } from '@presentation/base/widgets/feedback/toast';
import { Screen } from '@presentation/base/widgets/layout/screen';
import type { ScreenProps } from '@presentation/navigation/routes';

import { LogFilterBar } from './components/log-filter-bar';
import { LogList } from './components/log-list';
import { NoLogsState } from './components/no-logs-state';
import { ExportSheet } from './sheets/export-sheet';

/** With larger text, the header has room for the icon only. */
const MAX_FONT_SCALE_WITH_EXPORT_LABEL = 1.15;

export function LogsScreen({ navigation, route }: ScreenProps<'Logs'>): ReactElement {
  const { beanId = null, comparedLogId } = route.params;
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const names = useLogNames();
  const allLogs = useAppStore('logs', (state) => state.logs);
  const isLoaded = useAppStore('logs', (state) => state.isLoaded);
  const [filter, setFilter] = useState<LogFilter>({ ...NO_FILTER, beanId });
  const [isExportOpen, setIsExportOpen] = useState(false);

  // Typing stays responsive while a long list is filtered.
  const appliedFilter = useDeferredValue(filter);
  const logs = comparedLogId === undefined ? allLogs : allLogs.filter(({ id }) => id !== comparedLogId);
  const matchingLogs = filterLogs(logs, appliedFilter, names);

  function openLog({ id }: CompletedRoast): void {
    if (comparedLogId === undefined) navigation.navigate('LogDetail', { logId: id });
    else navigation.replace('CompareLogs', { logId: comparedLogId, otherLogId: id });
  }

  function openExport(): void {
    if (logs.length > 0) setIsExportOpen(true);
    else showErrorToast(t('export.failure.empty'));
  }

  const actions = comparedLogId === undefined && isLoaded && (
    <>
      <IconButton
        icon="add"
        label={t('logs.addByHand')}
        onPress={() => navigation.navigate('LogForm', { mode: 'add' })}
      />
      {fontScale > MAX_FONT_SCALE_WITH_EXPORT_LABEL ? (
        <IconButton icon="share-outline" label={t('export.open')} onPress={openExport} />
      ) : (
        <Button isSmall variant="plain" icon="share-outline" label={t('export.open')} onPress={openExport} />
      )}
    </>
  );

  return (
    <Screen
      hasOwnScroll={logs.length > 0}
      title={comparedLogId === undefined ? t('logs.title') : t('compare.pick')}
      actions={actions}
    >
      {!isLoaded && <LoadingState label={t('logs.loading')} />}
      {isLoaded && logs.length === 0 && <NoLogsState />}
      {logs.length > 0 && <LogFilterBar filter={filter} onChange={setFilter} />}
      {matchingLogs.length > 0 && <LogList logs={matchingLogs} filter={appliedFilter} names={names} onOpen={openLog} />}
      {logs.length > 0 && matchingLogs.length === 0 && (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.noMatch}>
          <EmptyState icon="search-outline" title={t('logs.noMatch.title')} message={t('logs.noMatch.message')}>
            <Button variant="tonal" label={t('logs.noMatch.clear')} onPress={() => setFilter(NO_FILTER)} />
          </EmptyState>
        </ScrollView>
      )}
      {isExportOpen && (
        <ExportSheet allLogs={logs} matchingLogs={matchingLogs} onClose={() => setIsExportOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  noMatch: { padding: spacing.lg },
});
