import { addMinutes } from 'date-fns/addMinutes';
import * as v from 'valibot';

import type { Locale } from '../../domain/models';
import type { AppDependencies } from '../../platform/dependencies';
import { type EmailProof, SignInApi, type SignInResponse } from '../api/SignInApi';
import { parseRecord, RecordStorage } from '../storage/RecordStorage';
import { Session } from './Session';

const REQUEST_KEY = 'request';
const REQUEST_LIFETIME_MINUTES = 10;

const signInRequestSchema = v.object({
  email: v.string(),
  requestToken: v.string(),
  sentAt: v.pipe(v.string(), v.isoTimestamp()),
});

export type SignInRequest = v.InferOutput<typeof signInRequestSchema>;

/** Signs in by e-mail or passkey. */
export class SignInFlow {
  private readonly api: SignInApi;
  private readonly storage: RecordStorage;
  private isInitialLinkConsumed = false;

  constructor(
    private readonly session: Session,
    private readonly dependencies: AppDependencies,
  ) {
    this.api = new SignInApi(dependencies);
    this.storage = new RecordStorage(dependencies.storage, 'signIn');
    // A link that launched a signed-in app must not take effect at the next sign-out.
    session.observable.subscribe(({ status }) => {
      this.isInitialLinkConsumed ||= status === 'signedIn';
    });
  }

  /** The request is stored because the system can end the app while the user reads the e-mail. */
  async sendEmail(email: string, locale: Locale): Promise<SignInRequest> {
    const { requestToken } = await this.api.startEmailSignIn(email, locale);
    const request = { email, requestToken, sentAt: this.dependencies.clock.now().toISOString() };
    await this.storage.writeRecords({ [REQUEST_KEY]: request });
    return request;
  }

  /** Returns the request that still awaits its link or code, if there is one. */
  async loadPendingRequest(): Promise<SignInRequest | null> {
    const texts = await this.storage.readTexts([REQUEST_KEY]);
    const request = parseRecord(signInRequestSchema, texts[REQUEST_KEY]);
    const now = this.dependencies.clock.now();
    return request && now < addMinutes(request.sentAt, REQUEST_LIFETIME_MINUTES) ? request : null;
  }

  async verifyEmail(request: SignInRequest, proof: EmailProof): Promise<void> {
    await this.completeSignIn(await this.api.verifyEmailSignIn(request.requestToken, proof));
  }

  /** Does nothing if the user dismisses the system prompt. */
  async signInWithPasskey(): Promise<void> {
    const { challengeId, options } = await this.api.createPasskeyChallenge();
    const credential = await this.dependencies.passkeys.getCredential(options);
    if (credential) {
      await this.completeSignIn(await this.api.verifyPasskey(challengeId, credential));
    }
  }

  /** Returns the token of the link that launched the app, on the first call only. */
  async consumeInitialLinkToken(): Promise<string | undefined> {
    if (this.isInitialLinkConsumed) {
      return undefined;
    }
    this.isInitialLinkConsumed = true;
    return parseLinkToken(await this.dependencies.links.getInitialUrl());
  }

  private async completeSignIn(response: SignInResponse): Promise<void> {
    await this.storage.removeRecords([REQUEST_KEY]);
    await this.session.startSession(response);
  }
}

/** Reads both link forms. React Native's `URL` cannot parse the `cumulo://` one. */
export function parseLinkToken(url: string | null): string | undefined {
  return url?.match(/\/auth\/link\?(?:.*&)?token=([\w-]+)/)?.[1];
}
