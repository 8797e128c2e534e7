import { expect, test } from './fixtures';
import { buildVerdicts } from './support/answers';
import { attachVirtualAuthenticator } from './support/virtualAuthenticator';

// The same 70% is at one certification's pass mark and under the other's.
for (const { name, expectedVerdict, expectedXp } of [
  { name: 'Cloud Practitioner', expectedVerdict: 'Passed', expectedXp: 96 },
  { name: 'Solutions Architect Associate', expectedVerdict: 'Not passed', expectedXp: 76 },
]) {
  test(`a new user signs in by code and finishes a ${name} exam`, async ({ app, clock }) => {
    await app.signIn();
    await app.tapRow(name, 'radio');
    await app.tapButton('Continue');
    await expect(app.getByRole('heading', name)).toBeVisible();

    await app.runner.startSimulation({ length: 10 });
    await app.runner.answerQuestions(buildVerdicts(7, 3));
    await clock.advanceTime({ minutes: 8 });
    await app.tapButton('Submit');
    await expect(app.getByRole('heading', expectedVerdict)).toBeVisible();

    await app.tapRow('Wrong 3', 'radio');
    await app.tapButton('Review answers');
    await expect(app.getByRole('heading', 'Question 8 of 10')).toBeVisible();
    await expect(app.getByText('Your answer · wrong')).toBeVisible();

    await app.tapButton('Back');
    await app.tapButton('Done');
    await expect(app.getByText(`${expectedXp} XP this week`)).toBeVisible();
    await expect(app.getRow('Review mistakes (3)')).toBeVisible();
  });
}

test('a malformed address gets an error at its field', async ({ app }) => {
  await app.launchApp();

  await app.requestCode('learner@');

  await expect(app.getAlert('Enter a valid e-mail address.')).toBeVisible();
});

test('a wrong code is refused, and the right one then signs in', async ({ app }) => {
  await app.launchApp();
  await app.requestCode();

  await app.enterCode('123456');
  await expect(app.getAlert("That code or link isn't right.")).toBeVisible();
  await app.enterCode();

  await expect(app.getByRole('heading', 'Which exam are you preparing for?')).toBeVisible();
});

test('a code is refused after its request has expired', async ({ app, clock }) => {
  await app.launchApp();
  await app.requestCode();
  await expect(app.getByRole('heading', 'Check your inbox')).toBeVisible();

  await clock.advanceTime({ minutes: 15 });
  await app.enterCode();

  await expect(app.getAlert('This sign-in has expired.')).toBeVisible();
});

test('Retry continues a sign-in after the server was unreachable', async ({ app }) => {
  await app.launchApp();
  await app.network.abortRequests('/auth/email/start');
  await app.requestCode();
  await expect(app.getAlert("We couldn't reach Cumulo.")).toBeVisible();

  await app.network.restoreRequests();
  await app.tapButton('Retry');

  await expect(app.getByRole('heading', 'Check your inbox')).toBeVisible();
});

test('a session that was idle for 31 days returns to Welcome', async ({ app, server, clock }) => {
  await server.seedAccount();
  await app.signIn();
  await app.terminateApp();

  await clock.advanceTime({ days: 31 });
  await app.launchApp();

  await expect(app.getAlert('Your session has ended.')).toBeVisible();
});

test.describe('with a passkey', () => {
  test.beforeEach(async ({ app, page, server }) => {
    await attachVirtualAuthenticator(page);
    await server.seedAccount({ totalXp: 250 });
    await app.signIn();
    await app.openTab('Profile');
    await app.addPasskey();
  });

  test('the passkey signs in to its account', async ({ app }) => {
    await app.tapButton('Back');
    await app.signOut();

    await app.tapButton('Sign in with a passkey');

    await expect(app.getByText('250 XP')).toBeVisible();
  });

  test('a removed passkey no longer signs in', async ({ app }) => {
    await app.tapRow('Remove the passkey');
    await app.tapButton('Remove passkey');
    await expect(app.getByRole('heading', 'No passkeys yet')).toBeVisible();
    await app.tapButton('Back');
    await app.signOut();

    await app.tapButton('Sign in with a passkey');

    await expect(app.getAlert("We don't recognize that passkey.")).toBeVisible();
  });
});
