import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@presentation/base/widgets/feedback/empty-state';
import { Notice } from '@presentation/base/widgets/feedback/notice';
import { ProgressBar } from '@presentation/base/widgets/feedback/progress-bar';
import { Column } from '@presentation/base/widgets/layout/stack';
import { ListRow } from '@presentation/base/widgets/lists/list-row';
import { RowGroup } from '@presentation/base/widgets/lists/row-group';

import type { ImportStep } from '../hooks/use-import-flow';
import { ImportCounts } from './import-counts';
import { ImportProblems } from './import-problems';

export function ImportStepContent({ step }: { step: ImportStep }): ReactElement {
  const { t } = useTranslation();

  switch (step.name) {
    case 'start':
      return (
        <>
          <Column>
            <EmptyState icon="download-outline" title={t('import.start.title')} message={t('import.start.message')} />
          </Column>
          <RowGroup>
            <ListRow
              icon="archive-outline"
              title={t('import.kinds.backup.title')}
              subtitle={t('import.kinds.backup.help')}
            />
            <ListRow
              icon="analytics-outline"
              title={t('import.kinds.artisan.title')}
              subtitle={t('import.kinds.artisan.help')}
            />
          </RowGroup>
        </>
      );
    case 'reading':
    case 'writing':
      return (
        <EmptyState
          icon="download-outline"
          title={t(`import.${step.name}.title`)}
          message={t(`import.${step.name}.message`)}
        >
          <ProgressBar label={t('import.progress')} fraction={step.progress} />
        </EmptyState>
      );
    case 'preview':
      return (
        <>
          <Notice
            icon="information-circle-outline"
            message={step.preview.hasChanges ? t('import.review') : t('import.nothingNew')}
          />
          <ImportCounts preview={step.preview} />
          <ImportProblems problems={step.preview.problems} />
        </>
      );
    case 'interrupted':
      return (
        <EmptyState
          icon="alert-circle-outline"
          title={t('import.interrupted.title')}
          message={t('import.interrupted.message')}
        />
      );
    case 'done':
      return (
        <>
          <Column>
            <EmptyState icon="checkmark" title={t('import.done.title')} message={t('import.done.message')} />
          </Column>
          <ImportCounts preview={step.preview} />
          <ImportProblems problems={step.preview.problems} />
        </>
      );
  }
}
