import { completeAttempt, listSyncStatuses, PERFECT_QUICK_XP } from '../../../test/accountActions';
import { flushPromises } from '../../../test/clock';
import { launchOffline, launchScenario } from '../../../test/launchAccount';

describe('a failed storage write', () => {
  async function submitOfflineWithFullStorage() {
    const scenario = await launchScenario();
    scenario.server.setMode({ type: 'offline' });
    scenario.device.storage.isFull = true;
    await completeAttempt(scenario.account);
    scenario.device.storage.isFull = false;
    return scenario;
  }

  it('is reported, and keeps the attempt in memory', async () => {
    const { account } = await submitOfflineWithFullStorage();

    expect(account.store.state).toMatchObject({
      hasWriteFailed: true,
      attempts: [{ scorePct: 100 }],
    });
  });

  it('is no longer reported after a successful retry', async () => {
    const { account } = await submitOfflineWithFullStorage();

    await account.store.flushChanges();

    expect(account.store.state.hasWriteFailed).toBe(false);
  });

  it('is repeated with the next change', async () => {
    const { account, device } = await submitOfflineWithFullStorage();

    account.profileSync.updatePreferences({ locale: 'es' });
    await flushPromises();

    expect(listSyncStatuses(await launchOffline(device))).toEqual(['queued']);
  });

  it('does not overwrite a newer value of the same record', async () => {
    const { account, device } = await launchScenario();
    jest.spyOn(device.storage, 'setMany').mockImplementationOnce(async () => {
      account.store.commitChanges({ historyCursor: 2 });
      throw new Error('Storage write failed');
    });

    account.store.commitChanges({ historyCursor: 1 });
    await flushPromises();

    expect((await launchOffline(device)).store.state.historyCursor).toBe(2);
  });

  it('does not prevent the upload', async () => {
    const { account, device, user } = await launchScenario();
    device.storage.isFull = true;

    await completeAttempt(account);

    expect(user.getProgress().totalXp).toBe(PERFECT_QUICK_XP);
  });
});
