import { LIBRARY_SCENES } from './library-scenes';
import { ROAST_SCENES } from './roast-scenes';
import { SETTINGS_SCENES } from './settings-scenes';

const TRANSITION_TIMEOUT_MS = 400;

export const SCENES = Object.entries({ ...ROAST_SCENES, ...LIBRARY_SCENES, ...SETTINGS_SCENES });

/** Launches the app, leads it to the state of `scene`, and hides the dev menu's handle. */
export async function openScene(app, { steps, hasFakeTimers, ...launchOptions }) {
  if (hasFakeTimers) await app.page.clock.install();
  await app.launch(launchOptions);
  await app.page.addStyleTag({ content: '[aria-label="Dev menu"] { display: none; }' });
  await steps?.(app);
  await app.page.waitForTimeout(TRANSITION_TIMEOUT_MS);
}
