import { expect } from '@playwright/test';

import { test } from '../browser/app-fixture';
import { buildSampleRecords } from '../browser/seeds';

/** Nearly fills the 5 MB that Chromium gives a site. */
const LOG_COUNT = 5400;
const CPU_SLOWDOWN = 4;
const RUN_COUNT = 5;
const IDLE_DELAY_MS = 500;

/** Each step taps the first button that matches `button`, and ends when `text` has been painted. */
const STEPS = [
  { name: 'Home to Logs', button: 'Logs', text: `#${LOG_COUNT}` },
  { name: 'Logs to Log detail', button: `#${LOG_COUNT}`, text: 'Planned and actual' },
  { name: 'Log detail to Edit', button: 'Edit', text: 'Edit roast' },
  { name: 'Save an edit', button: 'Save', text: 'Planned and actual' },
  { name: 'Log detail to the comparison list', button: 'Compare with', text: `#${LOG_COUNT - 1}` },
  { name: 'Comparison list to Compare', button: `#${LOG_COUNT - 1}`, text: 'Compare roasts' },
  { button: 'Back', text: 'Planned and actual' },
  { name: 'Back to Logs', button: 'Back', text: 'All beans' },
  { name: 'Back to Home', button: 'Back', text: 'Saved plans' },
  { name: 'Home to Beans', button: /^Beans/, text: 'Guji Natural' },
  { name: 'Beans to a bean', button: 'Guji Natural', text: 'Best-rated roast' },
  { name: 'Bean to its form', button: 'Edit', text: 'Edit bean' },
  { button: 'Back', text: 'Best-rated roast' },
  { button: 'Back', text: 'Add bean' },
  { button: 'Back', text: 'Saved plans' },
  { name: 'Home to Profiles', button: 'Profiles', text: 'Built-in' },
  { name: 'Profiles to a form', button: 'Add profile', text: 'Phase ratios' },
  { button: 'Back', text: 'Built-in' },
  { button: 'Back', text: 'Saved plans' },
  { name: 'Home to Settings', button: 'Settings', text: 'Timer alerts' },
  { name: 'Settings to Import', button: 'A backup or Artisan', text: 'Choose files' },
  { button: 'Back', text: 'Timer alerts' },
  { name: 'Settings to Tip jar', button: 'Tip jar', text: 'Small tip' },
  { button: 'Back', text: 'Timer alerts' },
  { button: 'Back', text: 'Saved plans' },
  { name: 'Home to manual weather', button: 'Enter manually', text: 'Air humidity' },
  { button: 'Back', text: 'Saved plans' },
  { name: 'Home to Plan builder', button: 'New roast plan', text: 'Estimated total' },
  { name: 'Plan builder to Timer', button: 'Start timer', text: 'Ready' },
  { name: 'Start', button: 'Tap as you charge', text: 'Mark dry end' },
  { name: 'Next phase', button: 'Next phase', text: 'Mark first crack' },
  { name: 'Finish to Log entry', button: 'Finish', text: 'Resume roast' },
  { name: 'Log entry to Log detail', button: 'Save', text: 'Next batch' },
];

/** Runs in the page. Clicks `button` and resolves to the milliseconds until a frame with `text` has been painted. */
async function measureTap(button, text) {
  const startMs = performance.now();
  button.click();
  do await new Promise(requestAnimationFrame);
  while (!document.body.innerText.toLowerCase().includes(text.toLowerCase()));
  // A task queued during an animation frame runs after that frame's paint.
  await new Promise((resolve) => setTimeout(resolve));
  return performance.now() - startMs;
}

test(`time from tap to painted screen with ${LOG_COUNT} logs`, async ({ app, page, context }) => {
  await app.launch({ records: buildSampleRecords(LOG_COUNT) });
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN });

  const samplesMs = STEPS.map(() => []);
  for (let runIndex = 0; runIndex < RUN_COUNT; runIndex += 1) {
    // Each run starts from a new launch, so every figure is a screen's first opening.
    await page.reload();
    await expect(page.getByRole('button', { name: /5,4\d\d roasts/ })).toBeVisible();
    for (const [index, { button, text }] of STEPS.entries()) {
      await page.waitForTimeout(IDLE_DELAY_MS);
      samplesMs[index].push(await page.getByRole('button', { name: button }).first().evaluate(measureTap, text));
    }
    await app.tap('Delete');
    await app.tap('Delete roast');
  }

  const getMedian = (values) => Math.round(values.sort((first, second) => first - second)[(RUN_COUNT - 1) / 2]);
  console.table(
    Object.fromEntries(
      STEPS.flatMap(({ name }, index) => (name ? [[name, { 'median ms': getMedian(samplesMs[index]) }]] : [])),
    ),
  );
});
