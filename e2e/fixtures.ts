import {
  type APIRequestContext,
  test as base,
  type BrowserContext,
  expect,
} from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Locale } from '../src/domain/models';
import { createI18n } from '../src/i18n/createI18n';
import { matchLocale } from '../src/i18n/languages';
import { App } from './support/App';
import { DevServer } from './support/DevServer';
import { TestClock } from './support/TestClock';
import { SERVER_URL } from './support/environment';

/** Chromium's own log of a failed request, which tests cause on purpose. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

export interface Fixtures {
  appLocale: Locale;
  t: TFunction;
  /** Sends requests to the server, and rejects on an error status. */
  api: APIRequestContext;
  clock: TestClock;
  /** Each test starts with no account. Changes to questions persist for the whole run. */
  server: DevServer;
  /** Uncaught errors and console warnings. The test fails unless this ends empty. */
  pageErrors: string[];
  app: App;
  /** The app on another device. */
  secondApp: App;
}

function collectPageErrors(context: BrowserContext, pageErrors: string[]): void {
  context.on('weberror', webError => pageErrors.push(String(webError.error().stack)));
  context.on('console', message => {
    const isProblem = ['warning', 'error'].includes(message.type());
    if (isProblem && !NETWORK_LOG_PATTERN.test(message.text())) {
      pageErrors.push(message.text());
    }
  });
}

export const test = base.extend<Fixtures>({
  appLocale: ({ locale }, provide) => provide(matchLocale([locale!])),
  t: ({ appLocale }, provide) => provide(createI18n(appLocale).t),
  api: async ({ playwright }, provide) => {
    const api = await playwright.request.newContext({
      baseURL: SERVER_URL,
      failOnStatusCode: true,
      // The server can close an idle connection just as a request reuses it.
      extraHTTPHeaders: { Connection: 'close' },
    });
    await provide(api);
    await api.dispose();
  },
  clock: async ({ api, context }, provide) => {
    const clock = new TestClock(api);
    await clock.attachContext(context);
    await provide(clock);
  },
  server: [
    async ({ api, clock, appLocale }, provide) => {
      const server = new DevServer(api, clock, appLocale);
      await server.deleteAccounts();
      await provide(server);
    },
    { auto: true },
  ],
  pageErrors: [
    async ({ context }, provide) => {
      const pageErrors: string[] = [];
      collectPageErrors(context, pageErrors);
      await provide(pageErrors);
      expect(pageErrors, 'uncaught errors and console warnings').toEqual([]);
    },
    { auto: true },
  ],
  app: async ({ page, t }, provide) => {
    const app = new App(page, t);
    await provide(app);
    await app.network.restoreRequests();
  },
  secondApp: async ({ browser, clock, pageErrors, t }, provide) => {
    const context = await browser.newContext();
    collectPageErrors(context, pageErrors);
    await clock.attachContext(context);
    await provide(new App(await context.newPage(), t));
    await context.close();
  },
});

export { expect };
