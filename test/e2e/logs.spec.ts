import { expect } from '@playwright/test';

import { test } from '../browser/app-fixture';
import { buildSampleRecords } from '../browser/seeds';

test('a long list mounts few rows after a roast has been opened from it', async ({ app, page }) => {
  await app.launch({ records: buildSampleRecords(500) });
  await app.tapContaining('Logs');
  await app.tapContaining('#500');
  await expect(app.getText('Planned and actual')).toBeVisible();

  expect(await page.getByText(/^#\d+\s·/).count()).toBeLessThan(40);
});
