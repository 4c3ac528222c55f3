import type { Bean } from '@domain/beans/bean';
import type { RoastProfile } from '@domain/profiles/roast-profile';
import { findHighestBatchNumber, type CompletedRoast, type PlannedRoast, type RoastLog } from '@domain/roast/roast-log';
import type { IsoDateTime } from '@domain/time/iso-date-time';

import type { BackupSettings } from './backup-settings';
import type { Catalog } from './file-formats';
import type { ImportPreview, MergeCounts } from './import-preview';
import type { ImportedArtisanLog, ImportedRecords } from './imported-records';
import { ReferenceResolver } from './reference-resolver';

export interface StoredData extends Catalog {
  settings: BackupSettings;
  plans: readonly PlannedRoast[];
  logs: readonly CompletedRoast[];
  activeRoastId: string | null;
}

/** The records to write. None refers to a record that is neither here nor stored. */
export interface ImportChanges {
  counts: ImportPreview['counts'];
  beans: Bean[];
  profiles: RoastProfile[];
  plans: PlannedRoast[];
  /** The saved plans that an imported log replaces. */
  removedPlanIds: string[];
  logs: CompletedRoast[];
  lastBatchNumber: number;
  newerSettings: BackupSettings | null;
}

interface Versioned {
  id: string;
  updatedAt: IsoDateTime;
}

interface Selection<Item> {
  items: Item[];
  counts: MergeCounts;
}

function indexById<Item extends Versioned>(records: readonly Item[]): Map<string, Item> {
  const recordsById = new Map<string, Item>();
  for (const record of records) recordsById.set(record.id, record);
  return recordsById;
}

/** Returns the newest of the `items` that share an id, and the first of those that are equally new. */
function deduplicateItems<Item>(items: readonly Item[], getRecord: (item: Item) => Versioned): Map<string, Item> {
  const itemsById = new Map<string, Item>();
  for (const item of items) {
    const { id, updatedAt } = getRecord(item);
    const duplicate = itemsById.get(id);
    if (duplicate === undefined || updatedAt > getRecord(duplicate).updatedAt) itemsById.set(id, item);
  }
  return itemsById;
}

function selectChanges<Item>(
  itemsById: ReadonlyMap<string, Item>,
  getOutcome: (item: Item) => keyof MergeCounts,
): Selection<Item> {
  const selection: Selection<Item> = { items: [], counts: { added: 0, updated: 0, skipped: 0 } };
  for (const item of itemsById.values()) {
    const outcome = getOutcome(item);
    selection.counts[outcome] += 1;
    if (outcome !== 'skipped') selection.items.push(item);
  }
  return selection;
}

function compareVersions(stored: Versioned | undefined, imported: Versioned): keyof MergeCounts {
  if (stored === undefined) return 'added';
  return imported.updatedAt > stored.updatedAt ? 'updated' : 'skipped';
}

/** An edit or a deletion changes `updatedAt`, so an equally new roast can lack a reference only through an import. */
function compareRoasts(
  stored: RoastLog | undefined,
  imported: RoastLog,
  resolver: ReferenceResolver,
): keyof MergeCounts {
  const isRepair = stored?.updatedAt === imported.updatedAt && resolver.canRestoreReference(stored, imported);
  return isRepair ? 'updated' : compareVersions(stored, imported);
}

function mergeCatalogRecords<Item extends Versioned>(
  stored: readonly Item[],
  imported: readonly Item[],
): Selection<Item> & { mergedItems: Item[] } {
  const storedById = indexById(stored);
  const selection = selectChanges(
    deduplicateItems(imported, (record) => record),
    (record) => compareVersions(storedById.get(record.id), record),
  );
  return { ...selection, mergedItems: [...indexById([...stored, ...selection.items]).values()] };
}

function findNewerSettings(stored: BackupSettings, imported: readonly BackupSettings[]): BackupSettings | null {
  const newestSettings = imported.reduce(
    (newest, settings) => (settings.preferencesUpdatedAt > newest.preferencesUpdatedAt ? settings : newest),
    stored,
  );
  return newestSettings === stored ? null : newestSettings;
}

function findLastBatchNumber(settings: readonly BackupSettings[], logs: readonly CompletedRoast[]): number {
  return Math.max(findHighestBatchNumber(logs), ...settings.map(({ lastBatchNumber }) => lastBatchNumber));
}

function numberArtisanLogs(
  items: readonly ImportedArtisanLog[],
  lastBatchNumber: number,
  resolver: ReferenceResolver,
): CompletedRoast[] {
  return [...items]
    .sort((first, second) => Date.parse(first.log.startedAt) - Date.parse(second.log.startedAt))
    .map((item, index) => ({ ...resolver.resolveArtisanLog(item), batchNumber: lastBatchNumber + index + 1 }));
}

/** Merges by id. A stored record is replaced only by a newer edit, and never by an Artisan roast. */
export function mergeRecords(stored: StoredData, imported: ImportedRecords, createId: () => string): ImportChanges {
  const beans = mergeCatalogRecords(stored.beans, imported.beans);
  const profiles = mergeCatalogRecords(stored.profiles, imported.profiles);
  const resolver = new ReferenceResolver({ beans: beans.mergedItems, profiles: profiles.mergedItems }, createId);

  const storedLogs = indexById(stored.logs);
  const importedLogs = deduplicateItems(imported.logs, ({ log }) => log);
  // A stored log with the id of the active roast would end that roast at the next launch.
  const logs = selectChanges(importedLogs, ({ log }) =>
    log.id === stored.activeRoastId ? 'skipped' : compareRoasts(storedLogs.get(log.id), log, resolver),
  );
  const artisanLogs = selectChanges(
    deduplicateItems(
      imported.artisanLogs.filter(({ log }) => !importedLogs.has(log.id)),
      ({ log }) => log,
    ),
    ({ log }) => (storedLogs.has(log.id) ? 'skipped' : 'added'),
  );

  const storedPlans = indexById(stored.plans);
  const wasStarted = (id: string): boolean => id === stored.activeRoastId || storedLogs.has(id) || importedLogs.has(id);
  const plans = selectChanges(
    deduplicateItems(imported.plans, (plan) => plan),
    (plan) => (wasStarted(plan.id) ? 'skipped' : compareRoasts(storedPlans.get(plan.id), plan, resolver)),
  );

  const changedPlans = plans.items.map((plan) => resolver.resolveRoast(plan, null, null));
  const changedLogs = logs.items.map(({ log, beanName, profileName }) =>
    resolver.resolveRoast(log, beanName, profileName),
  );
  const lastBatchNumber = findLastBatchNumber([stored.settings, ...imported.settings], changedLogs);
  const numberedLogs = numberArtisanLogs(artisanLogs.items, lastBatchNumber, resolver);

  return {
    counts: {
      logs: {
        added: logs.counts.added + artisanLogs.counts.added,
        updated: logs.counts.updated,
        skipped: logs.counts.skipped + artisanLogs.counts.skipped,
      },
      plans: plans.counts,
      beans: { ...beans.counts, added: beans.counts.added + resolver.createdBeans.length },
      profiles: profiles.counts,
    },
    beans: [...beans.items, ...resolver.createdBeans],
    profiles: profiles.items,
    plans: changedPlans,
    removedPlanIds: stored.plans.map(({ id }) => id).filter((id) => importedLogs.has(id)),
    logs: changedLogs.concat(numberedLogs),
    lastBatchNumber: lastBatchNumber + numberedLogs.length,
    newerSettings: findNewerSettings(stored.settings, imported.settings),
  };
}
