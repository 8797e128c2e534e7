import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect } from './fixtures';
import { SCENE_NAMES, test } from './scenes/catalog';

/** Returns one line for each element that has a serious or critical violation. */
async function listViolations(page: Page, ruleIds?: string[]): Promise<string[]> {
  // Legacy mode skips the extra page that only a scan across frames needs.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'], runOnly: ruleIds })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
}

for (const name of SCENE_NAMES) {
  test(`${name} has no serious or critical axe violation`, async ({ page, showScene }) => {
    await showScene(name);

    const light = await listViolations(page);
    await page.emulateMedia({ colorScheme: 'dark' });
    // The media query's listeners run, and the app renders, before the next frame.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    const dark = await listViolations(page, ['color-contrast']);

    expect({ light, dark }).toEqual({ light: [], dark: [] });
  });
}
