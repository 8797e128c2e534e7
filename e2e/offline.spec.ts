import { expect, test } from './fixtures';
import { buildVerdicts } from './support/answers';

test.describe('after a cold start in airplane mode with the download', () => {
  test.beforeEach(async ({ app, server }) => {
    const account = await server.seedAccount({ isPremium: true });
    await account.uploadAttempt((await account.listQuestions()).slice(0, 2), 'wrong');
    await app.signIn();
    await expect(app.getRow('Review mistakes (2)')).toBeVisible();
    await app.downloadBank();
    await app.network.goOffline();
    await app.restartApp();
    await expect(app.getAlert("You're offline.")).toBeVisible();
  });

  test('a full simulation runs through to its review', async ({ app }) => {
    await app.runner.startSimulation({ length: 65 });
    await app.runner.answerQuestion('wrong');
    await app.runner.submitIncompleteAttempt();

    await app.tapButton('Review answers');

    await expect(app.getByRole('heading', 'Question 1 of 65')).toBeVisible();
    await expect(app.getByText('Your answer · wrong')).toBeVisible();
  });

  test('a quick practice is scored and appears on Progress', async ({ app, clock }) => {
    await app.runner.startQuickPractice();
    await app.runner.answerQuestions(buildVerdicts(8, 2));
    await clock.advanceTime({ minutes: 5 });

    await app.tapButton('Submit');
    await app.tapButton('Done');
    await app.openTab('Progress');

    await expect(app.getByRole('img', /oldest to newest: 0%, 80%\./)).toBeVisible();
  });

  test('a redo draws the open mistakes', async ({ app }) => {
    await app.runner.startRedo();
    await app.runner.answerQuestions(['correct', 'correct']);

    await app.tapButton('Submit');

    await expect(app.getByRole('img', '100%, 2 of 2')).toBeVisible();
  });

  test('a domain practice draws from one domain', async ({ app }) => {
    await app.tapRow('Review mistakes (2)');
    await app.tapButton('Practice this domain');

    await app.runner.submitIncompleteAttempt();

    await expect(app.getByRole('group', /: 0 of 10 correct/)).toBeVisible();
  });
});
