import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { exportLogs, type ExportFormat } from '@application/transfer/export-operations';
import type { CompletedRoast } from '@domain/roast/roast-log';
import { useApp } from '@presentation/base/hooks/app-context';
import { useExportTask } from '@presentation/base/hooks/use-export-task';
import { ProgressBar } from '@presentation/base/widgets/feedback/progress-bar';
import { SegmentedControl } from '@presentation/base/widgets/inputs/segmented-control';
import { ListRow } from '@presentation/base/widgets/lists/list-row';
import { DividedRows } from '@presentation/base/widgets/lists/row-group';
import { Sheet } from '@presentation/base/widgets/sheets/sheet';
import { AppText } from '@presentation/base/widgets/text/app-text';

interface ExportSheetProps {
  allLogs: readonly CompletedRoast[];
  matchingLogs: readonly CompletedRoast[];
  onClose: () => void;
}

export function ExportSheet({ allLogs, matchingLogs, onClose }: ExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const { progress, runExport } = useExportTask();
  const hasSubset = matchingLogs.length > 0 && matchingLogs.length < allLogs.length;
  const [scope, setScope] = useState<'matching' | 'all'>(hasSubset ? 'matching' : 'all');
  const logs = scope === 'matching' ? matchingLogs : allLogs;

  // The sheet stays open under the share sheet, because iOS cannot present one while the other is closing.
  async function exportAndClose(format: ExportFormat): Promise<void> {
    await runExport((onProgress) => exportLogs(app, logs, format, onProgress));
    onClose();
  }

  return (
    <Sheet title={t('export.title')} onClose={progress === null ? onClose : () => undefined}>
      {hasSubset && progress === null && (
        <SegmentedControl
          label={t('export.scope.label')}
          choices={[
            { value: 'matching', label: t('export.scope.matching', { total: matchingLogs.length }) },
            { value: 'all', label: t('export.scope.all', { total: allLogs.length }) },
          ]}
          value={scope}
          onSelect={setScope}
        />
      )}
      {progress === null && <AppText color="textSecondary">{t('export.summary', { count: logs.length })}</AppText>}
      {progress === null ? (
        <DividedRows>
          <ListRow
            icon="grid-outline"
            title="CSV"
            subtitle={t('export.csv')}
            onPress={() => void exportAndClose('csv')}
          />
          <ListRow
            icon="code-slash-outline"
            title="JSON"
            subtitle={t('export.json')}
            onPress={() => void exportAndClose('json')}
          />
        </DividedRows>
      ) : (
        <ProgressBar label={t('export.preparing')} fraction={progress} />
      )}
    </Sheet>
  );
}
