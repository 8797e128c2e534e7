import { advanceTime, flushPromises, SECOND_MS } from '../../../test/clock';
import { launchAccount, launchScenario } from '../../../test/launchAccount';
import { ConnectionError } from '../api/ApiError';

describe('ProfileSync', () => {
  it('applies a preference at once while offline', async () => {
    const { account, device } = await launchScenario();
    device.network.setOnline(false);

    account.profileSync.updatePreferences({ locale: 'es' });

    expect(account.store.state.profile.locale).toBe('es');
  });

  it('sends an offline preference after a restart', async () => {
    const { account, device, server, user } = await launchScenario();
    server.setMode({ type: 'offline' });
    account.profileSync.updatePreferences({ reminderTime: '08:30' });
    await flushPromises();
    server.resetModes();

    await launchAccount(device);

    expect(user.profile.reminderTime).toBe('08:30');
  });

  it('keeps a preference that changed during a slow profile request', async () => {
    const { account, device, server, user } = await launchScenario();
    server.setMode({ type: 'delay', delayMs: SECOND_MS }, 'GET /profile');
    device.enterForeground();
    await flushPromises();

    account.profileSync.updatePreferences({ locale: 'es' });
    await advanceTime(SECOND_MS);

    expect([account.store.state.profile.locale, user.profile.locale]).toEqual(['es', 'es']);
  });

  it('receives a change made on another phone', async () => {
    const { account, user } = await launchScenario();
    user.profile = { ...user.profile, displayName: 'Cloud fan' };

    await account.syncAccount();

    expect(account.store.state.profile.displayName).toBe('Cloud fan');
  });

  it('keeps the display name when the server cannot confirm a new one', async () => {
    const { account, server, user } = await launchScenario();
    server.setMode({ type: 'offline' });

    await expect(account.profileSync.updateProfile({ displayName: 'Cloud fan' })).rejects.toThrow(
      ConnectionError,
    );

    expect(account.store.state.profile).toEqual(user.profile);
  });
});
