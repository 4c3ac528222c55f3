import { updatePreferences } from '@application/settings/settings-operations';
import { BUILT_IN_PROFILES } from '@domain/profiles/roast-profile';
import { buildAlogText } from '@test/builders/artisan-profile';
import { buildBean } from '@test/builders/bean';
import { buildProfile } from '@test/builders/profile';
import { buildCompletedRoast, buildCompletedRoasts, buildPlannedRoast } from '@test/builders/roast';
import { getTimeAfterSec } from '@test/builders/time';

import { createExportText, exportBackupText, getAppData, importTexts, launchAppWithData } from './transfer-support';

const REFERENCES = { beanId: 'bean-1', profileId: 'profile-1' };
const STORED_DATA = {
  plans: [buildPlannedRoast({ id: 'log-2' })],
  logs: [buildCompletedRoast({ id: 'stored-log' }), buildCompletedRoast({ id: 'log-1' })],
};

/** Between them, the files add to every collection, update a log, replace a plan, create beans and split a chunk. */
async function createImportTexts() {
  const { app } = await launchAppWithData({
    beans: [buildBean()],
    profiles: [buildProfile()],
    plans: [buildPlannedRoast({ id: 'plan-1', ...REFERENCES })],
    logs: buildCompletedRoasts(1050, { ...REFERENCES, updatedAt: getTimeAfterSec(60) }),
  });
  await updatePreferences(app, { language: 'it' });
  const exportText = await createExportText({
    beans: [buildBean({ id: 'bean-2', name: 'Huila' })],
    logs: Array.from({ length: 6 }, (_, index) =>
      buildCompletedRoast({ id: `exported-${index}`, beanId: 'bean-2', notes: 'n'.repeat(90_000) }),
    ),
  });
  return [await exportBackupText(app), exportText, buildAlogText()];
}

/** Leaves out what differs between two complete imports: generated bean ids and skipped batch numbers. */
function summarizeApp(app) {
  const { beans, profiles, plans, logs } = getAppData(app);
  return {
    beanNames: beans.map(({ name }) => name),
    profiles,
    plans,
    logVersions: logs.map(({ id, updatedAt }) => `${id} ${updatedAt}`).sort(),
    language: app.stores.settings.getState().language,
  };
}

let expectedSummary;
/** For each storage write of the import: the data after a kill before it, and the summary after a second import. */
const interruptions = [];

beforeAll(async () => {
  const texts = await createImportTexts();
  const reference = await launchAppWithData(STORED_DATA);
  const initialWriteCount = reference.store.writeCount;
  await importTexts(reference.app, ...texts);
  expectedSummary = summarizeApp(reference.app);

  for (let writeCount = 0; writeCount < reference.store.writeCount - initialWriteCount; writeCount += 1) {
    const { app, store, relaunchApp } = await launchAppWithData(STORED_DATA);
    store.remainingWriteCount = writeCount;
    await importTexts(app, ...texts);
    store.remainingWriteCount = Infinity;

    const relaunchedApp = await relaunchApp();
    const data = getAppData(relaunchedApp);
    await importTexts(relaunchedApp, ...texts);
    interruptions.push({ data, completedSummary: summarizeApp(await relaunchApp()) });
  }
});

it('leaves no dangling reference', () => {
  for (const { beans, profiles, plans, logs } of interruptions.map(({ data }) => data)) {
    const knownIds = new Set([null, ...[...beans, ...profiles, ...BUILT_IN_PROFILES].map(({ id }) => id)]);
    const references = [...plans, ...logs].flatMap(({ beanId, profileId }) => [beanId, profileId]);

    expect(references.filter((id) => !knownIds.has(id))).toEqual([]);
  }
});

it('loses no stored log', () => {
  for (const { data } of interruptions) {
    expect(data.logs.map(({ id }) => id)).toEqual(expect.arrayContaining(['stored-log', 'log-1']));
  }
});

it('stores no roast twice', () => {
  for (const { data } of interruptions) {
    const ids = [...data.plans, ...data.logs].map(({ id }) => id);

    expect(new Set(ids).size).toBe(ids.length);
  }
});

it('is completed by a second import', () => {
  expect(expectedSummary.logVersions).toHaveLength(1058);
  for (const { completedSummary } of interruptions) expect(completedSummary).toEqual(expectedSummary);
});
