import { expect } from '@playwright/test';

import { test } from '../browser/app-fixture';

test('a new user plans, times and logs a roast, with a reload in the middle', async ({ app, page }) => {
  const { tap, tapContaining, fill, choose, getText } = app;
  const elapsedTime = page.getByRole('timer');
  await page.clock.install();
  await app.launch();

  await tap('Refresh weather');
  await expect(page.getByRole('img', { name: 'Difficulty 41 of 100, Moderate' })).toBeVisible();

  await tap('New roast plan');
  await fill('Charge weight', '500');
  await expect(getText('11:16')).toBeVisible();
  await tap('Start timer');
  await tapContaining('Tap as you charge the beans');
  await page.clock.fastForward('05:00');
  await tapContaining('Mark dry end');

  await page.clock.fastForward('02:00');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Maillard' })).toBeVisible();
  await expect(elapsedTime).toHaveText(/^7:\d\d$/);

  await page.clock.fastForward('02:00');
  await tapContaining('Mark first crack');
  await page.clock.fastForward('02:00');
  await tap('Pause');
  const totalTime = await elapsedTime.innerText();
  await tap('Finish');

  await fill('End weight', '425');
  await choose('4 stars');
  await fill('Notes', 'Cocoa and red apple.');
  await tap('Save');

  await expect(page.getByRole('group', { name: `Total time: ${totalTime}` })).toBeVisible();
  await expect(page.getByRole('group', { name: /Weight loss: 15\.0\s%/ })).toBeVisible();
  await expect(getText('Cocoa and red apple.')).toBeVisible();
});
