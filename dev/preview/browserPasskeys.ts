import type { PasskeyAuthenticator, WebAuthnJson } from '../../src/platform/passkeys';

export const browserPasskeys: PasskeyAuthenticator = {
  isSupported: () => 'PublicKeyCredential' in window,
  createCredential(options) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(
      options as unknown as PublicKeyCredentialCreationOptionsJSON,
    );
    return encodeCredential(navigator.credentials.create({ publicKey }));
  },
  getCredential(options) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(
      options as unknown as PublicKeyCredentialRequestOptionsJSON,
    );
    return encodeCredential(navigator.credentials.get({ publicKey }));
  },
};

async function encodeCredential(request: Promise<Credential | null>): Promise<WebAuthnJson | null> {
  try {
    return { ...((await request) as PublicKeyCredential).toJSON() };
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') {
      return null;
    }
    throw error;
  }
}
