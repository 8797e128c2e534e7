import { expect, type Locator, type Request } from '@playwright/test';

import type { Question } from '../../src/domain/models';
import type { App } from './App';
import { chooseKeys, getOptionText, type Verdict } from './answers';

/** Starts attempts and answers their questions. */
export class ExamRunner {
  private bankRequest?: Request;
  private bank?: Question[];

  constructor(private readonly app: App) {
    app.page.on('request', request => {
      if (new URL(request.url()).pathname === '/questions') {
        this.bankRequest = request;
        this.bank = undefined;
      }
    });
  }

  /** Starts on Home. */
  async startSimulation({ length = 10, isTimed = true } = {}): Promise<void> {
    const { app } = this;
    await app.tapRow(app.t('home.startSimulation'));
    await app.tapRow(app.t('common.questionCount', { count: length }), 'radio');
    await app.getRow(app.t('setup.timer'), 'switch').setChecked(isTimed);
    await app.tapButton(app.t('setup.start'));
    await this.waitForQuestion();
  }

  /** Starts on Home. */
  async startQuickPractice(): Promise<void> {
    await this.app.tapRow(this.app.t('home.quickPractice', { length: 10 }));
    await this.waitForQuestion();
  }

  /** Starts on Home. */
  async startRedo(): Promise<void> {
    await this.app.tapRow(this.app.t('home.reviewMistakesHint'));
    await this.app.tapButton(this.app.t('mistakes.redo'));
    await this.waitForQuestion();
  }

  getOption(question: Question, key: string): Locator {
    const role = question.type === 'multi' ? 'checkbox' : 'radio';
    return this.app.getByRole(role, getOptionText(question, key));
  }

  getFlag(): Locator {
    return this.app.getByRole('switch', this.app.t('runner.flag'));
  }

  async identifyQuestion(): Promise<Question> {
    const screenText = collapseWhitespace(await this.app.topLayer.innerText());
    const isShown = (text: string): boolean => screenText.includes(collapseWhitespace(text));
    const question = (await this.loadBank()).find(
      ({ stem, options }) => isShown(stem) && options.every(option => isShown(option.text)),
    );
    if (!question) {
      throw new Error(`No question of the bank matches screenText="${screenText}"`);
    }
    return question;
  }

  async answerQuestion(verdict: Verdict): Promise<Question> {
    const question = await this.identifyQuestion();
    for (const key of chooseKeys(question, verdict)) {
      await this.getOption(question, key).check();
    }
    return question;
  }

  /** Answers consecutive questions from the current one, and stays on the last of them. */
  async answerQuestions(verdicts: Verdict[]): Promise<void> {
    for (const [index, verdict] of verdicts.entries()) {
      if (index > 0) {
        await this.showNextQuestion();
      }
      await this.answerQuestion(verdict);
    }
  }

  async showNextQuestion(): Promise<void> {
    const counter = this.app.getByRole('heading').first();
    const previousText = await counter.innerText();
    await this.app.tapButton(this.app.t('common.next'));
    await expect(counter).not.toHaveText(previousText);
  }

  /** Leaves an untimed attempt for Home. */
  async pauseAttempt(): Promise<void> {
    await this.app.tapButton(this.app.t('runner.close'));
    await this.app.tapButton(this.app.t('runner.pauseAndLeave'));
  }

  /** Submits from the question grid. With unanswered questions, this opens the confirmation. */
  async submitAttempt(): Promise<void> {
    await this.app.tapButton(this.app.t('runner.allQuestions'));
    await expect(this.app.page.getByRole('dialog')).toBeVisible();
    await this.app.tapButton(this.app.t('runner.submit'));
  }

  async submitIncompleteAttempt(): Promise<void> {
    await this.submitAttempt();
    await this.app.tapButton(this.app.t('runner.submitAnyway'));
  }

  private async waitForQuestion(): Promise<void> {
    await expect(this.getFlag()).toBeVisible();
  }

  /** Repeats the app's latest request for questions without its cursor, to get the answer keys. */
  private async loadBank(): Promise<Question[]> {
    if (!this.bank) {
      const request = this.bankRequest!;
      const url = new URL(request.url());
      url.searchParams.delete('since');
      const response = await fetch(url, { headers: request.headers() });
      this.bank = (await response.json()).questions as Question[];
    }
    return this.bank;
  }
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
