import type { Locator } from '@playwright/test';

import type { Fixtures } from '../fixtures';
import type { SceneSetup } from './SceneSetup';

export interface SceneContext extends Pick<
  Fixtures,
  'app' | 'server' | 'clock' | 't' | 'pageErrors'
> {
  setup: SceneSetup;
}

/** The steps from a new device to one state. Returns the element that identifies that state. */
export type Scene = (context: SceneContext) => Promise<Locator>;

/** Each key is a scene's name, and its screenshot's file name. */
export type Scenes = Record<string, Scene>;

/** Returns `scene` with its screen scrolled to the end. */
export function createScrolledScene(scene: Scene): Scene {
  return async context => {
    await (await scene(context)).waitFor();
    await context.app.scrollToEnd();
    return context.app.topLayer;
  };
}
