import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from '../browser/app-fixture';
import { openScene, SCENES } from '../browser/scenes/all-scenes';

for (const [name, scene] of SCENES) {
  test(`${name} has no serious accessibility violation`, async ({ app, page }) => {
    await openScene(app, scene);

    const { violations } = await new AxeBuilder({ page }).analyze();

    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 160)}`),
      );
    expect(seriousViolations).toEqual([]);
  });
}
