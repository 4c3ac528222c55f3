import { getLogs } from '@application/logs/log-operations';
import { getRecords } from '@application/records';
import { detachBean, detachProfile } from '@domain/roast/detach-references';
import { buildBean } from '@test/builders/bean';
import { buildProfile } from '@test/builders/profile';
import { buildCompletedRoast, buildCompletedRoasts } from '@test/builders/roast';
import { getTimeAfterSec } from '@test/builders/time';
import {
  createBackupText,
  createExportText,
  getAppData,
  importTexts,
  launchAppWithData,
} from '@test/transfer/transfer-support';

const DATA = {
  beans: [buildBean({ name: 'Guji Natural', density: 'high' })],
  profiles: [buildProfile({ name: 'Slow espresso' })],
  plans: [],
  logs: buildCompletedRoasts(2, { beanId: 'bean-1', profileId: 'profile-1' }),
};

/** Imports the JSON export of `exportedData` into an app that stores `storedData`. */
async function importExport(storedData, exportedData = DATA) {
  const { app } = await launchAppWithData(storedData);
  await importTexts(app, await createExportText(exportedData));
  return app;
}

it('matches a bean by id before its name', async () => {
  const beans = [buildBean({ name: 'Renamed' }), buildBean({ id: 'other', name: 'Guji Natural' })];

  expect(getLogs(await importExport({ beans }))[0].beanId).toBe('bean-1');
});

it('matches a bean by name, ignoring case and spacing', async () => {
  const app = await importExport({ beans: [buildBean({ id: 'other', name: 'guji  NATURAL' })] });

  expect(getLogs(app)[0].beanId).toBe('other');
});

it('matches a profile by name, ignoring case and spacing', async () => {
  const app = await importExport({ profiles: [buildProfile({ id: 'other', name: 'SlowEspresso' })] });

  expect(getLogs(app)[0]).toMatchObject({ profileId: 'other', deletedProfileName: null });
});

it('creates an unknown bean once, with its id', async () => {
  expect(getRecords(await importExport({}), 'beans')).toMatchObject([{ id: 'bean-1', name: 'Guji Natural' }]);
});

it('keeps the name of an unknown profile', async () => {
  expect(getLogs(await importExport({}))[0]).toMatchObject({ profileId: null, deletedProfileName: 'Slow espresso' });
});

it('keeps a built-in profile and the generic bean', async () => {
  const logs = [buildCompletedRoast()];

  expect(getAppData(await importExport({}, { logs }))).toMatchObject({ beans: [], logs });
});

it('leaves a log detached from a deleted bean and profile whose names are in use', async () => {
  const logs = [detachProfile(detachBean(buildCompletedRoast(), 'Guji'), 'Filter')];

  const app = await importExport({ beans: [buildBean()], profiles: [buildProfile()] }, { logs });

  expect(getLogs(app)).toEqual(logs);
});

it('does not recreate a bean that was deleted after the export', async () => {
  const logs = DATA.logs.map((log) => ({ ...detachBean(log, 'Guji Natural'), updatedAt: getTimeAfterSec(60) }));

  expect(getRecords(await importExport({ logs }), 'beans')).toEqual([]);
});

it('has no changes on a second import', async () => {
  const app = await importExport({});

  expect((await importTexts(app, await createExportText(DATA))).hasChanges).toBe(false);
});

it('lets a later restore complete the beans and profiles', async () => {
  const app = await importExport({});

  await importTexts(app, await createBackupText(DATA));

  expect(getAppData(app)).toEqual(DATA);
});
