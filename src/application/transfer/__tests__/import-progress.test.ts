import { buildAlogText } from '@test/builders/artisan-profile';
import { buildCompletedRoasts } from '@test/builders/roast';
import { buildFile, launchAppWithData, previewTexts } from '@test/transfer/transfer-support';

import { applyImport, previewImport } from '../import-operations';

const LOG_EXPORT_TEXT = JSON.stringify(buildCompletedRoasts(2000));

it('reports progress within and across files during the preview', async () => {
  const { app } = await launchAppWithData();
  const fractions = new Set();

  await previewImport(app, [buildFile(LOG_EXPORT_TEXT), buildFile(buildAlogText())], (value) => fractions.add(value));

  expect([...fractions]).toEqual([0, 0.25, 0.5, 1]);
});

it('reports rising progress up to 1 while writing', async () => {
  const { app } = await launchAppWithData();
  const fractions = [];

  await applyImport(app, await previewTexts(app, LOG_EXPORT_TEXT), (fraction) => fractions.push(fraction));

  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});
