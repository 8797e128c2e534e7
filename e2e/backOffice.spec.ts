import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { test as base, expect } from './fixtures';
import { SIGN_IN_CODE } from './support/DevServer';
import { chooseKeys, getOptionText } from './support/answers';
import { SERVER_URL } from './support/environment';

const EDITOR_EMAIL = 'editor@example.com';
const QUESTION_PATH = '/admin/questions/clf-1.1-001';

/** `editorPage` is signed in as an editor. Its changes to free questions are undone afterwards. */
const test = base.extend<{ editorPage: Page }>({
  editorPage: async ({ context, server }, provide) => {
    await server.seedAccount({ email: EDITOR_EMAIL, isEditor: true });
    const page = await context.newPage();
    await page.setViewportSize({ width: 1280, height: 900 });
    await openPath(page, '/admin');
    await page.getByLabel('Your e-mail address').fill(EDITOR_EMAIL);
    await clickButton(page, 'E-mail me a code');
    await page.getByLabel('Six-digit code').fill(SIGN_IN_CODE);
    await clickButton(page, 'Sign in');
    await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
    const download = await page.request.get(`${SERVER_URL}/admin/files/download?tier=free`);
    // Without its version lines, a download replaces later edits.
    const originalQuestions = (await download.text()).replace(/^ {2}version: \d+\n/gm, '');

    await provide(page);

    await uploadQuestions(page, originalQuestions);
    await expect(page.getByRole('status')).toContainText(/Upload complete|Nothing to change/);
  },
});

async function openPath(page: Page, path: string): Promise<void> {
  await page.goto(SERVER_URL + path);
}

async function clickButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

async function saveQuestion(page: Page): Promise<void> {
  await clickButton(page, 'Save question');
  await expect(page.getByText('Saved as version')).toBeVisible();
}

async function uploadQuestions(page: Page, text: string): Promise<void> {
  const file = { name: 'questions.yaml', mimeType: 'application/yaml', buffer: Buffer.from(text) };
  await openPath(page, '/admin/files');
  await page.getByLabel('Question files').setInputFiles(file);
  await clickButton(page, 'Upload questions');
}

test('the review of a past attempt shows the edited text with the old answer', async ({
  app,
  editorPage,
  server,
}) => {
  const account = await server.seedAccount();
  const [question] = await account.listQuestions();
  const [selectedKey] = chooseKeys(question, 'wrong');
  await account.uploadAttempt([question], 'wrong');
  await app.signIn();
  await app.openLatestReview();
  await expect(app.getByText(getOptionText(question, selectedKey))).toBeVisible();

  await openPath(editorPage, `/admin/questions/${question.id}`);
  await editorPage.getByLabel('Stem').fill('Which reworded benefit applies?');
  await editorPage
    .getByRole('group', { name: `Option ${selectedKey}` })
    .getByLabel('Text')
    .fill('A reworded option');
  await saveQuestion(editorPage);
  await app.restartApp();
  await app.openLatestReview();

  await expect(app.getByText('Which reworded benefit applies?')).toBeVisible();
  await expect(app.topLayer).toContainText(/Your answer · wrong\s*A reworded option/);
  await expect(app.getByText(/updated after you answered it/)).toBeVisible();
});

test('a retired question is not drawn, even from a downloaded bank', async ({
  app,
  editorPage,
  server,
}) => {
  const account = await server.seedAccount({ isPremium: true });
  const questions = await account.listQuestions();
  const [retiredQuestion, liveQuestion] = questions.filter(question => question.isFree);
  // A redo draws every open mistake, so its questions are not left to chance.
  await account.uploadAttempt([retiredQuestion, liveQuestion], 'wrong');
  await app.signIn();
  await expect(app.getRow('Review mistakes (2)')).toBeVisible();
  await app.downloadBank();

  await openPath(editorPage, `/admin/questions/${retiredQuestion.id}`);
  await clickButton(editorPage, 'Retire');
  await expect(editorPage.getByText('This question is retired.')).toBeVisible();
  await app.openTab('Home');
  await app.tapRow('Review mistakes');
  await expect(app.getRow(liveQuestion.topic)).toBeVisible();
  await expect(app.getRow(retiredQuestion.topic)).toBeHidden();
  await app.tapButton('Redo mistakes');

  await expect(app.getByRole('heading', 'Question 1 of 1')).toBeVisible();
  expect((await app.runner.identifyQuestion()).id).toBe(liveQuestion.id);
});

test("resolving a learner's report keeps an unsaved edit", async ({ app, editorPage, server }) => {
  const account = await server.seedAccount();
  const [question] = await account.listQuestions();
  await account.uploadAttempt([question], 'wrong');
  await app.signIn();
  await app.openLatestReview();
  await app.tapButton('Report a problem with this question');
  await app.tapRow("There's a typo", 'radio');
  await app.tapButton('Send report');
  await expect(app.getAlert('An editor will look at your report.')).toBeVisible();
  await openPath(editorPage, `/admin/questions/${question.id}`);
  await editorPage.getByLabel('Topic').fill('An unsaved topic');

  await clickButton(editorPage, 'Resolve');

  await expect(editorPage.getByText('All resolved')).toBeVisible();
  await expect(editorPage.getByLabel('Topic')).toHaveValue('An unsaved topic');
});

test('the preview highlights keywords as they are typed', async ({ editorPage }) => {
  await openPath(editorPage, '/admin/questions/new');

  await editorPage.getByLabel('Explanation').fill('A bucket holds <b>objects</b>.');
  await editorPage.getByLabel('Keywords').fill('bucket\n<b>objects</b>');

  await expect(editorPage.locator('mark')).toHaveText(['bucket', '<b>objects</b>']);
});

test('leaving an unsaved edit asks first', async ({ editorPage }) => {
  await openPath(editorPage, QUESTION_PATH);
  await editorPage.getByLabel('Topic').fill('An unsaved topic');
  const dialogTypes: string[] = [];
  editorPage.once('dialog', dialog => {
    dialogTypes.push(dialog.type());
    return dialog.accept();
  });

  await editorPage.getByRole('link', { name: 'Close' }).click();

  await expect.poll(() => dialogTypes).toEqual(['beforeunload']);
});

test('closing a question returns to the filtered list', async ({ editorPage }) => {
  const firstLink = editorPage.getByRole('table').getByRole('link').first();
  await openPath(editorPage, '/admin/questions');
  await editorPage.getByLabel('Domain').selectOption('Design Resilient Architectures');
  await expect(firstLink).toHaveAttribute('href', /saa-2/);
  await firstLink.click();
  await expect(editorPage.getByText('No changes')).toBeVisible();

  await editorPage.getByRole('link', { name: 'Close' }).click();

  await expect(firstLink).toHaveAttribute('href', /saa-2/);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the pages have no axe violation in ${colorScheme} mode`, async ({ editorPage }) => {
    const pageNames = ['', 'questions', 'questions/new', 'files', 'sign-in', 'unknown'];
    await editorPage.emulateMedia({ colorScheme });

    for (const path of [QUESTION_PATH, ...pageNames.map(name => `/admin/${name}`)]) {
      await openPath(editorPage, path);
      const { violations } = await new AxeBuilder({ page: editorPage }).analyze();
      expect.soft(violations, path).toEqual([]);
    }
  });
}
