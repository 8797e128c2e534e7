import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '../../../test/clock';
import { SERVER_URL } from '../../../test/fakeDevice/FakeDevice';
import { LINK_TOKEN, SIGN_IN_CODE } from '../../../test/fakeServer/authRoutes';
import {
  flushUpdates,
  killApp,
  renderApp,
  renderScenario,
  skipTime,
} from '../../../test/renderApp';
import { enterText, pressButton, requestSignInEmail, signOut } from '../../../test/userActions';

async function renderInbox() {
  const scenario = await renderScenario({ isSignedIn: false });
  await requestSignInEmail(scenario.user.profile.email);
  return scenario;
}

describe('the sign-in code', () => {
  it('takes a returning user to Home', async () => {
    await renderInbox();

    await enterText('Six-digit code', SIGN_IN_CODE);

    expect(screen.getByText('Start simulation')).toBeOnTheScreen();
  });

  it('can be pasted with spaces', async () => {
    await renderInbox();

    await enterText('Six-digit code', [...SIGN_IN_CODE].join(' '));

    expect(screen.getByText('Start simulation')).toBeOnTheScreen();
  });

  it('shows an error when it is wrong', async () => {
    await renderInbox();

    await enterText('Six-digit code', '999999');

    expect(screen.getByRole('alert')).toHaveTextContent(/^That code or link isn't right/);
  });

  it('asks for a new e-mail when it has expired', async () => {
    const { server } = await renderInbox();
    server.database.signInRequests.clear();

    await enterText('Six-digit code', SIGN_IN_CODE);

    expect(screen.getByRole('alert')).toHaveTextContent(/^This sign-in has expired/);
  });

  it('can be retried after a connection failure', async () => {
    const { server } = await renderInbox();
    server.setMode({ type: 'offline' });
    await enterText('Six-digit code', SIGN_IN_CODE);
    server.resetModes();

    await pressButton('Retry');

    expect(screen.getByText('Start simulation')).toBeOnTheScreen();
  });

  it('can be entered after a restart', async () => {
    const { device } = await renderInbox();
    await killApp(device);
    await renderApp(device);

    await enterText('Six-digit code', SIGN_IN_CODE);

    expect(screen.getByText('Start simulation')).toBeOnTheScreen();
  });

  it('can be sent again after 45 seconds', async () => {
    const { server } = await renderInbox();
    await skipTime(45 * SECOND_MS);

    await pressButton('Send again');

    expect(server.countRequests('POST /auth/email/start')).toBe(2);
    expect(screen.getByText('Send again in 0:45')).toBeOnTheScreen();
  });
});

describe.each([`${SERVER_URL}/auth/link`, 'cumulo://auth/link'])('the sign-in link %s', baseUrl => {
  const url = `${baseUrl}?token=${LINK_TOKEN}`;

  it('signs in from a warm start', async () => {
    const { device } = await renderInbox();

    await flushUpdates(() => device.links.emit(url));

    expect(screen.getByText('Start simulation')).toBeOnTheScreen();
  });

  it('signs in from a cold start', async () => {
    const { device } = await renderInbox();
    await killApp(device);
    device.links.initialUrl = url;

    await renderApp(device);

    expect(screen.getByText('Start simulation')).toBeOnTheScreen();
  });

  it('is refused on a phone that did not request it', async () => {
    const { device } = await renderScenario({ isSignedIn: false });

    await flushUpdates(() => device.links.emit(url));

    expect(screen.getByText(/^That link has expired or is for another phone/)).toBeOnTheScreen();
  });

  it('has no effect at sign-out when it launched a signed-in app', async () => {
    const { device } = await renderScenario();
    await killApp(device);
    device.links.initialUrl = url;
    await renderApp(device);

    await signOut();

    expect(screen.queryByText(/^That link has expired/)).not.toBeOnTheScreen();
  });
});
