import {
  answerQuestions,
  completeAttempt,
  getShownProgress,
  listSyncStatuses,
  PERFECT_QUICK_XP,
  submitAttempt,
} from '../../../test/accountActions';
import { flushPromises } from '../../../test/clock';
import { buildBank, buildList } from '../../../test/factories';
import { HISTORY_PAGE_SIZE } from '../../../test/fakeServer/attemptRoutes';
import {
  type AccountScenario,
  launchAccount,
  launchDownloadScenario,
  launchOffline,
  launchScenario,
  launchSession,
} from '../../../test/launchAccount';

interface KillTest {
  createScenario(): Promise<AccountScenario>;
  startOperation(scenario: AccountScenario): void;
  verifyRecovery(scenario: AccountScenario): Promise<void>;
}

/** Repeats an operation with a kill before each of its storage writes, and once without. */
async function killAtEveryWrite({ createScenario, startOperation, verifyRecovery }: KillTest) {
  let writeIndex = 0;
  let hasCompleted = false;
  while (!hasCompleted) {
    const scenario = await createScenario();
    await flushPromises();
    scenario.device.process.killAfterWrites(writeIndex);
    startOperation(scenario);
    await flushPromises();
    hasCompleted = scenario.device.process.isAlive;
    await verifyRecovery(scenario);
    writeIndex += 1;
  }
  expect(writeIndex).toBeGreaterThan(1);
}

describe('a kill between any two storage writes', () => {
  const submissionBehindQueue: Omit<KillTest, 'verifyRecovery'> = {
    async createScenario() {
      const scenario = await launchScenario();
      const { account, server } = scenario;
      server.setMode({ type: 'offline' });
      await completeAttempt(account);
      await completeAttempt(account);
      await account.exam.startAttempt({ mode: 'quick' });
      await answerQuestions(account);
      server.resetModes();
      return scenario;
    },
    startOperation: ({ account }) => account.exam.finishAttempt(),
  };

  it('loses no attempt and credits none twice', () =>
    killAtEveryWrite({
      ...submissionBehindQueue,
      async verifyRecovery({ device, user }) {
        const account = await launchAccount(device);
        // A kill before the first write leaves the last attempt unfinished.
        await submitAttempt(account);

        expect(listSyncStatuses(account)).toEqual(['synced', 'synced', 'synced']);
        expect(user.getProgress().totalXp).toBe(3 * PERFECT_QUICK_XP);
      },
    }));

  it('shows the XP of each finished attempt once after an offline restart', () =>
    killAtEveryWrite({
      ...submissionBehindQueue,
      async verifyRecovery({ device }) {
        const account = await launchOffline(device);

        const finishedCount = account.store.state.activeAttempt ? 2 : 3;
        expect(getShownProgress(account, device).totalXp).toBe(finishedCount * PERFECT_QUICK_XP);
      },
    }));

  it('never pairs an attempt with the questions of the one that it replaces', () =>
    killAtEveryWrite({
      async createScenario() {
        const scenario = await launchScenario();
        await scenario.account.exam.startAttempt({ mode: 'quick' });
        return scenario;
      },
      startOperation: ({ account }) =>
        account.exam.startAttempt({ mode: 'simulation', length: 20, timed: true }),
      async verifyRecovery({ device }) {
        const { activeAttempt, activeQuestions } = (await launchOffline(device)).store.state;

        expect(activeAttempt?.answers).toHaveLength(activeQuestions.length);
      },
    }));

  it('skips no page of the history', () =>
    killAtEveryWrite({
      async createScenario() {
        const scenario = await launchScenario();
        buildList(2 * HISTORY_PAGE_SIZE + 1, () => scenario.server.seedAttempt(scenario.user));
        return scenario;
      },
      startOperation: ({ account }) => account.syncAccount(),
      async verifyRecovery({ device, user }) {
        const account = await launchAccount(device);

        expect(account.store.state.attempts).toHaveLength(user.attempts.length);
      },
    }));

  it('leaves the whole previous download or the whole updated one', () =>
    killAtEveryWrite({
      async createScenario() {
        const scenario = await launchDownloadScenario();
        scenario.server.database.content.editQuestion(buildBank()[0].id, { retired: true });
        return scenario;
      },
      startOperation: ({ account }) => account.bankSync.syncBank(),
      async verifyRecovery({ device }) {
        const { bank } = (await launchOffline(device)).store.state;

        expect([buildBank(), buildBank().slice(1)]).toContainEqual(bank?.questions);
      },
    }));

  it('leaves no record of a deleted account after the next launch', () =>
    killAtEveryWrite({
      createScenario: launchDownloadScenario,
      startOperation: ({ session, account }) => session.deleteAccount(account),
      async verifyRecovery({ device }) {
        await launchSession(device);

        expect(await device.storage.getAllKeys()).toEqual([]);
      },
    }));
});
