import type { Page, Route } from '@playwright/test';

import { PREVIEW_URL, SERVER_URL } from './environment';

/** A device's connection. Each `path` is a glob for an API path, without the query string. */
export class Network {
  constructor(private readonly page: Page) {}

  /** Airplane mode. The preview's own files still load, as an installed app's do. */
  async goOffline(): Promise<void> {
    await this.page.route(`${PREVIEW_URL}/**`, async route =>
      route.fulfill({ response: await route.fetch() }),
    );
    await this.page.context().setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.page.context().setOffline(false);
  }

  async suspendRequests(path: string): Promise<void> {
    await this.interceptRequests(path, () => {});
  }

  async abortRequests(path: string): Promise<void> {
    await this.interceptRequests(path, route => route.abort());
  }

  async failRequests(path: string, status = 503, code = 'database_unavailable'): Promise<void> {
    await this.stubResponse(path, { code, message: code }, status);
  }

  async stubResponse(path: string, json: unknown, status = 200): Promise<void> {
    await this.interceptRequests(path, route => route.fulfill({ status, json }));
  }

  async restoreRequests(): Promise<void> {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  private async interceptRequests(path: string, handler: (route: Route) => unknown): Promise<void> {
    await this.page.route(`${SERVER_URL}${path}*`, handler);
  }
}
