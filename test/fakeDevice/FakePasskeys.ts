import type { PasskeyAuthenticator, WebAuthnJson } from '../../src/platform/passkeys';

export const PASSKEY_ID = 'device-passkey';

export class FakePasskeys implements PasskeyAuthenticator {
  isAvailable = true;
  isPromptDismissed = false;

  isSupported(): boolean {
    return this.isAvailable;
  }

  createCredential(): Promise<WebAuthnJson | null> {
    return this.getCredential();
  }

  async getCredential(): Promise<WebAuthnJson | null> {
    return this.isPromptDismissed ? null : { id: PASSKEY_ID };
  }
}
