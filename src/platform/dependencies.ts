import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';

import type { RandomSource } from '../domain/shuffle';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { LinkHandler } from './links';
import type { AppStateMonitor, NetworkMonitor } from './monitors';
import type { PasskeyAuthenticator } from './passkeys';
import type { ReminderScheduler, TimePickerProps } from './reminders';
import type { OpenSocket } from './sockets';
import type { KeyValueStorage, TokenStorage } from './storage';

/** Everything that the app takes from the device or the network. Each entry builds its own. */
export interface AppDependencies {
  /** Origin of the Cumulo server, without a trailing slash. */
  serverUrl: string;
  httpClient: AxiosInstance;
  openSocket: OpenSocket;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  billing: Billing;
  passkeys: PasskeyAuthenticator;
  reminders: ReminderScheduler;
  network: NetworkMonitor;
  appState: AppStateMonitor;
  links: LinkHandler;
  clock: Clock;
  random: RandomSource;
  TimePicker: ComponentType<TimePickerProps>;
  /** Returns BCP 47 tags in the user's order of preference. */
  getDeviceLanguages(): string[];
  hideSplashScreen(): void;
}
