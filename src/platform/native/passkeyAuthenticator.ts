import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyCreateResult,
  type PasskeyError,
  type PasskeyGetRequest,
  type PasskeyGetResult,
} from 'react-native-passkey';

import type { PasskeyAuthenticator, WebAuthnJson } from '../passkeys';

async function resolveCredential(
  request: Promise<PasskeyCreateResult | PasskeyGetResult>,
): Promise<WebAuthnJson | null> {
  try {
    const credential = await request;
    // WebAuthn requires rawId and type, which are optional in the library's results.
    return { ...credential, rawId: credential.id, type: 'public-key' };
  } catch (rejection) {
    // The library rejects with a plain object, not an Error.
    const { error: code, message } = rejection as PasskeyError;
    if (code === 'UserCancelled') {
      return null;
    }
    throw new Error(`Passkey request failed with code=${code}: ${message}`);
  }
}

export const passkeyAuthenticator: PasskeyAuthenticator = {
  isSupported: () => Passkey.isSupported(),
  createCredential: options =>
    resolveCredential(Passkey.create(options as unknown as PasskeyCreateRequest)),
  getCredential: options => resolveCredential(Passkey.get(options as unknown as PasskeyGetRequest)),
};
