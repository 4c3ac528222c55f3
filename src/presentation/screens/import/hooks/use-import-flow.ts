import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { applyImport, previewImport } from '@application/transfer/import-operations';
import type { ImportPreview } from '@domain/transfer/import-preview';
import { useApp } from '@presentation/base/hooks/app-context';
import { showErrorToast } from '@presentation/base/widgets/feedback/toast';

export type ImportStep =
  | { name: 'start' }
  | { name: 'reading' | 'writing'; progress: number }
  | { name: 'preview' | 'done' | 'interrupted'; preview: ImportPreview };

interface ImportFlow {
  step: ImportStep;
  chooseFiles: () => Promise<void>;
  confirmImport: (preview: ImportPreview) => Promise<void>;
}

export function useImportFlow(): ImportFlow {
  const { t } = useTranslation();
  const app = useApp();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });
  const isBusyRef = useRef(false);

  /** Ignores a second tap: the system allows one picker at a time, and two imports at once would duplicate beans. */
  async function runExclusively(task: () => Promise<void>): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    await task();
    isBusyRef.current = false;
  }

  async function chooseFiles(): Promise<void> {
    const files = await app.services.filePicker.pickFiles();
    if (!files.ok) showErrorToast(t('import.pickerFailed'));
    if (!files.ok || files.value.length === 0) return;

    setStep({ name: 'reading', progress: 0 });
    const preview = await previewImport(app, files.value, (progress) => setStep({ name: 'reading', progress }));
    setStep({ name: 'preview', preview });
  }

  async function confirmImport(preview: ImportPreview): Promise<void> {
    setStep({ name: 'writing', progress: 0 });
    const result = await applyImport(app, preview, (progress) => setStep({ name: 'writing', progress }));
    setStep({ name: result.ok ? 'done' : 'interrupted', preview });
  }

  return {
    step,
    chooseFiles: () => runExclusively(chooseFiles),
    confirmImport: (preview) => runExclusively(() => confirmImport(preview)),
  };
}
