import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect } from './fixtures';
import { SCENE_NAMES, test } from './scenes/catalog';

/** Returns one line for each element that has a serious or critical violation. */
async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // Skips the extra page that only a scan across frames needs.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
}

for (const name of SCENE_NAMES) {
  test(`${name} has no serious or critical axe violation`, async ({ page, showScene }) => {
    await showScene(name);

    expect(await listViolations(page)).toEqual([]);
  });
}
