import {
  answerQuestions,
  completeAttempt,
  getShownProgress,
  listSyncStatuses,
  submitAttempt,
} from '../../../test/accountActions';
import { CLOUD_PRACTITIONER } from '../../../test/certifications';
import { advanceTime, flushPromises, getTimestamp, SECOND_MS, setTime } from '../../../test/clock';
import { buildBank } from '../../../test/factories';
import {
  launchAccount,
  launchDownloadScenario,
  launchOffline,
  launchScenario,
  signIn,
} from '../../../test/launchAccount';
import { PREMIUM_DURATION_MS } from '../../../test/scenario';
import { ConnectionError } from '../api/ApiError';

const { questionCount, freeQuestionCount } = CLOUD_PRACTITIONER;

describe.each([false, true])('without the download, isPremium=%s', isPremium => {
  it('keeps the bank out of storage', async () => {
    const { device } = await launchScenario({ isPremium });

    expect(device.storage.listKeys('/bank/')).toEqual([]);
  });

  it('needs a connection to start', async () => {
    const { account, device } = await launchScenario({ isPremium });
    device.network.setOnline(false);

    await expect(account.exam.startAttempt({ mode: 'quick' })).rejects.toThrow(ConnectionError);
  });

  it('finishes a started attempt after an offline restart', async () => {
    const { account, device } = await launchScenario({ isPremium });
    await account.exam.startAttempt({ mode: 'quick' });
    await answerQuestions(account);
    const offlineAccount = await launchOffline(device);

    await submitAttempt(offlineAccount);

    expect(offlineAccount.store.state.attempts).toMatchObject([
      { scorePct: 100, syncStatus: 'queued' },
    ]);
  });
});

describe('a content update', () => {
  it('replaces a changed question', async () => {
    const { account, server } = await launchScenario();
    server.database.content.editQuestion('clf-1-0', { stem: 'Corrected stem' });

    await account.syncAccount();

    const questions = await account.bankSync.loadDrawableQuestions();
    expect(questions.filter(({ id }) => id === 'clf-1-0')).toMatchObject([
      { stem: 'Corrected stem' },
    ]);
  });

  it('drops a retired question', async () => {
    const { account, server } = await launchScenario({ isPremium: true });
    const [retiredQuestion, ...otherQuestions] = buildBank();
    server.database.content.editQuestion(retiredQuestion.id, { retired: true });

    await account.syncAccount();

    expect(await account.bankSync.loadDrawableQuestions()).toEqual(otherQuestions);
  });
});

describe('the offline download', () => {
  it('provides the whole bank after an offline cold start', async () => {
    const { device } = await launchDownloadScenario();

    const account = await launchOffline(device);

    expect(await account.bankSync.loadDrawableQuestions()).toEqual(buildBank());
  });

  it('supports a simulation, a quick practice and a redo offline', async () => {
    const account = await launchOffline((await launchDownloadScenario()).device);

    await completeAttempt(account, { request: { mode: 'simulation', length: 65, timed: true } });
    await completeAttempt(account, { request: { mode: 'quick' }, correctCount: 7 });
    await completeAttempt(account, { request: { mode: 'review' } });

    expect(account.store.state.attempts.map(({ length }) => length)).toEqual([65, 10, 3]);
  });

  it('adds an offline attempt to weekly XP on reconnect', async () => {
    const { device, user } = await launchDownloadScenario();
    const account = await launchOffline(device);
    await completeAttempt(account, { request: { mode: 'simulation', length: 20, timed: true } });

    device.network.setOnline(true);
    await flushPromises();

    expect(user.getProgress().weeklyXp).toBe(220);
    expect(getShownProgress(account, device).weeklyXp).toBe(220);
  });

  it('reports rising progress, and then none', async () => {
    const { account } = await launchScenario({ isPremium: true });
    const fractions: (number | null)[] = [];
    account.store.observable.subscribe((state, previousState) => {
      if (state.downloadFraction !== previousState.downloadFraction) {
        fractions.push(state.downloadFraction);
      }
    });

    await account.bankSync.setDownloadEnabled(true);

    expect(fractions).toEqual([0, 1 / 3, 2 / 3, 1, null]);
  });

  it('does not rewrite the questions when nothing changed', async () => {
    const { device } = await launchDownloadScenario();
    device.storage.clearWriteLog();

    await launchAccount(device);

    expect(JSON.stringify(device.storage.writeLog)).not.toContain('Stem');
  });

  it('removes the chunks that an update replaced', async () => {
    const { account, device, server } = await launchDownloadScenario();
    const keyCount = device.storage.listKeys('/bank/').length;
    server.database.content.editQuestion('clf-1-0', { stem: 'Corrected stem' });

    await account.syncAccount();

    expect(device.storage.listKeys('/bank/')).toHaveLength(keyCount);
  });

  it('keeps the previous bank when an update cannot be written', async () => {
    const { account, device, server } = await launchDownloadScenario();
    server.database.content.editQuestion('clf-1-0', { stem: 'Corrected stem' });
    device.storage.isFull = true;

    await account.syncAccount();

    expect((await launchOffline(device)).store.state.bank?.questions).toEqual(buildBank());
  });

  it('keeps the previous bank when the session ends during an update', async () => {
    const scenario = await launchDownloadScenario();
    const { account, device, server, session } = scenario;
    server.database.content.editQuestion('clf-1-0', { stem: 'Corrected stem' });
    server.setMode({ type: 'delay', delayMs: SECOND_MS }, 'GET /questions');
    device.enterForeground();
    await flushPromises();

    await session.signOut(account);
    await advanceTime(SECOND_MS);

    device.network.setOnline(false);
    expect((await signIn(scenario)).store.state.bank?.questions).toEqual(buildBank());
  });

  it('follows the selected certification', async () => {
    const { account, device } = await launchDownloadScenario();

    await account.selectCertification('saa-c03');
    await flushPromises();

    expect((await launchOffline(device)).store.state.bank?.certificationId).toBe('saa-c03');
    expect(device.storage.listKeys('/bank/clf-c02')).toEqual([]);
  });

  it('is deleted when it is turned off', async () => {
    const { account, device } = await launchDownloadScenario();

    await account.bankSync.setDownloadEnabled(false);

    expect(device.storage.listKeys('/bank/')).toEqual([]);
  });

  it('is not made for a free user', async () => {
    const { account, device } = await launchScenario();

    await account.bankSync.setDownloadEnabled(true);

    expect(device.storage.listKeys('/bank/')).toEqual([]);
  });
});

describe('after premium lapses', () => {
  it('deletes the download, also offline', async () => {
    const { device } = await launchDownloadScenario();
    setTime(getTimestamp(PREMIUM_DURATION_MS));

    await launchOffline(device);

    expect(device.storage.listKeys('/bank/')).toEqual([]);
  });

  it('draws only free questions, also before the next synchronization', async () => {
    const { account } = await launchScenario({ isPremium: true });

    setTime(getTimestamp(PREMIUM_DURATION_MS));

    expect(await account.bankSync.loadDrawableQuestions()).toHaveLength(freeQuestionCount);
  });

  it('finishes and uploads an unfinished 65-question attempt', async () => {
    const { account, device, user } = await launchDownloadScenario();
    await account.exam.startAttempt({ mode: 'simulation', length: 65, timed: false });
    await flushPromises();
    setTime(getTimestamp(PREMIUM_DURATION_MS));
    const lapsedAccount = await launchAccount(device);

    await answerQuestions(lapsedAccount);
    await submitAttempt(lapsedAccount);

    expect(listSyncStatuses(lapsedAccount)).toEqual(['synced']);
    expect(user.attempts).toMatchObject([{ length: 65, scorePct: 100 }]);
  });

  it('downloads the bank again on renewal', async () => {
    const { account, device, user } = await launchDownloadScenario();
    setTime(getTimestamp(PREMIUM_DURATION_MS));
    await account.syncAccount();
    user.grantPremium(getTimestamp(PREMIUM_DURATION_MS));

    await account.syncAccount();

    expect((await launchOffline(device)).store.state.bank?.questions).toHaveLength(questionCount);
  });
});
