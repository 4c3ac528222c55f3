import { expect } from '@playwright/test';

import { test } from '../browser/app-fixture';
import { buildWeatherRecords } from '../browser/seeds';

test('the dev menu loads sample data', async ({ app }) => {
  await app.launch();

  await app.tap('Dev menu');
  await app.tap('Load 48 sample roasts');

  await expect(app.getText('48 roasts')).toBeVisible();
});

test('the dev menu advances the clock', async ({ app }) => {
  await app.launch({ records: buildWeatherRecords(), behavior: { network: 'offline' } });

  await app.tap('Dev menu');
  await app.tap('+7 h');
  await app.tap('Close');

  await expect(app.getText('Stale')).toBeVisible();
});
