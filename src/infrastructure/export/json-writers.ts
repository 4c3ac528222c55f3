import type { BackupHeader, Catalog, LogWriter } from '@domain/transfer/file-formats';

import { BACKUP_FORMAT, BACKUP_FORMAT_VERSION } from './backup-format';
import { createExportNames } from './export-names';

const RECORD_SEPARATOR = ',\n';

/** One record a line keeps a large file usable in a text editor. */
function formatRecords(records: readonly object[]): string {
  return records.map((record) => JSON.stringify(record)).join(RECORD_SEPARATOR);
}

function formatArray(batches: readonly string[]): string {
  return `[\n${batches.join(RECORD_SEPARATOR)}\n]`;
}

export function createJsonWriter(catalog: Catalog): LogWriter {
  const { getBeanName, getProfileName } = createExportNames(catalog);
  return {
    formatBatch: (logs) =>
      formatRecords(logs.map((log) => ({ ...log, beanName: getBeanName(log), profileName: getProfileName(log) }))),
    joinBatches: (batches) => `${formatArray(batches)}\n`,
  };
}

export function createBackupWriter(header: BackupHeader): LogWriter {
  const headerMembers = Object.entries({ format: BACKUP_FORMAT, formatVersion: BACKUP_FORMAT_VERSION, ...header })
    .map(([key, value]) => `"${key}": ${JSON.stringify(value)}`)
    .join(RECORD_SEPARATOR);
  return {
    formatBatch: formatRecords,
    joinBatches: (batches) => `{\n${headerMembers},\n"logs": ${formatArray(batches)}\n}\n`,
  };
}
