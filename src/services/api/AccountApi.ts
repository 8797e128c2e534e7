import * as v from 'valibot';

import type {
  AiUsage,
  ApiSchemas,
  Attempt,
  Certification,
  Entitlement,
  Passkey,
  Profile,
  ProfileUpdate,
  Progress,
  QuestionDelta,
  QuestionReport,
  Ranking,
} from '../../domain/models';
import type { Purchase } from '../../platform/billing';
import type { WebAuthnJson } from '../../platform/passkeys';
import { ApiError } from './ApiError';
import { buildAttemptUpload } from './attemptUpload';
import { type ApiRequest, sendRequest, type ServerConnection } from './request';
import {
  aiUsageSchema,
  attemptSchema,
  certificationListSchema,
  entitlementSchema,
  profileSchema,
  progressSchema,
  questionDeltaSchema,
} from './schemas';

const uploadResultSchema = v.object({ attempt: attemptSchema, progress: progressSchema });
const attemptPageSchema = v.object({
  attempts: v.array(attemptSchema),
  cursor: v.number(),
  hasMore: v.boolean(),
});

/** The calls of one session. Binding the token here keeps accounts' requests apart. */
export class AccountApi {
  constructor(
    private readonly connection: ServerConnection,
    readonly sessionToken: string,
    private readonly onUnauthorized: (error: ApiError) => void,
  ) {}

  getProfile(): Promise<Profile> {
    return this.sendRequest({ method: 'GET', url: '/profile', schema: profileSchema });
  }

  updateProfile(data: ProfileUpdate): Promise<Profile> {
    return this.sendRequest({ method: 'PATCH', url: '/profile', data, schema: profileSchema });
  }

  listCertifications(): Promise<Certification[]> {
    return this.sendRequest({
      method: 'GET',
      url: '/certifications',
      schema: certificationListSchema,
    });
  }

  getQuestionDelta(certificationId: string, cursor?: string): Promise<QuestionDelta> {
    const params = { cert: certificationId, since: cursor };
    return this.sendRequest({
      method: 'GET',
      url: '/questions',
      params,
      schema: questionDeltaSchema,
    });
  }

  reportQuestion(questionId: string, data: QuestionReport): Promise<void> {
    const url = `/questions/${encodeURIComponent(questionId)}/reports`;
    return this.sendRequest({ method: 'POST', url, data });
  }

  uploadAttempt(attempt: Attempt): Promise<ApiSchemas['AttemptUploadResult']> {
    const data = buildAttemptUpload(attempt);
    return this.sendRequest({ method: 'POST', url: '/attempts', data, schema: uploadResultSchema });
  }

  listAttempts(cursor: number): Promise<ApiSchemas['AttemptPage']> {
    const params = { since: cursor };
    return this.sendRequest({ method: 'GET', url: '/attempts', params, schema: attemptPageSchema });
  }

  getAttemptQuestions(attemptId: string): Promise<ApiSchemas['AttemptQuestions']> {
    return this.sendRequest({ method: 'GET', url: `/attempts/${attemptId}/questions` });
  }

  getProgress(): Promise<Progress> {
    return this.sendRequest({ method: 'GET', url: '/progress', schema: progressSchema });
  }

  getRanking(): Promise<Ranking> {
    return this.sendRequest({ method: 'GET', url: '/ranking/weekly' });
  }

  getEntitlement(): Promise<Entitlement> {
    return this.sendRequest({ method: 'GET', url: '/entitlement', schema: entitlementSchema });
  }

  verifyPurchase({ source, receipt }: Purchase): Promise<Entitlement> {
    const data = { source, receipt };
    return this.sendRequest({
      method: 'POST',
      url: '/entitlement/verify',
      data,
      schema: entitlementSchema,
    });
  }

  getAiUsage(): Promise<AiUsage> {
    return this.sendRequest({ method: 'GET', url: '/ai/usage', schema: aiUsageSchema });
  }

  explainQuestion(
    data: ApiSchemas['AiExplanationRequest'],
  ): Promise<ApiSchemas['AiExplanationResult']> {
    return this.sendRequest({ method: 'POST', url: '/ai/explain', data });
  }

  listPasskeys(): Promise<Passkey[]> {
    return this.sendRequest({ method: 'GET', url: '/passkeys' });
  }

  createPasskeyChallenge(): Promise<ApiSchemas['PasskeyChallenge']> {
    return this.sendRequest({ method: 'POST', url: '/passkeys/challenge' });
  }

  addPasskey(challengeId: string, credential: WebAuthnJson): Promise<Passkey> {
    return this.sendRequest({
      method: 'POST',
      url: '/passkeys',
      data: { challengeId, credential },
    });
  }

  removePasskey(passkeyId: Passkey['id']): Promise<void> {
    return this.sendRequest({ method: 'DELETE', url: `/passkeys/${passkeyId}` });
  }

  signOut(): Promise<void> {
    return this.sendRequest({ method: 'POST', url: '/auth/signout' });
  }

  deleteAccount(): Promise<void> {
    return this.sendRequest({ method: 'DELETE', url: '/account' });
  }

  private async sendRequest<T>(request: ApiRequest<T>): Promise<T> {
    const headers = { Authorization: `Bearer ${this.sessionToken}` };
    try {
      return await sendRequest(this.connection, { ...request, headers });
    } catch (error) {
      if (error instanceof ApiError && error.status === 401) {
        this.onUnauthorized(error);
      }
      throw error;
    }
  }
}
