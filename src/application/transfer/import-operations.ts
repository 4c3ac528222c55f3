import type { App } from '@application/app';
import { getLogs, loadLogs, saveLogs } from '@application/logs/log-operations';
import { removeRecords, saveRecords } from '@application/records';
import { updateSettings } from '@application/settings/settings-operations';
import { splitIntoBatches, yieldToEventLoop } from '@core/batches';
import { succeed } from '@core/result';
import type { WriteResult } from '@domain/storage/database';
import { selectPreferences } from '@domain/transfer/backup-settings';
import type { IncomingFile } from '@domain/transfer/file-ports';
import type { ImportPreview } from '@domain/transfer/import-preview';
import type { ImportedRecords } from '@domain/transfer/imported-records';
import { mergeRecords, type ImportChanges } from '@domain/transfer/merge-records';

import type { ProgressListener } from './progress';
import { readImportFiles } from './read-import-files';

type WriteStep = () => Promise<WriteResult>;

const WRITE_BATCH_SIZE = 1000;

/** The logs must be loaded. */
function findChanges(app: App, records: ImportedRecords): ImportChanges {
  const { beans, profiles, plans } = app.stores.records.getState();
  const settings = app.stores.settings.getState();
  const activeRoastId = app.stores.timer.getState().roast?.id ?? null;
  const storedData = { settings, beans, profiles, plans, logs: getLogs(app), activeRoastId };
  return mergeRecords(storedData, records, app.services.createId);
}

/** Reads `files` and reports what importing them would change. Writes nothing. */
export async function previewImport(
  app: App,
  files: readonly IncomingFile[],
  onProgress: ProgressListener,
): Promise<ImportPreview> {
  await loadLogs(app);
  const { records, problems } = await readImportFiles(app, files, onProgress);
  const { counts, newerSettings } = findChanges(app, records);
  const hasNewerSettings = newerSettings !== null;
  const hasChanges = hasNewerSettings || Object.values(counts).some(({ added, updated }) => added + updated > 0);
  return { counts, hasNewerSettings, hasChanges, problems, records };
}

/** A record is written before those that refer to it, so an interruption leaves no dangling reference. */
function createWriteSteps(app: App, changes: ImportChanges): WriteStep[] {
  const { lastBatchNumber, newerSettings } = changes;
  const steps: WriteStep[] = [];
  // The numbers are reserved first, so that a roast started during the import cannot take one of them.
  if (lastBatchNumber > app.stores.settings.getState().lastBatchNumber) {
    steps.push(() => updateSettings(app, { lastBatchNumber }));
  }
  steps.push(
    () => saveRecords(app, 'beans', changes.beans),
    () => saveRecords(app, 'profiles', changes.profiles),
    () => saveRecords(app, 'plans', changes.plans),
    // A plan still stored after an interruption could be started, and would then overwrite the log with its id.
    () => removeRecords(app, 'plans', changes.removedPlanIds),
    ...splitIntoBatches(changes.logs, WRITE_BATCH_SIZE).map((batch) => () => saveLogs(app, batch)),
  );
  if (newerSettings) {
    const { preferencesUpdatedAt } = newerSettings;
    steps.push(() => updateSettings(app, { ...selectPreferences(newerSettings), preferencesUpdatedAt }));
  }
  return steps;
}

/**
 * Writes the records of `preview`, and stops at the first failed write. They are merged again, because the stored
 * data may have changed since the preview. Importing the same files again completes an interrupted import.
 */
export async function applyImport(
  app: App,
  preview: ImportPreview,
  onProgress: ProgressListener,
): Promise<WriteResult> {
  await loadLogs(app);
  const steps = createWriteSteps(app, findChanges(app, preview.records));
  for (const [index, runStep] of steps.entries()) {
    const result = await runStep();
    if (!result.ok) return result;
    onProgress((index + 1) / steps.length);
    await yieldToEventLoop();
  }
  return succeed(undefined);
}
