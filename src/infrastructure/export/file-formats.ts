import type { FileFormats } from '@domain/transfer/file-formats';
import { parseImportFile } from '@infrastructure/import/parse-import-file';

import { createCsvWriter } from './csv-writer';
import { createBackupWriter, createJsonWriter } from './json-writers';

export const fileFormats: FileFormats = {
  createCsvWriter,
  createJsonWriter,
  createBackupWriter,
  parseFile: parseImportFile,
};
