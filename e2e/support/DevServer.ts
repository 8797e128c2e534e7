import type { APIRequestContext } from '@playwright/test';
import { addYears } from 'date-fns/addYears';

import type { Locale } from '../../src/domain/models';
import { SeededAccount } from './SeededAccount';
import type { TestClock } from './TestClock';

export const SIGN_IN_CODE = '000000';
export const DEFAULT_EMAIL = 'learner@example.com';

export interface AccountSeed {
  email?: string;
  displayName?: string;
  /** Null leaves the account on the certification picker. */
  certificationId?: string | null;
  totalXp?: number;
  weeklyXp?: number;
  aiUsageCount?: number;
  attemptCount?: number;
  isPremium?: boolean;
  isEditor?: boolean;
}

/** The dev server's routes for test data. */
export class DevServer {
  constructor(
    private readonly api: APIRequestContext,
    private readonly clock: TestClock,
    private readonly locale: Locale,
  ) {}

  async seedAccount({ isPremium, ...fields }: AccountSeed = {}): Promise<SeededAccount> {
    const response = await this.api.post('/dev/accounts', {
      data: {
        email: DEFAULT_EMAIL,
        displayName: 'cloudlearner',
        certificationId: 'clf-c02',
        locale: this.locale,
        premiumUntil: isPremium ? addYears(this.clock.now, 1) : null,
        ...fields,
      },
    });
    const { sessionToken, profile } = await response.json();
    return new SeededAccount(this.api, this.clock, sessionToken, profile);
  }

  /** Adds more learners to this week's ranking than it lists. */
  async fillRanking(): Promise<void> {
    await this.api.post('/dev/ranking');
  }

  async deleteAccounts(): Promise<void> {
    await this.api.delete('/dev/accounts');
  }
}
