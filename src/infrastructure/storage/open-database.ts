import { fail, succeed } from '@core/result';
import type { CollectionName, Database, LoadedCollection, OpenDatabase, RecordTypes } from '@domain/storage/database';

import { ChunkedCollection } from './chunked-collection';
import type { KeyValueStore } from './key-value-store';
import { createWriteQueue, type WriteQueue } from './write-queue';

function createDatabase(store: KeyValueStore, storedKeys: readonly string[], queue: WriteQueue): Database {
  const createCollection = (name: CollectionName): ChunkedCollection =>
    new ChunkedCollection(name, storedKeys, store, queue);
  // A collection precedes those that it refers to, so an interrupted erase leaves no dangling reference.
  const collections: Record<CollectionName, ChunkedCollection> = {
    settings: createCollection('settings'),
    activeRoasts: createCollection('activeRoasts'),
    plans: createCollection('plans'),
    logs: createCollection('logs'),
    snapshots: createCollection('snapshots'),
    beans: createCollection('beans'),
    profiles: createCollection('profiles'),
    tips: createCollection('tips'),
  };

  return {
    load: <Name extends CollectionName>(name: Name) =>
      collections[name].load() as Promise<LoadedCollection<RecordTypes[Name]>>,
    hasRecord: (name, id) => collections[name].hasRecord(id),
    save: (name, records) => collections[name].save(records),
    remove: (name, ids) => collections[name].remove(ids),
    eraseAll: async () => {
      queue.discardPending();
      const results = await Promise.all(Object.values(collections).map((collection) => collection.erase()));
      return results.at(-1) ?? succeed(undefined);
    },
    retryWrites: () => queue.enqueue([]),
  };
}

export function createDatabaseOpener(store: KeyValueStore): OpenDatabase {
  return async (onWriteResult) => {
    try {
      return succeed(createDatabase(store, await store.getAllKeys(), createWriteQueue(onWriteResult)));
    } catch {
      return fail('unavailable');
    }
  };
}
