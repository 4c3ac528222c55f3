import { parse } from 'csv-parse/sync';

import { launchApp } from '@application/launch-app';
import { getLogs } from '@application/logs/log-operations';
import { saveRecords } from '@application/records';
import { buildBean } from '@test/builders/bean';
import { buildPlannedRoast, buildCompletedRoast, buildCompletedRoasts } from '@test/builders/roast';
import { buildSnapshot } from '@test/builders/snapshot';
import { createExportText, exportBackupText, ignoreProgress, launchAppWithData } from '@test/transfer/transfer-support';

import { exportBackup, exportLogs } from '../export-operations';

/** 00:30 on 12 January in the tests' time zone. */
const AFTER_LOCAL_MIDNIGHT = '2027-01-11T23:30:00.000Z';

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(AFTER_LOCAL_MIDNIGHT), doNotFake: ['setTimeout'] });
});

afterEach(() => {
  jest.useRealTimers();
});

describe('exportLogs', () => {
  it.each([
    ['csv', 'text/csv'],
    ['json', 'application/json'],
  ])('names a %s file with the local date', async (format, mimeType) => {
    const { app, fileSharer } = await launchAppWithData();

    await exportLogs(app, [buildCompletedRoast()], format, ignoreProgress);

    expect(fileSharer.sharedFiles).toMatchObject([{ name: `roastcast-logs-2027-01-12.${format}`, mimeType }]);
  });

  it.each([
    ['csv', (text) => parse(text, { bom: true, columns: true })],
    ['json', JSON.parse],
  ])('writes each of many logs once to %s, in order', async (format, parseText) => {
    const logs = buildCompletedRoasts(1001);

    const rows = parseText(await createExportText({ logs }, format));

    expect(rows.map(({ id }) => id)).toEqual(logs.map(({ id }) => id));
  });

  it('adds the bean and profile names to each log in JSON', async () => {
    const log = buildCompletedRoast({ beanId: 'bean-1' });

    const text = await createExportText({ beans: [buildBean()], logs: [log] });

    expect(JSON.parse(text)).toEqual([{ ...log, beanName: 'Guji', profileName: 'Medium' }]);
  });

  it('lets other tasks run before it finishes', async () => {
    const { app } = await launchAppWithData();
    const events = [];
    setTimeout(() => events.push('other task'), 0);

    await exportLogs(app, buildCompletedRoasts(1000), 'csv', (fraction) => events.push(fraction));

    expect(events).toEqual([0.5, 'other task', 1]);
  });

  it('fails when there are no logs', async () => {
    const { app } = await launchAppWithData();

    expect(await exportLogs(app, [], 'csv', ignoreProgress)).toEqual({ ok: false, error: 'empty' });
  });

  it('reports a failed write', async () => {
    const { app, fileSharer } = await launchAppWithData({ logs: [buildCompletedRoast()] });
    fileSharer.failure = 'writeFailed';

    expect(await exportLogs(app, getLogs(app), 'csv', ignoreProgress)).toEqual({ ok: false, error: 'writeFailed' });
  });
});

describe('exportBackup', () => {
  it('names the file with the local date', async () => {
    const { app, fileSharer } = await launchAppWithData();

    await exportBackup(app, ignoreProgress);

    expect(fileSharer.sharedFiles).toMatchObject([{ name: 'roastcast-backup-2027-01-12.json' }]);
  });

  it('includes logs that were not loaded yet', async () => {
    const { app } = await launchAppWithData({ logs: [buildCompletedRoast()] });
    const relaunch = await launchApp(app.services);

    expect(JSON.parse(await exportBackupText(relaunch.value)).logs).toEqual([buildCompletedRoast()]);
  });

  it('holds no coordinates', async () => {
    const { app } = await launchAppWithData({ plans: [buildPlannedRoast()], logs: buildCompletedRoasts(1) });
    await saveRecords(app, 'snapshots', [buildSnapshot({ latitude: 45.46, longitude: 9.19 })]);

    expect(await exportBackupText(app)).not.toMatch(/latitude|longitude|45\.46|9\.19/);
  });

  it('stores the time of the backup', async () => {
    const { app, relaunchApp } = await launchAppWithData();

    await exportBackup(app, ignoreProgress);

    expect((await relaunchApp()).stores.settings.getState().lastBackupAt).toBe(AFTER_LOCAL_MIDNIGHT);
  });

  it('stores no time when sharing fails', async () => {
    const { app, fileSharer } = await launchAppWithData();
    fileSharer.failure = 'shareFailed';

    expect(await exportBackup(app, ignoreProgress)).toEqual({ ok: false, error: 'shareFailed' });
    expect(app.stores.settings.getState().lastBackupAt).toBeNull();
  });
});
