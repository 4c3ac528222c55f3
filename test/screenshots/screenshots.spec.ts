import { test } from '../browser/app-fixture';
import { openScene, SCENES } from '../browser/scenes/all-scenes';

/** A longer list is cut off in its full-length image. */
const MAX_HIDDEN_HEIGHT = 1000;

/** Runs in the page. Returns the height of the content that the visible scroll views hide. */
function measureHiddenHeight() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' && element.checkVisibility({ visibilityProperty: true }),
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

for (const [name, scene] of SCENES) {
  test(name, async ({ app, page, viewport }, { project }) => {
    await openScene(app, scene);
    await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });

    const hiddenHeight = Math.min(MAX_HIDDEN_HEIGHT, await page.evaluate(measureHiddenHeight));
    if (hiddenHeight === 0 || name.endsWith('-sheet')) return;
    await page.setViewportSize({ ...viewport, height: viewport.height + hiddenHeight });
    await page.screenshot({ path: `screenshots/${project.name}/${name}-full.png` });
  });
}
