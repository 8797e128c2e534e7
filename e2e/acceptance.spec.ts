import { utc } from '@date-fns/utc';
import { nextMonday } from 'date-fns/nextMonday';
import { startOfDay } from 'date-fns/startOfDay';
import { subMinutes } from 'date-fns/subMinutes';

import { expect, test } from './fixtures';
import { buildVerdicts } from './support/answers';

test('1. a new account starts at Bronze with 0 XP and no attempts', async ({ app, server }) => {
  await server.seedAccount();

  await app.signIn();

  await expect(app.getByRole('img', 'Bronze badge')).toBeVisible();
  await expect(app.getByText('0 XP')).toBeVisible();
  await expect(app.getByText('No attempts yet. Start your first practice.')).toBeVisible();
});

test('2. the 65-question length opens the Paywall for a free user', async ({ app, server }) => {
  await server.seedAccount();
  await app.signIn();
  await app.tapRow('Start simulation');

  await app.tapRow('65 questions, Premium', 'radio');

  await expect(app.getByRole('heading', 'Practice the whole exam, anywhere.')).toBeVisible();
});

test('3. a choose-two question blocks a third option and gives no partial credit', async ({
  app,
  server,
}) => {
  const account = await server.seedAccount({ isPremium: true });
  const questions = await account.listQuestions();
  const question = questions.find(({ correctKeys }) => correctKeys.join() === 'B,D')!;
  // A redo of the only mistake draws exactly this question.
  await account.uploadAttempt([question], 'wrong');
  await app.signIn();
  await app.runner.startRedo();
  await expect(app.getByText('Choose 2')).toBeVisible();

  for (const key of ['B', 'C', 'D']) {
    await app.runner.getOption(question, key).click();
  }
  await expect(app.getAlert('Select exactly 2')).toBeVisible();
  await expect(app.runner.getOption(question, 'D')).not.toBeChecked();
  await app.tapButton('Submit');

  await expect(app.getByRole('img', '0%, 0 of 1')).toBeVisible();
  await expect(app.getRow('Question 1')).toHaveAccessibleName(/, Wrong$/);
});

test('4. 7 correct and 3 wrong answers pass with 70% and 96 XP', async ({ app, server, clock }) => {
  const account = await server.seedAccount();
  await app.signIn();
  await app.runner.startSimulation({ length: 10 });

  await app.runner.answerQuestions(buildVerdicts(7, 3));
  await clock.advanceTime({ minutes: 5 });
  await app.tapButton('Submit');

  await expect(app.getByRole('img', '70%, 7 of 10')).toBeVisible();
  await expect(app.getByRole('heading', 'Passed')).toBeVisible();
  await expect(app.getByRole('img', '+96 XP')).toBeVisible();
  await expect.poll(() => account.getProgress()).toMatchObject({ totalXp: 96 });
});

test('5. a timed attempt is submitted as expired after 15 minutes', async ({
  app,
  server,
  clock,
}) => {
  const account = await server.seedAccount();
  await app.signIn();
  await app.runner.startSimulation({ length: 10, isTimed: true });
  await expect(app.getByRole('timer', '15:00 left')).toBeVisible();
  await app.runner.answerQuestion('correct');

  await clock.advanceTime({ minutes: 14, seconds: 59 });
  await expect(app.getByRole('timer', '0:01 left')).toBeVisible();
  await clock.advanceTime({ seconds: 1 });

  await expect(app.getByRole('heading', 'Results')).toBeVisible();
  await expect(app.getAlert('Time ran out.')).toBeVisible();
  await expect
    .poll(() => account.listAttempts())
    .toMatchObject([{ state: 'expired', scorePct: 10 }]);
});

test('6. earning 20 XP at 990 XP changes the badge to Silver', async ({ app, server, clock }) => {
  await server.seedAccount({ totalXp: 990 });
  await app.signIn();
  await expect(app.getByRole('img', 'Bronze badge')).toBeVisible();
  await app.runner.startQuickPractice();

  await app.runner.answerQuestions(['correct', 'correct']);
  await clock.advanceTime({ minutes: 5 });
  await app.runner.submitIncompleteAttempt();

  await expect(app.getByRole('heading', 'You reached Silver')).toBeVisible();
  await app.tapButton('Continue');
  await expect(app.getByRole('img', '+20 XP')).toBeVisible();
  await app.tapButton('Done');
  await expect(app.getByRole('img', 'Silver badge')).toBeVisible();
  await expect(app.getByText('1,010 XP')).toBeVisible();
});

// Under 5 seconds a question, a redo earns no XP but still counts toward clearing.
for (const { seconds, expectedXp } of [
  { seconds: 30, expectedXp: 2 + 15 + 15 },
  { seconds: 2, expectedXp: 2 },
]) {
  test(`7. two correct redos of ${seconds} seconds each clear a mistake`, async ({
    app,
    server,
    clock,
  }) => {
    const account = await server.seedAccount();
    const [question] = await account.listQuestions();
    await account.uploadAttempt([question], 'wrong');
    await app.signIn();

    for (let correctCount = 0; correctCount < 2; correctCount++) {
      await app.tapRow('Review mistakes (1)');
      await expect(app.getRow(`${question.topic}, ${correctCount} of 2 correct`)).toBeVisible();
      await app.tapButton('Redo mistakes');
      await expect(app.getByRole('heading', 'Question 1 of 1')).toBeVisible();
      await app.runner.answerQuestion('correct');
      await clock.advanceTime({ seconds });
      await app.tapButton('Submit');
      await app.tapButton('Done');
    }

    await expect
      .poll(() => account.listAttempts())
      .toMatchObject([{ scorePct: 0 }, { scorePct: 100 }, { scorePct: 100 }]);
    await expect(app.getByText(`${expectedXp} XP`)).toBeVisible();
    await app.tapRow('Review mistakes (0)');
    await expect(app.getByRole('heading', 'No mistakes to review.')).toBeVisible();
  });
}

test('8. a fourth AI explanation shows the limit and sends no request', async ({
  app,
  page,
  server,
}) => {
  const account = await server.seedAccount({ aiUsageCount: 3 });
  const [question] = await account.listQuestions();
  await account.uploadAttempt([question], 'wrong');
  const requestPaths: string[] = [];
  page.on('request', request => requestPaths.push(new URL(request.url()).pathname));
  await Promise.all([page.waitForResponse('**/ai/usage'), app.signIn()]);
  await app.openLatestReview();

  await app.tapButton('Explain with AI');

  await expect(app.getAlert('Daily AI limit reached')).toBeVisible();
  expect(requestPaths).not.toContain('/ai/explain');
});

test('9. an attempt finished offline raises weekly XP after reconnecting', async ({
  app,
  server,
  clock,
}) => {
  const account = await server.seedAccount({ isPremium: true, totalXp: 100, weeklyXp: 100 });
  await app.signIn();
  await app.downloadBank();
  await app.openTab('Home');
  await app.network.goOffline();

  await app.runner.startSimulation({ length: 20 });
  await app.runner.answerQuestions(buildVerdicts(15, 5));
  await clock.advanceTime({ minutes: 10 });
  await app.tapButton('Submit');
  await expect(app.getByRole('img', '75%, 15 of 20')).toBeVisible();
  await expect(app.getAlert('1 attempt will sync later.')).toBeVisible();
  expect(await account.getProgress()).toMatchObject({ weeklyXp: 100 });
  await app.network.goOnline();

  await app.tapButton('Done');
  await app.openTab('Ranking');
  await expect(app.getByRole('group', 'Position 1, You, Bronze, 280 XP')).toBeVisible();
});

test('10. Monday 00:00 UTC resets weekly XP and keeps total XP', async ({ app, server, clock }) => {
  const resetTime = startOfDay(nextMonday(clock.now, { in: utc }));
  await clock.setTime(subMinutes(resetTime, 10));
  await server.seedAccount({ totalXp: 500, weeklyXp: 120 });
  await app.signIn();
  await expect(app.getByText('120 XP this week')).toBeVisible();

  await clock.setTime(resetTime);

  await expect(app.getByText('0 XP this week')).toBeVisible();
  await expect(app.getByText('500 XP')).toBeVisible();
  await app.openTab('Ranking');
  await expect(app.getByRole('heading', 'A new week has begun')).toBeVisible();
});

test('11. buying the monthly plan removes ads and unlocks 65 questions', async ({
  app,
  server,
}) => {
  await server.seedAccount();
  await app.signIn();
  const ad = app.getRow('Go Premium, with no ads');
  await ad.click();

  await app.tapRow('Monthly', 'radio');
  await app.tapButton('Buy monthly for $9.99');

  await expect(app.getRow('Start simulation')).toBeVisible();
  await expect(ad).toBeHidden();
  await app.runner.startSimulation({ length: 65 });
  await expect(app.getByRole('heading', 'Question 1 of 65')).toBeVisible();
});

test('12. deleting the account signs out, and the next sign-in starts empty', async ({
  app,
  server,
}) => {
  await server.seedAccount({ attemptCount: 3 });
  await app.signIn();
  await expect(app.getByRole('heading', 'Recent attempts')).toBeVisible();
  await app.openTab('Profile');

  await app.tapRow('Delete my account and data');
  await app.tapButton('Delete everything');

  await expect(app.getAlert('Your account and its data were deleted.')).toBeVisible();
  await app.requestCode();
  await app.enterCode();
  await app.tapRow('Cloud Practitioner', 'radio');
  await app.tapButton('Continue');
  await expect(app.getByText('0 XP')).toBeVisible();
  await expect(app.getRow('Review mistakes (0)')).toBeVisible();
  await expect(app.getByText('No attempts yet. Start your first practice.')).toBeVisible();
});
