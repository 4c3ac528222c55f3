import { createDatabaseOpener } from '@infrastructure/storage/open-database';

/** Returns the records of the collection `name` that a launch would find in `store`. */
export async function readStoredRecords(store, name) {
  const { value: database } = await createDatabaseOpener(store)(() => undefined);
  return (await database.load(name)).records;
}
