import { getLogs } from '@application/logs/log-operations';
import { buildAlogText } from '@test/builders/artisan-profile';
import { buildBean } from '@test/builders/bean';
import { buildCompletedRoasts } from '@test/builders/roast';
import {
  buildFile,
  createBackupText,
  createExportText,
  ignoreProgress,
  importTexts,
  launchAppWithData,
  previewTexts,
} from '@test/transfer/transfer-support';

import { applyImport, previewImport } from '../import-operations';

it('names a refused file and its cause', async () => {
  const { app } = await launchAppWithData();
  const file = buildFile(await createExportText({ logs: buildCompletedRoasts(2) }, 'csv'), 'logs.csv');

  expect(await previewImport(app, [file], ignoreProgress)).toMatchObject({
    hasChanges: false,
    problems: [{ fileName: 'logs.csv', cause: 'csv', recordNumber: null, field: null }],
  });
});

it('imports the other files of the selection', async () => {
  const { app } = await launchAppWithData();

  await importTexts(app, '', buildAlogText(), '{"logs": [');

  expect(getLogs(app)).toHaveLength(1);
});

it('refuses a file over 100 MB without reading it', async () => {
  const { app } = await launchAppWithData();
  const file = { name: 'video.mp4', sizeBytes: 100_000_001, readText: jest.fn() };

  const { problems } = await previewImport(app, [file], ignoreProgress);

  expect(problems).toMatchObject([{ cause: 'tooLarge' }]);
  expect(file.readText).not.toHaveBeenCalled();
});

it('reports a file that cannot be read', async () => {
  const { app } = await launchAppWithData();
  const file = { name: 'backup.json', sizeBytes: 1, readText: () => Promise.reject(new Error('ENOENT')) };

  expect((await previewImport(app, [file], ignoreProgress)).problems).toMatchObject([{ cause: 'unreadable' }]);
});

it('reports the position and field of an invalid log, and imports the rest', async () => {
  const { app } = await launchAppWithData();
  const logs = buildCompletedRoasts(1500);
  logs[1200].rating = 6;

  const { problems } = await importTexts(app, JSON.stringify(logs));

  expect(problems).toEqual([{ fileName: 'import.json', cause: 'invalidRecord', recordNumber: 1201, field: 'rating' }]);
  expect(getLogs(app)).toHaveLength(1499);
});

it('names the list of an invalid record in a backup', async () => {
  const { app } = await launchAppWithData();
  const text = await createBackupText({ beans: [buildBean(), buildBean({ id: 'bean-2', name: '' })] });

  expect((await previewTexts(app, text)).problems).toMatchObject([{ recordNumber: 2, field: 'beans.name' }]);
});

it('reports invalid settings, and imports the records', async () => {
  const { app } = await launchAppWithData();
  const text = (await createBackupText({ beans: [buildBean()] })).replace('"unit":"C"', '"unit":"K"');

  expect(await previewTexts(app, text)).toMatchObject({
    problems: [{ field: 'settings.unit' }],
    counts: { beans: { added: 1 } },
  });
});

it('stops at the first failed write', async () => {
  const { app, store } = await launchAppWithData();
  const preview = await previewTexts(app, buildAlogText());
  store.capacityBytes = 0;

  expect(await applyImport(app, preview, ignoreProgress)).toEqual({ ok: false, error: 'writeFailed' });
  expect(getLogs(app)).toEqual([]);
});
