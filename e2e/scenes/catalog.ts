import { test as base, expect } from '../fixtures';
import { SceneSetup } from './SceneSetup';
import { homeScenes } from './home';
import { mistakesScenes } from './mistakes';
import { passkeysScenes } from './passkeys';
import { paywallScenes } from './paywall';
import { profileScenes } from './profile';
import { progressScenes } from './progress';
import { questionReviewScenes } from './questionReview';
import { rankingScenes } from './ranking';
import { resultsScenes } from './results';
import { runnerScenes } from './runner';
import type { Scenes } from './scene';
import { signInScenes } from './signIn';
import { simulationSetupScenes } from './simulationSetup';

const scenes: Scenes = {
  ...signInScenes,
  ...homeScenes,
  ...simulationSetupScenes,
  ...runnerScenes,
  ...resultsScenes,
  ...questionReviewScenes,
  ...mistakesScenes,
  ...rankingScenes,
  ...progressScenes,
  ...profileScenes,
  ...passkeysScenes,
  ...paywallScenes,
};

export const SCENE_NAMES = Object.keys(scenes);

/** Runs in the page. A Lehmer generator, so that a scene draws the same questions in every run. */
function seedRandomNumbers(): void {
  const modulus = 2 ** 31 - 1;
  let state = 1;
  Math.random = () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

/** Runs in the page. Scrolls further when the tab bar still covers an element. */
function revealElements(elements: Element[]): void {
  for (const element of elements) {
    element.scrollIntoView({ block: 'nearest' });
    const { x, y, width, height } = element.getBoundingClientRect();
    if (!element.contains(document.elementFromPoint(x + width / 2, y + height / 2))) {
      element.scrollIntoView({ block: 'center' });
    }
  }
}

export const test = base.extend<{ showScene(name: string): Promise<void> }>({
  showScene: ({ app, page, server, clock, t, pageErrors }, provide) =>
    provide(async name => {
      await page.addInitScript(seedRandomNumbers);
      const setup = new SceneSetup(app, server);
      const subject = await scenes[name]({ app, server, clock, t, pageErrors, setup });
      await expect(subject).toBeVisible();
      await page.evaluate(() => document.fonts.ready);
      await subject.evaluateAll(revealElements);
    }),
});
