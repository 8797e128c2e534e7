import path from 'node:path';

import type { Page } from '@playwright/test';

import { SCENE_NAMES, test as base } from './scenes/catalog';
import { getOutputDirectory } from './support/environment';
import { emulateFontScale } from './support/fontScale';

const test = base.extend({
  // Paused timers keep a toast on screen.
  showScene: ({ showScene, page, clock }, provide) =>
    provide(async name => {
      await showScene(name);
      await page.clock.pauseAt(clock.now.getTime());
    }),
});

async function saveScreenshot(page: Page, variant: string, sceneName: string): Promise<void> {
  await page.screenshot({
    path: path.join(getOutputDirectory('screenshots'), variant, `${sceneName}.png`),
    animations: 'disabled',
  });
}

test.use({ deviceScaleFactor: 2 });

test.describe('light and dark', () => {
  for (const name of SCENE_NAMES) {
    test(name, async ({ page, showScene }) => {
      await showScene(name);
      await saveScreenshot(page, 'light', name);
      await page.emulateMedia({ colorScheme: 'dark' });
      await saveScreenshot(page, 'dark', name);
    });
  }
});

test.describe('portuguese', () => {
  test.use({ locale: 'pt-BR', viewport: { width: 320, height: 568 } });

  for (const name of SCENE_NAMES) {
    test(name, async ({ page, showScene }) => {
      await showScene(name);
      await saveScreenshot(page, 'portuguese', name);
    });
  }
});

test.describe('large-text', () => {
  for (const name of SCENE_NAMES) {
    test(name, async ({ page, showScene }) => {
      await emulateFontScale(page, 2);
      await showScene(name);
      await saveScreenshot(page, 'large-text', name);
    });
  }
});
