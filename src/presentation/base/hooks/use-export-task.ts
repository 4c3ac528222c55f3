import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportFailure } from '@application/transfer/export-operations';
import type { ProgressListener } from '@application/transfer/progress';
import type { Result } from '@core/result';
import { showErrorToast } from '@presentation/base/widgets/feedback/toast';

interface ExportTask {
  /** From 0 to 1 while an export runs, otherwise null. Hide its trigger meanwhile: Android allows one share at a time. */
  progress: number | null;
  runExport: (exportFile: (onProgress: ProgressListener) => Promise<Result<void, ExportFailure>>) => Promise<void>;
}

/** Tracks the progress of an export and shows its failure. */
export function useExportTask(): ExportTask {
  const { t } = useTranslation();
  const [progress, setProgress] = useState<number | null>(null);

  return {
    progress,
    runExport: async (exportFile) => {
      setProgress(0);
      const result = await exportFile(setProgress);
      setProgress(null);
      if (!result.ok) showErrorToast(t(`export.failure.${result.error}`));
    },
  };
}
