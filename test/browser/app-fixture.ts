import { test as baseTest, expect } from '@playwright/test';

import { getI18n } from '@presentation/i18n/get-i18n';
import { NOW } from '@test/builders/time';
import { createSeededStore } from '@test/support/create-test-app';

const BEHAVIOR_KEY = 'roastcast-dev/behavior';

/** Runs in the page before the app. It seeds the storage once, so that a reload keeps what the app stored. */
function seedStorage(entries) {
  if (localStorage.length > 0) return;
  for (const [key, value] of entries) localStorage.setItem(key, value);
}

function createAppDriver(page, t) {
  const findControl = (role, name) => page.getByRole(role, { name, exact: true }).last();
  return {
    page,
    t,
    /** Opens the app at `NOW` on storage that holds `records`, plus `rawEntries` of key and text. */
    async launch({ records = {}, behavior = {}, rawEntries = [], initScript } = {}) {
      const { entries } = await createSeededStore(records);
      const behaviorText = JSON.stringify({ clockOffsetMs: Date.parse(NOW) - Date.now(), ...behavior });
      await page.addInitScript(seedStorage, [...entries, ...rawEntries, [BEHAVIOR_KEY, behaviorText]]);
      if (initScript) await page.addInitScript(initScript);
      await page.goto('/');
      await expect(page.getByRole('heading').first()).toBeVisible();
    },
    tap: (name) => findControl('button', name).click(),
    /** Taps the first button whose name contains `text`, such as a card or a row with a value. */
    tapContaining: (text) => page.getByRole('button', { name: text }).first().click(),
    choose: (name) => findControl('radio', name).click(),
    fill: (name, text) => findControl('textbox', name).fill(text),
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).first(),
    async pickFiles(files) {
      const chooser = page.waitForEvent('filechooser');
      await findControl('button', t('import.choose')).click();
      await (
        await chooser
      ).setFiles(
        Object.entries(files).map(([name, text]) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(text) })),
      );
    },
  };
}

/** Adds `app`, which drives the app in the project's locale. An uncaught error in the page fails the test. */
export const test = baseTest.extend({
  app: async ({ page, locale }, provideFixture) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await provideFixture(createAppDriver(page, getI18n(locale.split('-')[0]).t));
    expect(pageErrors).toEqual([]);
  },
});
