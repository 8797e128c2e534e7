import { completeAttempt, listSyncStatuses, PERFECT_QUICK_XP } from '../../../test/accountActions';
import { advanceTime, flushPromises, HOUR_MS, SECOND_MS } from '../../../test/clock';
import type { ServerMode } from '../../../test/fakeServer/FakeServer';
import {
  launchDownloadScenario,
  launchScenario,
  launchSession,
  signIn,
} from '../../../test/launchAccount';
import { createScenario } from '../../../test/scenario';

async function queueAttempts(attemptCount: number) {
  const scenario = await launchScenario();
  scenario.server.setMode({ type: 'offline' });
  for (let index = 0; index < attemptCount; index++) {
    await completeAttempt(scenario.account);
  }
  scenario.server.resetModes();
  return scenario;
}

describe('restoring', () => {
  it('is signed out without credentials', async () => {
    const session = await launchSession(createScenario({ isSignedIn: false }).device);

    expect(session.observable.getState()).toEqual({ status: 'signedOut', endReason: null });
  });

  it('discards credentials that outlived an uninstall', async () => {
    const { device } = createScenario();
    device.storage.entries.clear();

    const session = await launchSession(device);

    expect(session.observable.getState().status).toBe('signedOut');
    expect(device.tokenStorage.credentials).toBeNull();
  });

  it.each<ServerMode>([
    { type: 'offline' },
    { type: 'error', status: 500 },
    { type: 'captivePortal', status: 401 },
  ])('stays signed in after the failure %j', async mode => {
    const { device, server } = createScenario();
    server.setMode(mode);

    const session = await launchSession(device);

    expect(session.observable.getState().status).toBe('signedIn');
  });

  it('keeps the session token out of unencrypted storage', async () => {
    const { account, device } = await launchScenario();

    expect([...device.storage.entries].join()).not.toContain(account.api.sessionToken);
  });
});

describe('an expired token', () => {
  it('ends the session', async () => {
    const { device, server } = createScenario();
    server.database.expireSessions();

    const session = await launchSession(device);

    expect(session.observable.getState()).toEqual({ status: 'signedOut', endReason: 'expired' });
    expect(device.tokenStorage.credentials).toBeNull();
  });

  it("keeps a full queue for the user's next sign-in", async () => {
    const scenario = await queueAttempts(5);
    scenario.server.database.expireSessions();
    await advanceTime(HOUR_MS);
    expect(scenario.session.observable.getState().status).toBe('signedOut');

    await signIn(scenario);

    expect(scenario.user.getProgress().totalXp).toBe(5 * PERFECT_QUICK_XP);
  });

  it('does not end the next session when its 401 arrives late', async () => {
    const scenario = await launchScenario();
    const { device, server, session } = scenario;
    server.database.expireSessions();
    server.setMode({ type: 'delay', delayMs: SECOND_MS }, 'GET /ai/usage');
    device.enterForeground();
    await flushPromises();
    await signIn(scenario);

    await advanceTime(SECOND_MS);

    expect(session.observable.getState().status).toBe('signedIn');
  });
});

describe('signing out', () => {
  it("revokes the server's session", async () => {
    const { account, server, session } = await launchScenario();

    await session.signOut(account);
    await flushPromises();

    expect(server.database.usersBySessionToken.size).toBe(0);
  });

  it('works offline', async () => {
    const { account, device, session } = await launchScenario();
    device.network.setOnline(false);

    await session.signOut(account);

    expect(device.tokenStorage.credentials).toBeNull();
  });

  it('reports no storage failure when the reminder cannot be cancelled', async () => {
    const { account, device, session } = await launchScenario();
    jest
      .spyOn(device.reminders, 'cancelReminder')
      .mockRejectedValue(new Error('Cancellation failed'));

    await session.signOut(account);

    expect(session.observable.getState().status).toBe('signedOut');
  });

  it('stops synchronizing', async () => {
    const { account, device, server, session } = await queueAttempts(1);

    await session.signOut(account);
    device.enterForeground();
    await advanceTime(HOUR_MS);

    expect(server.countRequests('POST /attempts')).toBe(1);
  });
});

describe('another account on the same phone', () => {
  async function switchAccount() {
    const scenario = await queueAttempts(2);
    await scenario.account.exam.startAttempt({ mode: 'quick' });
    await scenario.session.signOut(scenario.account);
    const otherUser = scenario.server.database.createUser();
    return { ...scenario, otherUser, otherAccount: await signIn({ ...scenario, user: otherUser }) };
  }

  it("sees none of the first account's attempts", async () => {
    const { otherAccount } = await switchAccount();

    expect(otherAccount.store.state).toMatchObject({ attempts: [], activeAttempt: null });
  });

  it("does not upload the first account's queue", async () => {
    const { user, otherUser } = await switchAccount();

    await advanceTime(HOUR_MS);

    expect([...user.attempts, ...otherUser.attempts]).toEqual([]);
  });

  it.each(['signOut', 'deleteAccount'] as const)(
    "leaves the first account's queue after its own %s",
    async methodName => {
      const scenario = await switchAccount();

      await scenario.session[methodName](scenario.otherAccount);

      expect(listSyncStatuses(await signIn(scenario))).toEqual(['synced', 'synced']);
    },
  );
});

describe('deleting the account', () => {
  it('removes the credentials and every record from the device', async () => {
    const { account, device, session } = await launchDownloadScenario();
    await completeAttempt(account);

    await session.deleteAccount(account);

    expect(await device.storage.getAllKeys()).toEqual([]);
    expect(device.tokenStorage.credentials).toBeNull();
  });

  it('stores nothing from a response that arrives afterwards', async () => {
    const { account, device, server, session } = await launchScenario();
    server.setMode({ type: 'delay', delayMs: SECOND_MS }, 'POST /attempts');
    await completeAttempt(account);

    await session.deleteAccount(account);
    await advanceTime(SECOND_MS);

    expect(await device.storage.getAllKeys()).toEqual([]);
  });

  it("removes the records from the user's other phone at its next request", async () => {
    const { device, session, user } = await queueAttempts(1);
    user.isDeleted = true;

    device.enterForeground();
    await flushPromises();

    expect(session.observable.getState()).toEqual({ status: 'signedOut', endReason: 'deleted' });
    expect(await device.storage.getAllKeys()).toEqual([]);
  });

  it('keeps the records when the server fails', async () => {
    const { account, device, server, session } = await queueAttempts(1);
    server.setMode({ type: 'error', status: 500 });

    await expect(session.deleteAccount(account)).rejects.toMatchObject({ status: 500 });

    expect(device.storage.listKeys('/attempts/')).toHaveLength(1);
  });
});
