import { isDeepStrictEqual } from 'node:util';

import { exportBackup } from '@application/transfer/export-operations';
import { createSampleData } from '@dev/sample-data/create-sample-data';
import { MAX_IMPORT_FILE_SIZE_BYTES } from '@domain/transfer/import-preview';
import { buildCompletedRoasts } from '@test/builders/roast';
import { NOW } from '@test/builders/time';

import { getAppData, ignoreProgress, importTexts, launchAppWithData } from './transfer-support';

/** Takes `data` through store, reload, backup, restore to an empty app and another reload. */
async function restoreThroughBackup(data) {
  const source = await launchAppWithData(data);
  await exportBackup(await source.relaunchApp(), ignoreProgress);
  const files = source.fileSharer.sharedFiles;

  const target = await launchAppWithData();
  await importTexts(target.app, ...files.map(({ text }) => text));
  return { files, logs: getAppData(await target.relaunchApp()).logs };
}

/** `toEqual` is too slow for this many logs, and its diff would be unreadable. */
function findChangedLog(logs, expectedLogs) {
  const logsById = new Map(logs.map((log) => [log.id, log]));
  return expectedLogs.find((log) => !isDeepStrictEqual(logsById.get(log.id), log));
}

it('restores 50,000 logs unchanged', async () => {
  const data = createSampleData(50_000, NOW);

  const { logs } = await restoreThroughBackup(data);

  expect(logs.length).toBe(50_000);
  expect(findChangedLog(logs, data.logs)).toBeUndefined();
});

it('restores 1,000 logs with 2,000-character notes unchanged', async () => {
  const expectedLogs = buildCompletedRoasts(1000, { notes: '焙"\n🔥'.repeat(400) });

  const { logs } = await restoreThroughBackup({ logs: expectedLogs });

  expect(logs.length).toBe(1000);
  expect(findChangedLog(logs, expectedLogs)).toBeUndefined();
});

it('splits a backup that exceeds the import limit into files that restore', async () => {
  const logCount = 1100;
  const notes = 'n'.repeat(Math.ceil(MAX_IMPORT_FILE_SIZE_BYTES / logCount));

  const { files, logs } = await restoreThroughBackup({ logs: buildCompletedRoasts(logCount, { notes }) });

  expect(files.map(({ name }) => name.slice(name.indexOf('part')))).toEqual(['part-1-of-2.json', 'part-2-of-2.json']);
  expect(logs.length).toBe(logCount);
});
