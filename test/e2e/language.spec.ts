import { expect } from '@playwright/test';

import { test } from '../browser/app-fixture';

async function switchLanguage(app, languageName) {
  await app.launch();
  await app.tapContaining('Settings');
  await app.tapContaining('Language');
  await app.choose(languageName);
}

test('a new language applies at once', async ({ app, page }) => {
  await switchLanguage(app, 'Italiano');

  await expect(page.getByRole('heading', { name: 'Impostazioni' })).toBeVisible();
});

test('the language persists across a reload', async ({ app, page }) => {
  await switchLanguage(app, 'Español');

  await page.reload();

  await expect(page.getByRole('button', { name: 'Nuevo plan de tueste' })).toBeVisible();
});
