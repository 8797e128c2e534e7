import type { ApiSchemas, Locale } from '../../domain/models';
import type { WebAuthnJson } from '../../platform/passkeys';
import { sendRequest, type ServerConnection } from './request';

export type SignInResponse = ApiSchemas['SignInResponse'];
export type EmailProof = { code: string } | { linkToken: string };

/** The calls that need no session. */
export class SignInApi {
  constructor(private readonly connection: ServerConnection) {}

  startEmailSignIn(email: string, locale: Locale): Promise<{ requestToken: string }> {
    return this.sendPost('/auth/email/start', { email, locale });
  }

  verifyEmailSignIn(requestToken: string, proof: EmailProof): Promise<SignInResponse> {
    return this.sendPost('/auth/email/verify', { requestToken, ...proof });
  }

  createPasskeyChallenge(): Promise<ApiSchemas['PasskeyChallenge']> {
    return this.sendPost('/auth/passkey/challenge');
  }

  verifyPasskey(challengeId: string, credential: WebAuthnJson): Promise<SignInResponse> {
    return this.sendPost('/auth/passkey/verify', { challengeId, credential });
  }

  private sendPost<T>(url: string, data?: object): Promise<T> {
    return sendRequest<T>(this.connection, { method: 'POST', url, data });
  }
}
