import { expect, test } from './fixtures';

test.beforeEach(async ({ app, server }) => {
  await server.seedAccount();
  await app.signIn();
  await app.runner.startSimulation({ length: 10, isTimed: true });
});

test('a restart keeps the answers, flags and deadline of an attempt', async ({ app, clock }) => {
  const question = await app.runner.answerQuestion('correct');
  await app.runner.showNextQuestion();
  await app.runner.getFlag().check();

  await clock.advanceTime({ minutes: 4 });
  await app.restartApp();
  await app.tapButton('Resume');

  await expect(app.getByRole('heading', 'Question 2 of 10')).toBeVisible();
  await expect(app.getByRole('timer', '11:00 left')).toBeVisible();
  await expect(app.runner.getFlag()).toBeChecked();
  await app.tapButton('Previous');
  for (const key of question.correctKeys) {
    await expect(app.runner.getOption(question, key)).toBeChecked();
  }
});

test('a launch after the deadline submits the attempt as expired', async ({ app, clock }) => {
  await app.runner.answerQuestion('correct');
  await app.terminateApp();

  await clock.advanceTime({ hours: 2 });
  await app.launchApp();

  await expect(app.getAlert('Time ran out.')).toBeVisible();
  await expect(app.getByRole('img', '10%, 1 of 10')).toBeVisible();
  await expect(app.getByText(/Time used 15 min$/)).toBeVisible();
});
