import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { DEFAULT_EMAIL, SIGN_IN_CODE } from './DevServer';
import { ExamRunner } from './ExamRunner';
import { Network } from './Network';
import { waitForStorageWrites } from './deviceStorage';

type Role = Parameters<Page['getByRole']>[0];

/** Drives the app on one device, by roles and names. */
export class App {
  readonly runner: ExamRunner;
  readonly network: Network;
  /** The open sheet or dialog, and otherwise the screen. */
  readonly topLayer: Locator;

  constructor(
    readonly page: Page,
    readonly t: TFunction,
  ) {
    this.topLayer = page.locator('#root, [aria-modal]').last();
    this.network = new Network(page);
    this.runner = new ExamRunner(this);
  }

  getByRole(role: Role, name?: string | RegExp): Locator {
    return this.topLayer.getByRole(role, { name, exact: true });
  }

  /** Matches part of the name, since a row's name also has its subtitle. */
  getRow(title: string, role: Role = 'button'): Locator {
    return this.topLayer.getByRole(role, { name: title });
  }

  /** Skips covered screens, which stay in the DOM. */
  getByText(text: string | RegExp): Locator {
    return this.topLayer.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Returns the notice, field error or toast that contains `message`. */
  getAlert(message: string): Locator {
    return this.getByRole('alert').filter({ hasText: message });
  }

  async tapButton(name: string): Promise<void> {
    await this.getByRole('button', name).click();
  }

  async tapRow(title: string, role?: Role): Promise<void> {
    await this.getRow(title, role).click();
  }

  async openTab(name: 'Home' | 'Ranking' | 'Progress' | 'Profile'): Promise<void> {
    await this.getByRole('tab', this.t(`tabs.${name}`)).click();
  }

  /** Scrolls until the end stays in view, since a virtualized list grows as it scrolls. */
  async scrollToEnd(): Promise<void> {
    await expect.poll(() => this.topLayer.evaluate(scrollDescendantsToEnd)).toBe(0);
  }

  /** A cold start. The query string of `url` selects the outcomes of the preview's stand-ins. */
  async launchApp(url = '/'): Promise<void> {
    await this.page.goto(url);
  }

  async terminateApp(): Promise<void> {
    await waitForStorageWrites(this.page);
    await this.page.goto('about:blank');
  }

  async restartApp(): Promise<void> {
    await this.terminateApp();
    await this.launchApp();
  }

  async requestCode(email = DEFAULT_EMAIL): Promise<void> {
    await this.getByRole('textbox', this.t('welcome.email')).fill(email);
    await this.tapButton(this.t('welcome.sendLink'));
  }

  async enterCode(code = SIGN_IN_CODE): Promise<void> {
    await this.getByRole('textbox', this.t('inbox.code')).fill(code);
  }

  async signIn({ email, url }: { email?: string; url?: string } = {}): Promise<void> {
    await this.launchApp(url);
    await this.requestCode(email);
    await this.enterCode();
    await expect(this.getByRole('heading', this.t('inbox.title'))).toBeHidden();
  }

  /** Starts on Profile, and needs a virtual authenticator. */
  async addPasskey(): Promise<void> {
    await this.tapRow(this.t('passkeys.title'));
    await this.tapButton(this.t('passkeys.add'));
    await expect(this.getByText(this.t('passkeys.neverUsed'))).toBeVisible();
  }

  /** Starts on Profile. */
  async signOut(): Promise<void> {
    await this.tapRow(this.t('signOut.action'));
    await expect(this.page.getByRole('dialog')).toBeVisible();
    await this.tapButton(this.t('signOut.action'));
  }

  /** From Home, opens the Results of the most recent attempt. */
  async openLatestResults(): Promise<void> {
    await this.getRow(this.t('format.today')).first().click();
  }

  /** From Home, opens the review of the most recent attempt's first question. */
  async openLatestReview(): Promise<void> {
    await this.openLatestResults();
    await this.tapButton(this.t('results.reviewAnswers'));
  }

  /** Ends on Profile. */
  async downloadBank(): Promise<void> {
    await this.openTab('Profile');
    await this.tapRow(this.t('download.title'), 'switch');
    await expect(this.getRow(this.t('download.updatedToday'), 'switch')).toBeChecked();
  }
}

/** Runs in the page. Returns the distance scrolled, in pixels. */
function scrollDescendantsToEnd(layer: Element): number {
  let distance = 0;
  for (const element of layer.querySelectorAll('div')) {
    if (getComputedStyle(element).overflowY === 'auto') {
      const previousTop = element.scrollTop;
      element.scrollTop = element.scrollHeight;
      distance += element.scrollTop - previousTop;
    }
  }
  return distance;
}
