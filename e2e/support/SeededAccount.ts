import { randomUUID } from 'node:crypto';

import type { APIRequestContext } from '@playwright/test';
import { subMinutes } from 'date-fns/subMinutes';

import type { ApiSchemas, Attempt, Profile, Progress, Question } from '../../src/domain/models';
import { chooseKeys, type Verdict } from './answers';
import type { TestClock } from './TestClock';

/** An account's view of the real API, through a session that the app does not use. */
export class SeededAccount {
  private readonly headers: Record<string, string>;

  constructor(
    private readonly api: APIRequestContext,
    private readonly clock: TestClock,
    sessionToken: string,
    readonly profile: Profile,
  ) {
    this.headers = { Authorization: `Bearer ${sessionToken}` };
  }

  async listQuestions(): Promise<Question[]> {
    const path = `/questions?cert=${this.profile.certificationId}`;
    return (await this.getJson<ApiSchemas['QuestionDelta']>(path)).questions;
  }

  async listAttempts(): Promise<Attempt[]> {
    return (await this.getJson<ApiSchemas['AttemptPage']>('/attempts')).attempts;
  }

  getProgress(): Promise<Progress> {
    return this.getJson('/progress');
  }

  /** Uploads a quick practice in which the answer to each of `questions` has `verdict`. */
  async uploadAttempt(questions: Question[], verdict: Verdict): Promise<void> {
    const submittedAt = this.clock.now.toISOString();
    const data: ApiSchemas['AttemptUpload'] = {
      id: randomUUID(),
      certificationId: questions[0].certificationId,
      mode: 'quick',
      timed: false,
      state: 'submitted',
      startedAt: subMinutes(submittedAt, questions.length).toISOString(),
      submittedAt,
      utcOffsetMinutes: 0,
      xpEarned: 0,
      answers: questions.map(question => ({
        questionId: question.id,
        questionVersion: question.version,
        optionOrder: question.options.map(option => option.key),
        selectedKeys: chooseKeys(question, verdict),
        flagged: false,
        answeredAt: submittedAt,
      })),
    };
    await this.api.post('/attempts', { data, headers: this.headers });
  }

  private async getJson<T>(path: string): Promise<T> {
    return (await this.api.get(path, { headers: this.headers })).json();
  }
}
