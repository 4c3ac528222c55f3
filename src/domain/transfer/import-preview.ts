import type { ImportedRecords } from './imported-records';

export const MAX_IMPORT_FILE_SIZE_MB = 100;
export const MAX_IMPORT_FILE_SIZE_BYTES = MAX_IMPORT_FILE_SIZE_MB * 1_000_000;

/** The causes for which a whole file is refused. `truncated` also covers other damage to the syntax. */
export type FileCause =
  | 'empty'
  | 'tooLarge'
  | 'unreadable'
  | 'binary'
  | 'truncated'
  | 'tooDeep'
  | 'csv'
  | 'unrelated'
  | 'newerVersion'
  | 'noDrop'
  | 'noDate';

type ImportCause = FileCause | 'invalidRecord';

export interface ImportProblem {
  fileName: string;
  cause: ImportCause;
  /** The 1-based position of an invalid record in its list; null for any other cause. */
  recordNumber: number | null;
  /** The invalid field, which in a backup includes its list (`beans.name`); null for any other cause. */
  field: string | null;
}

/** `skipped` counts valid records that are stored already. An invalid record is an `ImportProblem` instead. */
export interface MergeCounts {
  added: number;
  updated: number;
  skipped: number;
}

export interface ImportPreview {
  counts: Record<'logs' | 'plans' | 'beans' | 'profiles', MergeCounts>;
  hasNewerSettings: boolean;
  hasChanges: boolean;
  problems: ImportProblem[];
  records: ImportedRecords;
}
