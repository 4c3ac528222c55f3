import { deleteBean } from '@application/catalog/catalog-operations';
import { getLogs, saveLog } from '@application/logs/log-operations';
import { getRecords } from '@application/records';
import { startTimer, stopTimer } from '@application/timer/timer-operations';
import { createBlankLog } from '@domain/roast/roast-log';
import { buildAlogText, buildArtisanProfile } from '@test/builders/artisan-profile';
import { buildBean } from '@test/builders/bean';
import { buildCompletedRoast, buildPlannedRoast } from '@test/builders/roast';
import {
  createBackupText,
  exportBackupText,
  ignoreProgress,
  importTexts,
  launchAppWithData,
  previewTexts,
} from '@test/transfer/transfer-support';

import { applyImport } from '../import-operations';

const ROASTED_AT = '2024-03-05T10:00:00.000Z';

function buildRoastText(overrides = {}) {
  return buildAlogText({ roastUUID: 'abc', roastepoch: Date.parse(ROASTED_AT) / 1000, ...overrides });
}

it('stores a finished log without a plan', async () => {
  const { app } = await launchAppWithData({ beans: [buildBean({ name: 'Kenya Nyeri', density: 'high' })] });

  await importTexts(app, buildRoastText());

  expect(getLogs(app)).toStrictEqual([
    {
      ...createBlankLog('artisan-abc', 'artisan', ROASTED_AT),
      state: 'finished',
      startedAt: ROASTED_AT,
      batchNumber: 1,
      beanId: 'bean-1',
      weatherSource: 'manual',
      weatherTempC: 18.5,
      weatherHumidityPct: 62,
      difficultyIndex: 23,
      dryEndSec: 280,
      firstCrackSec: 480,
      totalSec: 600,
      actualDryingSec: 280,
      actualMaillardSec: 200,
      actualDevelopmentSec: 120,
      chargeWeightG: 250,
      endWeightG: 212.5,
    },
  ]);
});

it('has no weather source or difficulty without ambient values', async () => {
  const { app } = await launchAppWithData();

  await importTexts(app, buildRoastText({ ambientTemp: 0, ambient_humidity: 0 }));

  expect(getLogs(app)).toMatchObject([{ weatherSource: null, difficultyIndex: null }]);
});

it('leaves a weight that the log form would refuse unset', async () => {
  const { app } = await launchAppWithData();

  await importTexts(app, buildRoastText({ weight: [600, 500, 'Kg'] }));

  expect(getLogs(app)).toMatchObject([{ chargeWeightG: null, endWeightG: null }]);
});

it('creates one bean for names that differ in case and spacing', async () => {
  const { app } = await launchAppWithData();

  await importTexts(app, buildRoastText(), buildRoastText({ roastUUID: 'def', beans: 'KENYA   nyeri' }));

  expect(getRecords(app, 'beans')).toMatchObject([{ name: 'Kenya Nyeri', moisturePct: 10.5 }]);
});

it('uses the generic bean when the profile names none', async () => {
  const { app } = await launchAppWithData();

  await importTexts(app, buildRoastText({ beans: '' }));

  expect(getLogs(app)).toMatchObject([{ beanId: null }]);
});

it('counts the .alog file and the JSON export of one roast once', async () => {
  const { app } = await launchAppWithData();

  const preview = await previewTexts(app, buildAlogText(), JSON.stringify(buildArtisanProfile()));

  expect(preview.counts.logs).toEqual({ added: 1, updated: 0, skipped: 0 });
});

it.each(['abc', undefined])('skips a second import of a roast with roastUUID %s', async (roastUUID) => {
  const { app } = await launchAppWithData();
  await importTexts(app, buildRoastText({ roastUUID }));

  const preview = await previewTexts(app, buildRoastText({ roastUUID }));

  expect(preview.counts.logs).toEqual({ added: 0, updated: 0, skipped: 1 });
});

it('tells apart roasts without roastUUID by their times', async () => {
  const { app } = await launchAppWithData();
  const longerRoastText = buildRoastText({ roastUUID: undefined, timeindex: [10, 150, 250, 0, 0, 0, 320, 0] });

  await importTexts(app, buildRoastText({ roastUUID: undefined }), longerRoastText);

  expect(getLogs(app)).toHaveLength(2);
});

it('keeps an edit when the roast is imported again', async () => {
  const { app } = await launchAppWithData();
  await importTexts(app, buildRoastText());
  await saveLog(app, { ...getLogs(app)[0], rating: 5 });

  await importTexts(app, buildRoastText());

  expect(getLogs(app)).toMatchObject([{ rating: 5 }]);
});

it('lets a backup restore an edit that was made before the import', async () => {
  const { app } = await launchAppWithData();
  const editedLog = buildCompletedRoast({ id: 'artisan-abc', rating: 5, updatedAt: '2024-04-01T00:00:00.000Z' });
  await importTexts(app, buildRoastText());

  await importTexts(app, await createBackupText({ logs: [editedLog] }));

  expect(getLogs(app)).toEqual([editedLog]);
});

it('numbers the roasts in date order after the last batch', async () => {
  const { app } = await launchAppWithData({ logs: [buildCompletedRoast({ batchNumber: 7 })] });

  await importTexts(app, buildRoastText(), buildRoastText({ roastUUID: 'older', roastepoch: 1_500_000_000 }));

  expect(getLogs(app).slice(1)).toMatchObject([
    { id: 'artisan-abc', batchNumber: 9 },
    { id: 'artisan-older', batchNumber: 8 },
  ]);
});

it('does not reuse the number of a roast that finished after the preview', async () => {
  const { app } = await launchAppWithData();
  const preview = await previewTexts(app, buildRoastText());
  await startTimer(app, buildPlannedRoast());
  await stopTimer(app, 'finished');

  await applyImport(app, preview, ignoreProgress);

  expect(getLogs(app).map(({ batchNumber }) => batchNumber)).toEqual([1, 2]);
});

it('keeps the longest accepted notes valid in a backup after their bean is deleted', async () => {
  const { app } = await launchAppWithData();
  await importTexts(app, buildRoastText({ roastingnotes: 'n'.repeat(99_000) }));
  await deleteBean(app, getRecords(app, 'beans')[0]);

  const preview = await previewTexts(app, await exportBackupText(app));

  expect(preview).toMatchObject({ problems: [], counts: { logs: { skipped: 1 } } });
});

it('reports longer notes instead of cutting them', async () => {
  const { app } = await launchAppWithData();

  const preview = await previewTexts(app, buildRoastText({ roastingnotes: 'n'.repeat(99_001) }));

  expect(preview).toMatchObject({ hasChanges: false, problems: [{ cause: 'invalidRecord', field: 'notes' }] });
});
