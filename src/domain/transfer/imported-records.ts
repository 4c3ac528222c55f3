import type { Bean } from '@domain/beans/bean';
import type { RoastProfile } from '@domain/profiles/roast-profile';
import type { CompletedRoast, PlannedRoast } from '@domain/roast/roast-log';

import type { BackupSettings } from './backup-settings';

/** A valid log whose references are not resolved yet. A backup gives no names, since it holds the records. */
export interface ImportedLog {
  log: CompletedRoast;
  beanName: string | null;
  profileName: string | null;
}

export interface ImportedArtisanLog {
  log: CompletedRoast;
  beanName: string | null;
  moisturePct: number | null;
}

/** The valid records of all selected files. An id can occur more than once. */
export interface ImportedRecords {
  settings: BackupSettings[];
  beans: Bean[];
  profiles: RoastProfile[];
  plans: PlannedRoast[];
  logs: ImportedLog[];
  artisanLogs: ImportedArtisanLog[];
}

export function createImportedRecords(): ImportedRecords {
  return { settings: [], beans: [], profiles: [], plans: [], logs: [], artisanLogs: [] };
}
