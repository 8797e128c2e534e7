import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { TokenStorage } from '../storage';

const SERVICE = 'app.cumulo.session';

export const tokenStorage: TokenStorage = {
  async loadCredentials() {
    const entry = await getGenericPassword({ service: SERVICE });
    return entry ? { userId: entry.username, sessionToken: entry.password } : null;
  },
  async saveCredentials({ userId, sessionToken }) {
    await setGenericPassword(userId, sessionToken, {
      service: SERVICE,
      // iOS: a backup restored to another device does not include the session.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // Android: a Keystore key that needs no biometric prompt.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clearCredentials() {
    await resetGenericPassword({ service: SERVICE });
  },
};
