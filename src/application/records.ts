import type { CollectionName, RecordTypes, WriteResult } from '@domain/storage/database';

import type { App, SmallCollectionName } from './app';

/** Returns the readable records of a collection, and reports an unreadable part to the storage store. */
export async function loadRecords<Name extends CollectionName>(app: App, name: Name): Promise<RecordTypes[Name][]> {
  const { records, hasUnreadableData } = await app.database.load(name);
  if (hasUnreadableData) {
    app.stores.storage.setState(({ unreadableCollections }) => ({
      unreadableCollections: [...unreadableCollections, name],
    }));
  }
  return records;
}

export function getRecords<Name extends SmallCollectionName>(app: App, name: Name): readonly RecordTypes[Name][] {
  return app.stores.records.getState()[name];
}

export function findRecord<Name extends SmallCollectionName>(
  app: App,
  name: Name,
  id: string | null,
): RecordTypes[Name] | null {
  return getRecords(app, name).find((record) => record.id === id) ?? null;
}

/** Adds or replaces `records` by id. */
export function saveRecords<Name extends SmallCollectionName>(
  app: App,
  name: Name,
  records: readonly RecordTypes[Name][],
): Promise<WriteResult> {
  const recordsById = new Map([...getRecords(app, name), ...records].map((record) => [record.id, record]));
  app.stores.records.setState({ [name]: [...recordsById.values()] });
  return app.database.save(name, records);
}

export function removeRecords(app: App, name: SmallCollectionName, ids: readonly string[]): Promise<WriteResult> {
  app.stores.records.setState({ [name]: getRecords(app, name).filter(({ id }) => !ids.includes(id)) });
  return app.database.remove(name, ids);
}
