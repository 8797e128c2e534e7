/** Options or a credential in WebAuthn's standard JSON encoding. */
export type WebAuthnJson = Record<string, unknown>;

/** The credential methods resolve to null when the user dismisses the system prompt. */
export interface PasskeyAuthenticator {
  isSupported(): boolean;
  createCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
  getCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
}
