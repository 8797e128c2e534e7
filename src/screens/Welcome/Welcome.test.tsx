import { screen } from '@testing-library/react-native';

import { SECOND_MS, START_TIME } from '../../../test/clock';
import { SERVER_URL } from '../../../test/fakeDevice/FakeDevice';
import { PASSKEY_ID } from '../../../test/fakeDevice/FakePasskeys';
import { renderApp, renderScenario } from '../../../test/renderApp';
import { createScenario } from '../../../test/scenario';
import { pressButton, pressControl, requestSignInEmail } from '../../../test/userActions';
import { ptBR } from '../../i18n/locales/ptBR';

const SIGNED_OUT = { isSignedIn: false };

describe('Welcome', () => {
  it('sends the e-mail to the trimmed address', async () => {
    const { server } = await renderScenario(SIGNED_OUT);

    await requestSignInEmail(' learner@example.com ');

    expect(screen.getByText('Check your inbox')).toBeOnTheScreen();
    expect([...server.database.signInRequests.values()]).toEqual([
      { email: 'learner@example.com', locale: 'en' },
    ]);
  });

  it('marks a malformed address and keeps it', async () => {
    await renderScenario(SIGNED_OUT);

    await requestSignInEmail('learner@');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a valid e-mail address.');
    expect(screen.getByDisplayValue('learner@')).toBeOnTheScreen();
  });

  it('is busy during a slow request', async () => {
    const { server } = await renderScenario(SIGNED_OUT);
    server.setMode({ type: 'delay', delayMs: SECOND_MS });

    await requestSignInEmail('learner@example.com');

    expect(screen.getByRole('button', { name: 'E-mail me a sign-in link' })).toBeBusy();
  });

  it('offers Retry when the server is unreachable', async () => {
    const { server } = await renderScenario(SIGNED_OUT);
    server.setMode({ type: 'offline' });
    await requestSignInEmail('learner@example.com');
    expect(screen.getByText(/^We couldn't reach Cumulo/)).toBeOnTheScreen();
    server.resetModes();

    await pressButton('Retry');

    expect(screen.getByText('Check your inbox')).toBeOnTheScreen();
  });

  it('explains a rate limit', async () => {
    const { server } = await renderScenario(SIGNED_OUT);
    server.setMode({ type: 'error', status: 429, code: 'rate_limited' });

    await requestSignInEmail('learner@example.com');

    expect(screen.getByText(/^Too many tries/)).toBeOnTheScreen();
  });

  it("opens the server's privacy page", async () => {
    const { device } = await renderScenario(SIGNED_OUT);

    await pressControl('link', 'Privacy Policy');

    expect(device.links.openedUrls).toEqual([`${SERVER_URL}/privacy`]);
  });

  it("follows the device's language", async () => {
    const { device } = createScenario(SIGNED_OUT);
    device.languages = ['pt-BR'];

    await renderApp(device);

    expect(screen.getByText(ptBR.welcome.valueLine)).toBeOnTheScreen();
  });
});

describe('passkey sign-in', () => {
  it('opens Home with a registered passkey', async () => {
    const { user } = await renderScenario(SIGNED_OUT);
    user.passkeys.push({ id: PASSKEY_ID, createdAt: START_TIME, lastUsedAt: null });

    await pressButton('Sign in with a passkey');

    expect(screen.getByText('Start simulation')).toBeOnTheScreen();
  });

  it('explains an unknown passkey', async () => {
    await renderScenario(SIGNED_OUT);

    await pressButton('Sign in with a passkey');

    expect(screen.getByText(/^We don't recognize that passkey/)).toBeOnTheScreen();
  });

  it('shows no error when the prompt is dismissed', async () => {
    const { device } = await renderScenario(SIGNED_OUT);
    device.passkeys.isPromptDismissed = true;

    await pressButton('Sign in with a passkey');

    expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
  });

  it('is not offered on a phone without passkeys', async () => {
    const { device } = createScenario(SIGNED_OUT);
    device.passkeys.isAvailable = false;

    await renderApp(device);

    expect(screen.queryByText('Sign in with a passkey')).not.toBeOnTheScreen();
  });
});
