import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { deleteAllData } from '@application/settings/delete-all-data';
import { exportBackup } from '@application/transfer/export-operations';
import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { useApp, useAppStore } from '@presentation/base/hooks/app-context';
import { useExportTask } from '@presentation/base/hooks/use-export-task';
import { spacing } from '@presentation/base/theme/metrics';
import { ProgressBar } from '@presentation/base/widgets/feedback/progress-bar';
import { showErrorToast, showToast } from '@presentation/base/widgets/feedback/toast';
import { Section } from '@presentation/base/widgets/layout/section';
import { ListRow } from '@presentation/base/widgets/lists/list-row';
import { RowGroup } from '@presentation/base/widgets/lists/row-group';
import { SwitchRow } from '@presentation/base/widgets/lists/switch-row';
import { ConfirmSheet } from '@presentation/base/widgets/sheets/confirm-sheet';
import { useAppNavigation } from '@presentation/navigation/routes';

import { usePreference } from '../hooks/use-preference';

function BackupRow(): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const { formatDate } = useFormatter();
  const lastBackupAt = useAppStore('settings', (settings) => settings.lastBackupAt);
  const { progress, runExport } = useExportTask();

  if (progress !== null) {
    return (
      <View style={styles.progress}>
        <ProgressBar label={t('export.preparing')} fraction={progress} />
      </View>
    );
  }
  return (
    <ListRow
      icon="share-outline"
      title={t('settings.backup.title')}
      subtitle={
        lastBackupAt === null
          ? t('settings.backup.never')
          : t('settings.backup.last', { date: formatDate(lastBackupAt) })
      }
      onPress={() => void runExport((onProgress) => exportBackup(app, onProgress))}
    />
  );
}

function DeleteAllRow(): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteAndGoHome(): Promise<void> {
    navigation.popToTop();
    const result = await deleteAllData(app);
    if (result.ok) showToast({ message: t('settings.deleteAll.done') });
    else showErrorToast(t('settings.deleteAll.failed'));
  }

  return (
    <>
      <ListRow
        isDestructive
        icon="trash-outline"
        title={t('settings.deleteAll.label')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('settings.deleteAll.title')}
          message={t('settings.deleteAll.message')}
          confirmLabel={t('settings.deleteAll.confirm')}
          onConfirm={() => void deleteAndGoHome()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isLogging, setIsLogging] = usePreference('loggingEnabled');
  return (
    <Section title={t('settings.data')}>
      <RowGroup>
        <SwitchRow
          icon="journal-outline"
          title={t('settings.logging.title')}
          subtitle={t('settings.logging.help')}
          isOn={isLogging}
          onChange={setIsLogging}
        />
        <BackupRow />
        <ListRow
          icon="download-outline"
          title={t('import.title')}
          subtitle={t('settings.importHelp')}
          onPress={() => navigation.navigate('Import')}
        />
        <DeleteAllRow />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: spacing.md },
});
