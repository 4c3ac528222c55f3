import { getLogs } from '@application/logs/log-operations';
import { getRecords } from '@application/records';
import { updatePreferences, updateSettings } from '@application/settings/settings-operations';
import { startTimer, stopTimer } from '@application/timer/timer-operations';
import { buildBean } from '@test/builders/bean';
import { buildProfile } from '@test/builders/profile';
import { buildCompletedRoast, buildCompletedRoasts, buildPlannedRoast } from '@test/builders/roast';
import { getTimeAfterSec, NOW } from '@test/builders/time';
import {
  createBackupText,
  exportBackupText,
  getAppData,
  ignoreProgress,
  importTexts,
  launchAppWithData,
  previewTexts,
} from '@test/transfer/transfer-support';

import { applyImport } from '../import-operations';

const LATER = getTimeAfterSec(60);
const REFERENCES = { beanId: 'bean-1', profileId: 'profile-1' };
const DATA = {
  beans: [buildBean()],
  profiles: [buildProfile()],
  plans: [buildPlannedRoast({ id: 'plan-1', ...REFERENCES })],
  logs: buildCompletedRoasts(2, REFERENCES),
};

async function createSettingsBackupText(settings) {
  const { app } = await launchAppWithData();
  await updateSettings(app, settings);
  return exportBackupText(app);
}

describe('the preview', () => {
  it('counts added, updated and skipped logs', async () => {
    const [first, second, third] = buildCompletedRoasts(3);
    const { app } = await launchAppWithData({ logs: [first, second] });
    const text = await createBackupText({ logs: [first, { ...second, updatedAt: LATER }, third] });

    expect((await previewTexts(app, text)).counts.logs).toEqual({ added: 1, updated: 1, skipped: 1 });
  });

  it('writes nothing', async () => {
    const { app, store } = await launchAppWithData();

    await previewTexts(app, await createBackupText(DATA));

    expect(store.writeCount).toBe(0);
  });

  it('counts a record that is in two files once', async () => {
    const { app } = await launchAppWithData();
    const text = await createBackupText(DATA);

    expect((await previewTexts(app, text, text)).counts).toEqual((await previewTexts(app, text)).counts);
  });

  it('has no changes for a backup of the stored data', async () => {
    const { app } = await launchAppWithData(DATA);

    expect((await previewTexts(app, await exportBackupText(app))).hasChanges).toBe(false);
  });
});

describe('merging', () => {
  it('restores every record to an empty app', async () => {
    const { app, relaunchApp } = await launchAppWithData();

    await importTexts(app, await createBackupText(DATA));

    expect(getAppData(await relaunchApp())).toEqual(DATA);
  });

  it('writes nothing on a second import', async () => {
    const { app, store } = await launchAppWithData();
    const text = await createBackupText(DATA);
    await importTexts(app, text);
    const { writeCount } = store;

    await importTexts(app, text);

    expect(store.writeCount).toBe(writeCount);
  });

  it('deletes nothing that the backup lacks', async () => {
    const { app } = await launchAppWithData(DATA);

    await importTexts(app, await createBackupText({}));

    expect(getAppData(app)).toEqual(DATA);
  });

  describe.each([
    ['beans', buildBean(), { name: 'Edited' }],
    ['profiles', buildProfile(), { name: 'Edited' }],
    ['plans', buildPlannedRoast(), { notes: 'Edited' }],
    ['logs', buildCompletedRoast(), { notes: 'Edited' }],
  ])('%s', (name, original, changes) => {
    const edited = { ...original, ...changes, updatedAt: LATER };

    it('applies a newer edit', async () => {
      const { app } = await launchAppWithData({ [name]: [original] });

      await importTexts(app, await createBackupText({ [name]: [edited] }));

      expect(getAppData(app)[name]).toEqual([edited]);
    });

    it('keeps a newer stored edit', async () => {
      const { app } = await launchAppWithData({ [name]: [edited] });

      await importTexts(app, await createBackupText({ [name]: [original] }));

      expect(getAppData(app)[name]).toEqual([edited]);
    });

    it('takes the newest version in the selection', async () => {
      const { app } = await launchAppWithData();
      const originalText = await createBackupText({ [name]: [original] });

      await importTexts(app, originalText, await createBackupText({ [name]: [edited] }), originalText);

      expect(getAppData(app)[name]).toEqual([edited]);
    });
  });

  it('clears references to records that exist nowhere', async () => {
    const { app } = await launchAppWithData();

    await importTexts(app, await createBackupText({ plans: DATA.plans, logs: DATA.logs }));

    const roasts = [...getRecords(app, 'plans'), ...getLogs(app)];
    expect(roasts).toMatchObject(Array(3).fill({ beanId: null, profileId: null }));
  });

  it('restores cleared references from a complete backup', async () => {
    const { app } = await launchAppWithData();
    await importTexts(app, await createBackupText({ plans: DATA.plans, logs: DATA.logs }));

    await importTexts(app, await createBackupText(DATA));

    expect(getAppData(app)).toEqual(DATA);
  });
});

describe('a roast in two states', () => {
  it('skips a plan that is already a log', async () => {
    const { app } = await launchAppWithData({ logs: [buildCompletedRoast()] });

    await importTexts(app, await createBackupText({ plans: [buildPlannedRoast({ updatedAt: LATER })] }));

    expect(getRecords(app, 'plans')).toEqual([]);
  });

  it('skips a plan that is a log in another selected file', async () => {
    const { app } = await launchAppWithData();
    const planText = await createBackupText({ plans: [buildPlannedRoast()] });

    await importTexts(app, planText, await createBackupText({ logs: [buildCompletedRoast()] }));

    expect(getRecords(app, 'plans')).toEqual([]);
  });

  it('replaces a saved plan with its log', async () => {
    const { app, relaunchApp } = await launchAppWithData({ plans: [buildPlannedRoast()] });

    await importTexts(app, await createBackupText({ logs: [buildCompletedRoast()] }));

    expect(getAppData(await relaunchApp())).toMatchObject({ plans: [], logs: [buildCompletedRoast()] });
  });

  it.each([
    ['plans', buildPlannedRoast()],
    ['logs', buildCompletedRoast()],
  ])('skips the active roast among the %s', async (name, roast) => {
    const { app } = await launchAppWithData();
    await startTimer(app, buildPlannedRoast());

    await importTexts(app, await createBackupText({ [name]: [roast] }));

    expect(getAppData(app)[name]).toEqual([]);
  });

  it('skips a plan that was roasted after the preview', async () => {
    const { app } = await launchAppWithData();
    const preview = await previewTexts(app, await createBackupText({ plans: [buildPlannedRoast()] }));
    await startTimer(app, buildPlannedRoast());
    await stopTimer(app, 'finished');

    await applyImport(app, preview, ignoreProgress);

    expect(getAppData(app)).toMatchObject({ plans: [], logs: [{ id: 'roast-1' }] });
  });
});

describe('settings', () => {
  it('restores newer preferences', async () => {
    const { app } = await launchAppWithData();
    const settings = { unit: 'F', language: 'it', loggingEnabled: false, preferencesUpdatedAt: NOW };

    const preview = await importTexts(app, await createSettingsBackupText(settings));

    expect(preview).toMatchObject({ hasNewerSettings: true, hasChanges: true });
    expect(app.stores.settings.getState()).toMatchObject(settings);
  });

  it('keeps newer stored preferences', async () => {
    const { app } = await launchAppWithData();
    const text = await createSettingsBackupText({ language: 'it', preferencesUpdatedAt: '2020-01-01T00:00:00.000Z' });
    await updatePreferences(app, { language: 'es' });

    await importTexts(app, text);

    expect(app.stores.settings.getState().language).toBe('es');
  });

  it.each([
    [7, 3],
    [3, 7],
  ])('keeps the higher of the batch counters %i and %i', async (storedNumber, importedNumber) => {
    const { app } = await launchAppWithData();
    await updateSettings(app, { lastBatchNumber: storedNumber });

    await importTexts(app, await createSettingsBackupText({ lastBatchNumber: importedNumber }));

    expect(app.stores.settings.getState().lastBatchNumber).toBe(7);
  });
});
