import { deleteLog, getLogs, saveLog } from '@application/logs/log-operations';
import { getRecords } from '@application/records';
import { deleteAllData } from '@application/settings/delete-all-data';
import { updatePreferences } from '@application/settings/settings-operations';
import { buildBean } from '@test/builders/bean';
import { buildCompletedRoast, buildCompletedRoasts } from '@test/builders/roast';
import { createSeededStore } from '@test/support/create-test-app';
import { createTestServices, launchTestApp } from '@test/support/create-test-services';

const LOGS = buildCompletedRoasts(150);
const LAST_LOG_KEY = 'roastcast/logs/2';
const SETTINGS_KEY = 'roastcast/settings/1';

async function launchWithTruncatedChunk(key) {
  const store = await createSeededStore({ settings: { language: 'it' }, beans: [buildBean()], logs: LOGS });
  const truncatedText = store.entries.get(key).slice(0, -20);
  await store.setItem(key, truncatedText);
  const { services } = createTestServices({ store });
  return { app: await launchTestApp(services), services, store, truncatedText };
}

it('reports the collection that has unreadable data', async () => {
  const { app } = await launchWithTruncatedChunk(LAST_LOG_KEY);

  expect(app.stores.storage.getState().unreadableCollections).toEqual(['logs']);
});

it('loads the rest of the data', async () => {
  const { app } = await launchWithTruncatedChunk(LAST_LOG_KEY);

  expect(getLogs(app)).toEqual(LOGS.slice(0, 100));
  expect(getRecords(app, 'beans')).toEqual([buildBean()]);
});

it('stores new changes and preserves the unreadable bytes', async () => {
  const { app, services, store, truncatedText } = await launchWithTruncatedChunk(LAST_LOG_KEY);

  await saveLog(app, buildCompletedRoast({ id: 'new' }));
  await deleteLog(app, LOGS[0].id);

  expect(getLogs(await launchTestApp(services)).slice(0, 2)).toMatchObject([{ id: 'new' }, { id: LOGS[1].id }]);
  expect(store.entries.get(LAST_LOG_KEY)).toBe(truncatedText);
});

it('stores new settings beside unreadable ones', async () => {
  const { app, services, store, truncatedText } = await launchWithTruncatedChunk(SETTINGS_KEY);

  await updatePreferences(app, { language: 'es' });

  expect((await launchTestApp(services)).stores.settings.getState().language).toBe('es');
  expect(store.entries.get(SETTINGS_KEY)).toBe(truncatedText);
});

it('erases the unreadable bytes with Delete all data', async () => {
  const { app, store } = await launchWithTruncatedChunk(LAST_LOG_KEY);

  await deleteAllData(app);

  expect(store.entries.size).toBe(0);
  expect(app.stores.storage.getState().unreadableCollections).toEqual([]);
});

it('recovers the logs of a chunk whose read failed only once', async () => {
  const { services, store } = createTestServices({ store: await createSeededStore({ logs: LOGS }) });
  store.unreadableKeys.add(LAST_LOG_KEY);
  await saveLog(await launchTestApp(services), buildCompletedRoast({ id: 'new' }));

  store.unreadableKeys.clear();

  expect(getLogs(await launchTestApp(services))).toMatchObject([{ id: 'new' }, ...LOGS]);
});

it('keeps the preferences if the settings read failed only once and the user changed none', async () => {
  const seededStore = await createSeededStore({
    settings: { language: 'it', preferencesUpdatedAt: '2020-01-01T00:00:00.000Z' },
    logs: LOGS,
  });
  const { services, store } = createTestServices({ store: seededStore });
  store.unreadableKeys.add(SETTINGS_KEY);
  await (await launchTestApp(services)).database.retryWrites();

  store.unreadableKeys.clear();

  expect((await launchTestApp(services)).stores.settings.getState().language).toBe('it');
});
