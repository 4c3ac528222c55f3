import type { CollectionName } from '@domain/storage/database';

const FORMAT_VERSION = 1;

export interface StoredRecord {
  id: string;
  updatedAt?: string;
  preferencesUpdatedAt?: string;
}

/**
 * Returns a key that sorts the copies of one record from oldest to newest. The user's last choice ranks first, so that
 * default settings written while the stored ones were unreadable do not replace them.
 */
export function getVersionKey({ preferencesUpdatedAt = '', updatedAt = '' }: StoredRecord): string {
  return preferencesUpdatedAt + updatedAt;
}

export function getKeyPrefix(name: CollectionName): string {
  return `roastcast/${name}/`;
}

export function serializeChunk(records: readonly StoredRecord[]): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, records });
}

/** A full schema check would cost 60 times the parse, so only fields that every reader relies on are checked. */
const REQUIRED_STRING_FIELDS: Record<CollectionName, readonly string[]> = {
  settings: ['id', 'unit', 'language', 'theme'],
  activeRoasts: ['id', 'startedAt', 'currentPhase', 'notes'],
  plans: ['id', 'createdAt', 'notes'],
  logs: ['id', 'startedAt', 'notes'],
  snapshots: ['id', 'fetchedAt', 'source'],
  beans: ['id', 'name', 'density', 'process'],
  profiles: ['id', 'name'],
  tips: ['id'],
};

/** Throws if `text` is not a chunk of the collection `name` in the current format. */
export function parseChunk(text: string, name: CollectionName): StoredRecord[] {
  const { formatVersion, records } = JSON.parse(text) as { formatVersion: unknown; records: unknown };
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`Unsupported storage formatVersion: expected ${FORMAT_VERSION}, received ${String(formatVersion)}`);
  }
  if (!Array.isArray(records)) throw new Error(`Invalid ${name} chunk: records is not an array`);

  for (const field of REQUIRED_STRING_FIELDS[name]) {
    if (!records.every((record: Record<string, unknown>) => typeof record[field] === 'string')) {
      throw new Error(`Invalid ${name} chunk: a record has no string field "${field}"`);
    }
  }
  return records as StoredRecord[];
}
