import { screen } from '@testing-library/react-native';

import { flushUpdates, renderApp, renderScenario } from '../test/renderApp';
import { createScenario } from '../test/scenario';
import { pressButton, selectAnswers, signInByCode, startQuickPractice } from '../test/userActions';

describe('launch', () => {
  it('keeps the splash screen until the session is read', async () => {
    const { device } = createScenario();
    jest.spyOn(device.tokenStorage, 'loadCredentials').mockReturnValue(new Promise(() => {}));

    await renderApp(device);

    expect(device.isSplashScreenVisible).toBe(true);
  });

  it('hides the splash screen without a response from the server', async () => {
    const { device, server } = createScenario();
    server.setMode({ type: 'delay', delayMs: Infinity });

    await renderApp(device);

    expect(device.isSplashScreenVisible).toBe(false);
  });

  it('offers Retry when storage cannot be read', async () => {
    const { device } = createScenario();
    device.storage.isUnreadable = true;
    await renderApp(device);
    expect(screen.getByText(/^Cumulo couldn't use this phone's storage/)).toBeOnTheScreen();
    device.storage.isUnreadable = false;

    await pressButton('Retry');

    expect(screen.getByText('Start simulation')).toBeOnTheScreen();
  });
});

describe('a rendering error', () => {
  it('shows an error screen whose Retry restores the app', async () => {
    const { device } = createScenario({ isSignedIn: false });
    const consoleError = jest.mocked(console.error).mockImplementation(() => {});
    const isSupported = jest.spyOn(device.passkeys, 'isSupported').mockImplementation(() => {
      throw new Error('isSupported failed');
    });
    await renderApp(device);
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    isSupported.mockRestore();
    consoleError.mockClear();

    await pressButton('Retry');

    expect(screen.getByText('E-mail me a sign-in link')).toBeOnTheScreen();
  });
});

describe('a refused token', () => {
  async function expireDuringAttempt() {
    const scenario = await renderScenario();
    await startQuickPractice();
    await selectAnswers({ correctCount: 1 });
    scenario.server.database.expireSessions();
    await flushUpdates(() => scenario.device.enterForeground());
    return scenario;
  }

  it('returns to Welcome with the reason', async () => {
    await expireDuringAttempt();

    expect(screen.getByText(/^Your session has ended/)).toBeOnTheScreen();
  });

  it('keeps the unfinished attempt for the next sign-in', async () => {
    const { user } = await expireDuringAttempt();

    await signInByCode(user.profile.email);

    expect(screen.getByText(/1 of 10 answered/)).toBeOnTheScreen();
  });
});
