import {
  answerQuestions,
  completeAttempt,
  getShownProgress,
  listSyncStatuses,
  PERFECT_QUICK_XP,
  submitAttempt,
} from '../../../test/accountActions';
import { advanceTime, flushPromises, MINUTE_MS, SECOND_MS } from '../../../test/clock';
import {
  buildAnswer,
  buildAttempt,
  buildList,
  buildQuestion,
  WRONG_KEY,
} from '../../../test/factories';
import type { ServerMode } from '../../../test/fakeServer/FakeServer';
import { launchAccount, launchScenario } from '../../../test/launchAccount';

const TRANSIENT_FAILURES: ServerMode[] = [
  { type: 'offline' },
  { type: 'lostResponse' },
  { type: 'error', status: 500 },
  { type: 'error', status: 503 },
  { type: 'error', status: 429 },
  { type: 'captivePortal', status: 200 },
  { type: 'captivePortal', status: 401 },
  { type: 'captivePortal', status: 403 },
];

async function submitInMode(mode: ServerMode) {
  const scenario = await launchScenario();
  scenario.server.setMode(mode, 'POST /attempts');
  await completeAttempt(scenario.account);
  return scenario;
}

describe('uploading', () => {
  it('starts on submit', async () => {
    const { account, user } = await submitInMode({ type: 'normal' });

    expect(listSyncStatuses(account)).toEqual(['synced']);
    expect(user.getProgress().totalXp).toBe(PERFECT_QUICK_XP);
  });

  it('waits until the attempt is stored', async () => {
    const { account, device, server } = await launchScenario();
    await account.exam.startAttempt({ mode: 'quick' });
    await answerQuestions(account);
    jest.spyOn(device.storage, 'setMany').mockReturnValue(new Promise(() => {}));

    await submitAttempt(account);

    expect(server.countRequests('POST /attempts')).toBe(0);
  });

  it('removes the question text from storage', async () => {
    const { device } = await submitInMode({ type: 'normal' });

    expect([...device.storage.entries.values()].join()).not.toContain('Stem');
  });

  it('sends the oldest attempt first', async () => {
    const { account, server, user } = await submitInMode({ type: 'offline' });
    await completeAttempt(account, { correctCount: 5 });
    await completeAttempt(account, { correctCount: 8 });
    server.resetModes();

    await account.syncAccount();

    expect(user.attempts.map(({ scorePct }) => scorePct)).toEqual([100, 50, 80]);
  });

  it('sends an attempt once when 20 synchronizations start during its upload', async () => {
    const { account, server } = await submitInMode({ type: 'delay', delayMs: SECOND_MS });

    await Promise.all([
      ...buildList(20, () => account.attemptSync.syncAttempts()),
      advanceTime(SECOND_MS),
    ]);

    expect(server.countRequests('POST /attempts')).toBe(1);
  });

  it('sends an attempt that was submitted during another upload', async () => {
    const { account } = await submitInMode({ type: 'delay', delayMs: SECOND_MS });

    await completeAttempt(account);
    await advanceTime(2 * SECOND_MS);

    expect(listSyncStatuses(account)).toEqual(['synced', 'synced']);
  });

  it('times out after 15 seconds and keeps the attempt queued', async () => {
    const { account } = await submitInMode({ type: 'delay', delayMs: MINUTE_MS });
    await advanceTime(15 * SECOND_MS - 1);
    expect(account.store.state.isUploadDelayed).toBe(false);

    await advanceTime(1);

    expect(account.store.state.isUploadDelayed).toBe(true);
    expect(listSyncStatuses(account)).toEqual(['queued']);
  });
});

describe.each(TRANSIENT_FAILURES)('after the failure %j', mode => {
  it('keeps the attempt queued and shows its XP once', async () => {
    const { account, device } = await submitInMode(mode);

    await account.syncAccount();

    expect(listSyncStatuses(account)).toEqual(['queued']);
    expect(getShownProgress(account, device).totalXp).toBe(PERFECT_QUICK_XP);
  });

  it('credits the attempt once when the retry succeeds', async () => {
    const { account, device, server, user } = await submitInMode(mode);
    server.resetModes();

    await advanceTime(2 * SECOND_MS);

    expect(listSyncStatuses(account)).toEqual(['synced']);
    expect(user.getProgress().totalXp).toBe(PERFECT_QUICK_XP);
    expect(getShownProgress(account, device).totalXp).toBe(PERFECT_QUICK_XP);
  });
});

describe('retrying', () => {
  it('backs off while the server keeps failing', async () => {
    const { server } = await submitInMode({ type: 'error', status: 500 });

    await advanceTime((2 + 4 + 8 + 16) * SECOND_MS);

    expect(server.countRequests('POST /attempts')).toBe(5);
  });

  it('starts on foreground', async () => {
    const { account, device, server } = await submitInMode({ type: 'offline' });
    server.resetModes();

    device.enterForeground();
    await flushPromises();

    expect(listSyncStatuses(account)).toEqual(['synced']);
  });

  it('starts on reconnect', async () => {
    const { account, device, server } = await submitInMode({ type: 'offline' });
    device.network.setOnline(false);
    server.resetModes();

    device.network.setOnline(true);
    await flushPromises();

    expect(listSyncStatuses(account)).toEqual(['synced']);
  });

  it('starts at launch', async () => {
    const { device, server } = await submitInMode({ type: 'offline' });
    server.resetModes();

    expect(listSyncStatuses(await launchAccount(device))).toEqual(['synced']);
  });
});

describe('an invalid attempt', () => {
  async function queueInvalidAttempt() {
    const scenario = await launchScenario();
    const attempt = buildAttempt({ answers: [buildAnswer({ questionId: 'unknown' })] });
    scenario.account.store.commitChanges({}, [{ ...attempt, syncStatus: 'queued', questions: [] }]);
    return scenario;
  }

  it('does not block the attempts behind it', async () => {
    const { account, device } = await queueInvalidAttempt();

    await completeAttempt(account);

    expect(listSyncStatuses(account)).toEqual(['uploadFailed', 'synced']);
    expect(getShownProgress(account, device).totalXp).toBe(PERFECT_QUICK_XP);
  });

  it('stays on the device and is not sent again after a restart', async () => {
    const { account, device, server } = await queueInvalidAttempt();
    await account.syncAccount();
    await flushPromises();

    expect(listSyncStatuses(await launchAccount(device))).toEqual(['uploadFailed']);
    expect(server.countRequests('POST /attempts')).toBe(1);
  });
});

describe("the server's result", () => {
  it("replaces the device's score", async () => {
    const { account } = await launchScenario();
    const attempt = buildAttempt({
      scorePct: 100,
      answers: [buildAnswer({ selectedKeys: [WRONG_KEY] })],
    });
    account.store.commitChanges({}, [{ ...attempt, syncStatus: 'queued', questions: [] }]);

    await account.syncAccount();

    expect(account.store.state.attempts).toMatchObject([{ scorePct: 0, passed: false }]);
  });

  it('uses the key that was drawn when it is edited before the upload', async () => {
    const question = buildQuestion();
    const { account, server, user } = await launchScenario({ questions: [question] });
    await account.exam.startAttempt({ mode: 'quick' });
    await answerQuestions(account);
    server.database.content.editQuestion(question.id, { correctKeys: ['D'] });
    await account.syncAccount();

    await submitAttempt(account);

    expect(user.attempts).toMatchObject([{ scorePct: 100, answers: [{ questionVersion: 1 }] }]);
  });

  it('marks an attempt that was too fast as synced, with no XP', async () => {
    const { account, device } = await launchScenario();

    await completeAttempt(account, { secondsPerQuestion: 2 });

    expect(account.store.state.attempts).toMatchObject([
      { syncStatus: 'synced', rejectionReason: 'too_fast' },
    ]);
    expect(getShownProgress(account, device).totalXp).toBe(0);
  });
});
