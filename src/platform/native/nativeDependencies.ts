import axios from 'axios';
import { Platform } from 'react-native';

import { systemClock } from '../clock';
import type { AppDependencies } from '../dependencies';
import { systemAppState } from '../monitors';
import { openWebSocket } from '../sockets';
import { AndroidTimePicker } from './AndroidTimePicker';
import { getDeviceLanguages } from './deviceLanguages';
import { IosTimePicker } from './IosTimePicker';
import { keyValueStorage } from './keyValueStorage';
import { linkHandler } from './linkHandler';
import { createNetworkMonitor } from './networkMonitor';
import { passkeyAuthenticator } from './passkeyAuthenticator';
import { createReminderScheduler } from './reminderScheduler';
import { hideSplashScreen } from './splashScreen';
import { tokenStorage } from './tokenStorage';
import { unavailableBilling } from './unavailableBilling';

export function createNativeDependencies(serverUrl: string): AppDependencies {
  return {
    serverUrl,
    httpClient: axios.create(),
    openSocket: openWebSocket,
    storage: keyValueStorage,
    tokenStorage,
    billing: unavailableBilling,
    passkeys: passkeyAuthenticator,
    reminders: createReminderScheduler(),
    network: createNetworkMonitor(),
    appState: systemAppState,
    links: linkHandler,
    clock: systemClock,
    random: Math.random,
    TimePicker: Platform.OS === 'ios' ? IosTimePicker : AndroidTimePicker,
    getDeviceLanguages,
    hideSplashScreen,
  };
}
