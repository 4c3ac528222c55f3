import { createInMemoryKeyValueStore } from '@dev/fakes/in-memory-key-value-store';
import { createDefaultSettings } from '@domain/settings/settings';
import { createDatabaseOpener } from '@infrastructure/storage/open-database';

import { createTestServices, launchTestApp } from './create-test-services';

/** Returns a store that holds `records`: an array for each collection name, and overrides for `settings`. */
export async function createSeededStore({ settings, ...collections } = {}) {
  const store = createInMemoryKeyValueStore();
  const { value: database } = await createDatabaseOpener(store)(() => undefined);
  if (settings) await database.save('settings', [{ ...createDefaultSettings('C'), ...settings }]);
  for (const [name, records] of Object.entries(collections)) await database.save(name, records);
  return store;
}

/** Launches an app on storage that holds `records`. Returns it with everything that `createTestServices` returns. */
export async function createTestApp(records = {}, options = {}) {
  const context = createTestServices({ ...options, store: await createSeededStore(records) });
  return { ...context, app: await launchTestApp(context.services) };
}
