import type { Result } from '@core/result';
import type { Bean } from '@domain/beans/bean';
import type { RoastProfile } from '@domain/profiles/roast-profile';
import type { CompletedRoast, PlannedRoast } from '@domain/roast/roast-log';
import type { IsoDateTime } from '@domain/time/iso-date-time';

import type { ArtisanRoast } from './artisan-roast';
import type { BackupSettings } from './backup-settings';
import type { FileCause } from './import-preview';

/** The records that logs refer to. `profiles` holds the custom profiles only. */
export interface Catalog {
  beans: readonly Bean[];
  profiles: readonly RoastProfile[];
}

/** Everything in a backup except its logs. */
export interface BackupHeader extends Catalog {
  createdAt: IsoDateTime;
  settings: BackupSettings;
  plans: readonly PlannedRoast[];
}

/** Writes a file in two steps, so that the caller can yield to the event loop between batches. */
export interface LogWriter {
  /** `logs` is not empty. */
  formatBatch: (logs: readonly CompletedRoast[]) => string;
  /** Returns the text of a complete file that holds `batches`. */
  joinBatches: (batches: readonly string[]) => string;
}

interface ParsedBackup extends Record<'beans' | 'profiles' | 'plans' | 'logs', readonly unknown[]> {
  kind: 'backup';
  settings: unknown;
}

/** The content of a recognized file. Its `unknown` values are not validated yet. */
export type ParsedFile =
  ParsedBackup | { kind: 'logExport'; logs: readonly unknown[] } | { kind: 'artisan'; roast: ArtisanRoast };

export interface FileFormats {
  createCsvWriter: (catalog: Catalog) => LogWriter;
  createJsonWriter: (catalog: Catalog) => LogWriter;
  createBackupWriter: (header: BackupHeader) => LogWriter;
  /** Recognizes a file by its content. Never throws. */
  parseFile: (text: string) => Result<ParsedFile, FileCause>;
}
