import { createFakeBilling, type FakeBillingOutcome } from '../../dev/fakeBilling';
import type { Clock } from '../../src/platform/clock';
import type { AppDependencies } from '../../src/platform/dependencies';
import type { FakeServer } from '../fakeServer/FakeServer';
import { createSeededRandom } from '../random';
import { AppProcess } from './AppProcess';
import { Emitter } from './Emitter';
import { FakeLinks } from './FakeLinks';
import { FakeNetwork } from './FakeNetwork';
import { FakePasskeys } from './FakePasskeys';
import { FakeReminders } from './FakeReminders';
import { FakeStorage } from './FakeStorage';
import { FakeTimePicker } from './FakeTimePicker';
import { FakeTokenStorage } from './FakeTokenStorage';

export const SERVER_URL = 'https://cumulo.test';
export const MONTHLY_PRODUCT_ID = 'cumulo.premium.monthly';

/** A phone, whose state outlives each run of the app. */
export class FakeDevice {
  languages = ['en-US'];
  utcOffsetMinutes = 0;
  billingOutcome: FakeBillingOutcome = 'success';
  isSplashScreenVisible = true;
  process = new AppProcess();

  readonly storage = new FakeStorage();
  readonly tokenStorage = new FakeTokenStorage();
  readonly network = new FakeNetwork();
  readonly appState = new Emitter<boolean>();
  readonly links = new FakeLinks();
  readonly reminders = new FakeReminders();
  readonly passkeys = new FakePasskeys();
  readonly clock: Clock = {
    now: () => new Date(),
    getUtcOffsetMinutes: () => this.utcOffsetMinutes,
  };
  readonly billing = createFakeBilling({
    storage: new FakeStorage(),
    clock: this.clock,
    getOutcome: () => this.billingOutcome,
  });

  constructor(private readonly server: FakeServer) {}

  enterBackground(): void {
    this.appState.emit(false);
  }

  enterForeground(): void {
    this.appState.emit(true);
  }

  killProcess(): void {
    this.process.kill();
    [this.network, this.appState, this.links].forEach(emitter => emitter.removeAllListeners());
  }

  /** Kills the previous process, and returns the dependencies of a new one. */
  startProcess(): AppDependencies {
    this.killProcess();
    const process = new AppProcess();
    this.process = process;
    const { server, tokenStorage, billing, passkeys, reminders, network, appState, links, clock } =
      this;
    const isConnected = (): boolean => process.isAlive && network.isOnline();
    return {
      serverUrl: SERVER_URL,
      httpClient: server.createHttpClient(isConnected),
      openSocket: (url, listeners) =>
        server.sockets.openSocket(url, listeners, isConnected() && server.isAcceptingSockets),
      storage: process.wrapStorage(this.storage),
      tokenStorage,
      billing,
      passkeys,
      reminders,
      network,
      appState,
      links,
      clock,
      random: createSeededRandom(),
      TimePicker: FakeTimePicker,
      getDeviceLanguages: () => this.languages,
      hideSplashScreen: () => {
        this.isSplashScreenVisible = false;
      },
    };
  }
}
