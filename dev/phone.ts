import { Platform } from 'react-native';

import { createNativeDependencies } from '../src/platform/native/nativeDependencies';
import { registerApp } from '../src/platform/native/registerApp';
import { createFakeBilling } from './fakeBilling';

const API_PORT = 8000;

/**
 * Returns the host at which this device reaches Metro, and so the API beside it: 10.0.2.2 from an
 * Android emulator, and localhost from the iOS simulator or through `adb reverse`.
 */
function getDevelopmentHost(): string {
  const metroAddress = Platform.OS === 'android' ? Platform.constants.ServerHost : undefined;
  return metroAddress?.split(':')[0] ?? 'localhost';
}

const dependencies = createNativeDependencies(`http://${getDevelopmentHost()}:${API_PORT}`);
const { storage, clock } = dependencies;

registerApp({ ...dependencies, billing: createFakeBilling({ storage, clock }) });
