import type { App } from '@application/app';
import { yieldToEventLoop } from '@core/batches';
import { fail, type Result } from '@core/result';
import { convertArtisanRoast } from '@domain/transfer/artisan-roast';
import { readBackupSettings } from '@domain/transfer/backup-settings';
import type { ParsedFile } from '@domain/transfer/file-formats';
import type { IncomingFile } from '@domain/transfer/file-ports';
import { MAX_IMPORT_FILE_SIZE_BYTES, type FileCause, type ImportPreview } from '@domain/transfer/import-preview';
import { createImportedRecords } from '@domain/transfer/imported-records';
import { readBeanRecord, readProfileRecord } from '@domain/transfer/read-catalog-records';
import { readLogRecord, readPlanRecord } from '@domain/transfer/read-roast-records';

import { mapBatches, scaleProgress, type ProgressListener } from './progress';

type FileContents = Pick<ImportPreview, 'records' | 'problems'>;

const VALIDATION_BATCH_SIZE = 1000;

async function parseFile(app: App, file: IncomingFile): Promise<Result<ParsedFile, FileCause>> {
  if (file.sizeBytes > MAX_IMPORT_FILE_SIZE_BYTES) return fail('tooLarge');
  const text = await file.readText().catch(() => null);
  return text === null ? fail('unreadable') : app.services.fileFormats.parseFile(text);
}

/** Adds the valid records of `file` to `records`, and a problem for each invalid one to `problems`. */
async function collectRecords(
  app: App,
  fileName: string,
  file: ParsedFile,
  { records, problems }: FileContents,
  onProgress: ProgressListener,
): Promise<void> {
  function addResults<Item>(target: Item[], listName: string, results: Result<Item, string>[], startIndex = 0): void {
    results.forEach((result, index) => {
      if (result.ok) {
        target.push(result.value);
      } else {
        const field = file.kind === 'backup' ? `${listName}.${result.error}` : result.error;
        problems.push({ fileName, cause: 'invalidRecord', recordNumber: startIndex + index + 1, field });
      }
    });
  }

  if (file.kind === 'artisan') {
    addResults(records.artisanLogs, 'logs', [convertArtisanRoast(file.roast, app.services.clock.getNow())]);
    return;
  }
  if (file.kind === 'backup') {
    addResults(records.settings, 'settings', [readBackupSettings(file.settings)]);
    addResults(records.beans, 'beans', file.beans.map(readBeanRecord));
    addResults(records.profiles, 'profiles', file.profiles.map(readProfileRecord));
    addResults(records.plans, 'plans', file.plans.map(readPlanRecord));
  }
  await mapBatches(
    file.logs,
    VALIDATION_BATCH_SIZE,
    (batch, startIndex) => addResults(records.logs, 'logs', batch.map(readLogRecord), startIndex),
    onProgress,
  );
}

/** Reads `files` one at a time, so that only one text is in memory. A refused file does not affect the others. */
export async function readImportFiles(
  app: App,
  files: readonly IncomingFile[],
  onProgress: ProgressListener,
): Promise<FileContents> {
  const contents: FileContents = { records: createImportedRecords(), problems: [] };
  for (const [index, file] of files.entries()) {
    const onFileProgress = scaleProgress(onProgress, index / files.length, (index + 1) / files.length);
    onFileProgress(0);
    await yieldToEventLoop();

    const parsedFile = await parseFile(app, file);
    if (parsedFile.ok) await collectRecords(app, file.name, parsedFile.value, contents, onFileProgress);
    else contents.problems.push({ fileName: file.name, cause: parsedFile.error, recordNumber: null, field: null });
  }
  onProgress(1);
  return contents;
}
