import { DateTime } from 'luxon';

import type { App } from '@application/app';
import { getLogs, loadLogs } from '@application/logs/log-operations';
import { updateSettings } from '@application/settings/settings-operations';
import { fail, succeed, type Result } from '@core/result';
import type { CompletedRoast } from '@domain/roast/roast-log';
import { selectBackupSettings } from '@domain/transfer/backup-settings';
import type { ShareFailure } from '@domain/transfer/file-ports';
import { MAX_IMPORT_FILE_SIZE_BYTES } from '@domain/transfer/import-preview';
import { splitBackup } from '@domain/transfer/split-backup';

import { mapBatches, type ProgressListener } from './progress';

export type ExportFormat = 'csv' | 'json';
export type ExportFailure = 'empty' | ShareFailure;

const EXPORT_BATCH_SIZE = 500;

function formatLocalDate(app: App): string {
  return DateTime.fromISO(app.services.clock.getNow()).toISODate() ?? '';
}

/** Shares `logs` as one file, in the order given. */
export async function exportLogs(
  app: App,
  logs: readonly CompletedRoast[],
  format: ExportFormat,
  onProgress: ProgressListener,
): Promise<Result<void, ExportFailure>> {
  if (logs.length === 0) return fail('empty');

  const { fileFormats, fileSharer } = app.services;
  const catalog = app.stores.records.getState();
  const writer = format === 'csv' ? fileFormats.createCsvWriter(catalog) : fileFormats.createJsonWriter(catalog);
  const batches = await mapBatches(logs, EXPORT_BATCH_SIZE, writer.formatBatch, onProgress);
  return fileSharer.shareFile({
    name: `roastcast-logs-${formatLocalDate(app)}.${format}`,
    mimeType: format === 'csv' ? 'text/csv' : 'application/json',
    text: writer.joinBatches(batches),
  });
}

/** Shares a backup. One that would exceed the import limit is shared as several files, each complete in itself. */
export async function exportBackup(app: App, onProgress: ProgressListener): Promise<Result<void, ShareFailure>> {
  await loadLogs(app);
  const { clock, fileFormats, fileSharer } = app.services;
  const createdAt = clock.getNow();
  const { beans, profiles, plans } = app.stores.records.getState();
  const settings = selectBackupSettings(app.stores.settings.getState());
  const writer = fileFormats.createBackupWriter({ createdAt, settings, beans, profiles, plans });

  // Oldest first, so that a restore stores the logs in the order in which they were roasted.
  const batches = await mapBatches([...getLogs(app)].reverse(), EXPORT_BATCH_SIZE, writer.formatBatch, onProgress);
  const parts = splitBackup(writer, batches, MAX_IMPORT_FILE_SIZE_BYTES);
  for (const [index, part] of parts.entries()) {
    const suffix = parts.length === 1 ? '' : `-part-${index + 1}-of-${parts.length}`;
    const result = await fileSharer.shareFile({
      name: `roastcast-backup-${formatLocalDate(app)}${suffix}.json`,
      mimeType: 'application/json',
      text: writer.joinBatches(part),
    });
    if (!result.ok) return result;
  }

  await updateSettings(app, { lastBackupAt: createdAt });
  return succeed(undefined);
}
