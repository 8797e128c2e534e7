import type { Question } from '../../src/domain/models';
import { expect } from '../fixtures';
import type { App } from '../support/App';
import type { AccountSeed, DevServer } from '../support/DevServer';
import type { PastAttemptOptions } from './seeds';

/** The first steps that scenes have in common. */
export class SceneSetup {
  constructor(
    private readonly app: App,
    private readonly server: DevServer,
  ) {}

  async openHome(seed: AccountSeed = {}, url?: string): Promise<void> {
    const { app } = this;
    await this.server.seedAccount(seed);
    await app.signIn({ email: seed.email, url });
    // The mistake count is the last part of Home to load.
    await expect(app.getRow(app.t('home.reviewMistakesHint'))).toContainText(/\(\d+\)/);
  }

  /** By default, the attempt has ten wrong answers to single-answer questions. */
  async openHomeAfterAttempt({
    selectQuestions = bank => bank.filter(question => question.type === 'single').slice(0, 10),
    verdict = 'wrong',
    ...seed
  }: PastAttemptOptions = {}): Promise<void> {
    const account = await this.server.seedAccount(seed);
    await account.uploadAttempt(selectQuestions(await account.listQuestions()), verdict);
    await this.openHome(seed);
  }

  /** The app receives the result of `transformBank` as its bank. */
  async openHomeWithBank(
    transformBank: (bank: Question[]) => Question[],
    seed: AccountSeed = {},
  ): Promise<void> {
    const account = await this.server.seedAccount(seed);
    await this.app.network.stubResponse('/questions', {
      questions: transformBank(await account.listQuestions()),
      removedIds: [],
      cursor: 'stub',
      isSnapshot: true,
    });
    await this.openHome(seed);
  }

  /** Ends offline. */
  async openHomeWithQueuedAttempt(): Promise<void> {
    const { app } = this;
    await this.openHome({ attemptCount: 2 });
    await app.runner.startQuickPractice();
    await app.network.goOffline();
    await app.runner.submitIncompleteAttempt();
    await app.tapButton(app.t('common.done'));
  }

  async openProfile(seed?: AccountSeed, url?: string): Promise<void> {
    await this.openHome(seed, url);
    await this.app.openTab('Profile');
  }
}
