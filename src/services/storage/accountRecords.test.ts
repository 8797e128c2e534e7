import { completeAttempt, listSyncStatuses } from '../../../test/accountActions';
import { flushPromises } from '../../../test/clock';
import { buildBank } from '../../../test/factories';
import {
  launchAccount,
  launchDownloadScenario,
  launchOffline,
  launchSession,
  signIn,
} from '../../../test/launchAccount';
import { getRecordKey } from '../../../test/scenario';

const TRUNCATED_JSON = '{"id":';

/** Stores the download and three attempts: one synced, one queued and one unfinished. */
async function storeEveryRecord() {
  const scenario = await launchDownloadScenario();
  const { account, server, device, user } = scenario;
  await completeAttempt(account);
  server.setMode({ type: 'offline' });
  await completeAttempt(account);
  await account.exam.startAttempt({ mode: 'quick' });
  account.profileSync.updatePreferences({ locale: 'es' });
  await flushPromises();
  server.resetModes();
  const corruptRecord = (recordName: string, text = TRUNCATED_JSON) =>
    device.storage.entries.set(getRecordKey(user, recordName), text);
  return { ...scenario, corruptRecord };
}

describe('an unreadable record', () => {
  describe.each([TRUNCATED_JSON, '"another type"'])('with the text %s', text => {
    it.each([
      'pendingPreferences',
      'certifications',
      'entitlement',
      'serverProgress',
      'historyCursor',
      'aiUsage',
      'isDownloadEnabled',
      'activeAttempt',
      'activeQuestions',
      'bank/manifest',
    ])('at %s leaves the account and its attempts readable', async recordName => {
      const { device, corruptRecord } = await storeEveryRecord();
      corruptRecord(recordName, text);

      expect(listSyncStatuses(await launchOffline(device))).toEqual(['synced', 'queued']);
    });
  });

  it('of one attempt leaves the other attempts readable', async () => {
    const { device, user, corruptRecord } = await storeEveryRecord();
    corruptRecord(`attempts/${user.attempts[0].id}`);

    expect(listSyncStatuses(await launchOffline(device))).toEqual(['queued']);
  });

  it('of a synced attempt is restored from the server', async () => {
    const { device, user, corruptRecord } = await storeEveryRecord();
    corruptRecord(`attempts/${user.attempts[0].id}`);

    expect(listSyncStatuses(await launchAccount(device))).toEqual(['synced', 'synced']);
  });

  it('of the active questions drops their attempt', async () => {
    const { device, corruptRecord } = await storeEveryRecord();
    corruptRecord('activeQuestions');

    expect((await launchOffline(device)).store.state.activeAttempt).toBeNull();
  });

  it('of the profile keeps the queue for the next sign-in', async () => {
    const { device, server, user, corruptRecord } = await storeEveryRecord();
    corruptRecord('profile');
    const session = await launchSession(device);

    await signIn({ session, server, user });

    expect(user.attempts).toHaveLength(2);
  });

  it('of the entitlement does not erase the offline download', async () => {
    const { device, corruptRecord } = await storeEveryRecord();
    const bankKeys = device.storage.listKeys('/bank/');
    corruptRecord('entitlement');

    await launchOffline(device);

    expect(device.storage.listKeys('/bank/')).toEqual(bankKeys);
  });

  it('of a bank chunk is downloaded again', async () => {
    const { device } = await storeEveryRecord();
    device.storage.entries.set(device.storage.listKeys('/bank/clf-c02')[1], TRUNCATED_JSON);

    await launchAccount(device);

    expect((await launchOffline(device)).store.state.bank?.questions).toEqual(buildBank());
  });
});
