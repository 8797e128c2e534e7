import axios from 'axios';

import { systemClock } from '../../src/platform/clock';
import type { AppDependencies } from '../../src/platform/dependencies';
import { systemAppState } from '../../src/platform/monitors';
import { openWebSocket } from '../../src/platform/sockets';
import { createFakeBilling, type FakeBillingOutcome, type FakePricesOutcome } from '../fakeBilling';
import { BrowserTimePicker } from './BrowserTimePicker';
import { browserLinks, browserNetwork, createConsoleReminders } from './browserDevice';
import { browserPasskeys } from './browserPasskeys';
import { indexedDbStorage, localTokenStorage } from './browserStorage';

/**
 * Browser stand-ins for the phone. The page's query string selects their outcomes:
 * `?billing=cancelled`, `failed` or `unavailable`; `?prices=pending` or `failed`; and
 * `?notifications=denied`.
 */
export function createPreviewDependencies(): AppDependencies {
  const query = new URLSearchParams(window.location.search);
  const billingOutcome = (query.get('billing') ?? 'success') as FakeBillingOutcome;
  return {
    serverUrl: process.env.PREVIEW_SERVER_URL!,
    httpClient: axios.create(),
    openSocket: openWebSocket,
    storage: indexedDbStorage,
    tokenStorage: localTokenStorage,
    billing: createFakeBilling({
      storage: indexedDbStorage,
      clock: systemClock,
      getOutcome: () => billingOutcome,
      pricesOutcome: (query.get('prices') ?? 'success') as FakePricesOutcome,
    }),
    passkeys: browserPasskeys,
    reminders: createConsoleReminders(query.get('notifications') !== 'denied'),
    network: browserNetwork,
    appState: systemAppState,
    links: browserLinks,
    clock: systemClock,
    random: Math.random,
    TimePicker: BrowserTimePicker,
    getDeviceLanguages: () => [...navigator.languages],
    hideSplashScreen: () => {},
  };
}
