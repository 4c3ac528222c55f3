import { expect } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';

import { buildCompletedRoasts } from '@test/builders/roast';

import { test } from '../browser/app-fixture';

const NOTES = 'Caffè, "sweet"\nsecond line';
const records = { logs: buildCompletedRoasts(2, { notes: NOTES }) };

async function downloadFile({ page, tapContaining }, buttonText) {
  const downloadEvent = page.waitForEvent('download');
  await tapContaining(buttonText);
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

async function exportLogs(app, format) {
  await app.launch({ records });
  await app.tapContaining('Logs');
  await app.tap('Export');
  return downloadFile(app, format);
}

test('the CSV export is a dated file with one row per log', async ({ app }) => {
  const { name, text } = await exportLogs(app, 'CSV');

  expect(name).toMatch(/2027-01-11\.csv$/);
  expect(parse(text, { bom: true, columns: true }).map(({ notes }) => notes)).toEqual([NOTES, NOTES]);
});

test('the JSON export is an array of logs with their profile names', async ({ app }) => {
  const { text } = await exportLogs(app, 'JSON');

  expect(JSON.parse(text)).toMatchObject([{ profileName: 'Medium' }, { profileName: 'Medium' }]);
});

test('a backup restores the logs after Delete all data', async ({ app, page }) => {
  await app.launch({ records });
  await app.tapContaining('Settings');
  const { name, text } = await downloadFile(app, 'Back up to a file');
  await app.tap('Delete all data');
  await app.tap('Delete everything');

  await app.tapContaining('Logs');
  await app.tap('Import from a backup or Artisan');
  await app.pickFiles({ [name]: text });
  await app.tap('Import now');
  await app.tap('Show logs');

  await expect(page.getByRole('button', { name: /Generic bean/ })).toHaveCount(2);
});
