import { getShownProgress, listSyncStatuses } from '../../../test/accountActions';
import fixture from '../../../test/fixtures/deviceRecordsV1.json';
import { launchAccount, launchOffline } from '../../../test/launchAccount';
import { createScenario } from '../../../test/scenario';

// Installed apps hold records like these. Never edit the fixture: a new format must migrate it.
const KEY_PREFIX = 'v1/users/user-1/';
const records = Object.entries(fixture).map(([key, value]) => ({
  name: key.slice(KEY_PREFIX.length),
  value,
}));

function installFixture() {
  const scenario = createScenario();
  for (const [key, value] of Object.entries(fixture)) {
    scenario.device.storage.entries.set(key, JSON.stringify(value));
  }
  return scenario;
}

function listValues(namePrefix: string): unknown[] {
  return records.filter(({ name }) => name.startsWith(namePrefix)).map(({ value }) => value);
}

describe('device records in format v1', () => {
  it.each(records.filter(({ name }) => !name.includes('/')))(
    'open with $name',
    async ({ name, value }) => {
      const account = await launchOffline(installFixture().device);

      expect(account.store.state).toMatchObject({ [name]: value });
    },
  );

  it('open with every finished attempt', async () => {
    const account = await launchOffline(installFixture().device);

    expect(listSyncStatuses(account)).toEqual(['synced', 'uploadFailed', 'queued']);
    expect(account.store.state.attempts).toEqual(expect.arrayContaining(listValues('attempts/')));
  });

  it('open with the offline download', async () => {
    const account = await launchOffline(installFixture().device);

    expect(await account.bankSync.loadDrawableQuestions()).toEqual(
      listValues('bank/clf-c02/').flat(),
    );
  });

  it('show the queued attempt in the progress', async () => {
    const { device } = installFixture();

    expect(getShownProgress(await launchOffline(device), device)).toMatchObject({
      totalXp: 17,
      mistakes: [{ consecutiveCorrect: 1 }],
    });
  });

  it('upload the queued attempt', async () => {
    const { device, user } = installFixture();

    await launchAccount(device);

    expect(user.attempts).toMatchObject([{ mode: 'review', scorePct: 100 }]);
  });
});
