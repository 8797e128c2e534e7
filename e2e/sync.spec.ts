import { expect, test } from './fixtures';
import { buildVerdicts } from './support/answers';

test('a second device restores history, mistakes, XP and streak', async ({
  app,
  secondApp,
  server,
  clock,
}) => {
  const account = await server.seedAccount();
  await account.uploadAttempt((await account.listQuestions()).slice(0, 2), 'wrong');
  await clock.advanceTime({ days: 1 });
  await app.signIn();
  await app.runner.startSimulation({ length: 10 });
  await app.runner.answerQuestions(buildVerdicts(7, 3));
  await clock.advanceTime({ minutes: 5 });
  await app.tapButton('Submit');
  await expect.poll(() => account.listAttempts()).toHaveLength(2);

  await secondApp.signIn();

  await expect(secondApp.getByText('100 XP')).toBeVisible();
  await expect(secondApp.getByRole('img', '2-day streak')).toBeVisible();
  await expect(secondApp.getRow('Review mistakes (5)')).toBeVisible();
  await secondApp.tapButton('See all');
  await expect(secondApp.getRow('Not passed · Yesterday')).toBeVisible();
  await secondApp.tapRow('Simulation · 10');
  await expect(secondApp.getByRole('img', '70%, 7 of 10')).toBeVisible();
});

test("the open ranking updates on another user's upload", async ({ app, server }) => {
  await server.seedAccount({ totalXp: 50, weeklyXp: 50 });
  const otherAccount = await server.seedAccount({
    email: 'other@example.com',
    displayName: 'coldstart',
  });
  await app.signIn();
  await app.openTab('Ranking');
  await expect(app.getByRole('group', 'Position 1, You, Bronze, 50 XP')).toBeVisible();

  await otherAccount.uploadAttempt((await otherAccount.listQuestions()).slice(0, 10), 'correct');

  await expect(app.getByRole('group', 'Position 1, coldstart, Bronze, 120 XP')).toBeVisible();
  await expect(app.getByRole('group', 'Position 2, You, Bronze, 50 XP')).toBeVisible();
});
