import type { LinkHandler } from '../../src/platform/links';
import { Emitter } from './Emitter';

export class FakeLinks extends Emitter<string> implements LinkHandler {
  readonly openedUrls: string[] = [];
  initialUrl: string | null = null;
  hasOpenedSettings = false;

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async openSystemSettings(): Promise<void> {
    this.hasOpenedSettings = true;
  }
}
