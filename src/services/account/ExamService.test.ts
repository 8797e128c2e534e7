import {
  answerQuestions,
  completeAttempt,
  getShownProgress,
  submitAttempt,
} from '../../../test/accountActions';
import { DAY_MS, flushPromises, getTimestamp, MINUTE_MS, setTime } from '../../../test/clock';
import {
  buildAnswers,
  buildBank,
  buildMultiSelectQuestion,
  CORRECT_KEY,
  WRONG_KEY,
} from '../../../test/factories';
import { launchAccount, launchOffline, launchScenario } from '../../../test/launchAccount';
import { createScenario, getRecordKey, type ScenarioOptions } from '../../../test/scenario';
import { type AttemptRequest, EmptyPoolError } from './ExamService';

const TIMED_SIMULATION: AttemptRequest = { mode: 'simulation', length: 10, timed: true };

async function startAttempt(request: AttemptRequest, options?: ScenarioOptions) {
  const scenario = await launchScenario(options);
  const { exam, store } = scenario.account;
  await exam.startAttempt(request);
  await flushPromises();
  return { ...scenario, exam, store };
}

describe('starting', () => {
  it('makes a quick practice of 10 untimed questions', async () => {
    const { store } = await startAttempt({ mode: 'quick' });

    expect(store.state.activeAttempt).toMatchObject({ deadlineAt: null, answers: { length: 10 } });
  });

  it('limits the practice of a domain to that domain', async () => {
    const { store } = await startAttempt({ mode: 'quick', domainId: 'clf-4' });

    expect(store.state.activeQuestions.map(({ domainId }) => domainId)).toEqual(
      Array(10).fill('clf-4'),
    );
  });

  it('does not repeat a question while unseen ones remain', async () => {
    const { account } = await launchScenario();

    await completeAttempt(account);
    await completeAttempt(account);
    await completeAttempt(account);

    const answers = account.store.state.attempts.flatMap(attempt => attempt.answers);
    expect(new Set(answers.map(({ questionId }) => questionId)).size).toBe(30);
  });

  it('times a shortened attempt by its actual length', async () => {
    const { store } = await startAttempt(TIMED_SIMULATION, { questions: buildBank().slice(0, 4) });

    expect(store.state.activeAttempt?.deadlineAt).toBe(getTimestamp(6 * MINUTE_MS));
  });

  it('keeps the unfinished attempt when nothing can be drawn', async () => {
    const { exam, store } = await startAttempt({ mode: 'quick' });

    await expect(exam.startAttempt({ mode: 'review' })).rejects.toThrow(EmptyPoolError);

    expect(store.state.activeAttempt?.mode).toBe('quick');
  });
});

describe('answering', () => {
  it('writes only the attempt record for a selection, never the questions', async () => {
    const { exam, device, user } = await startAttempt(TIMED_SIMULATION);
    device.storage.clearWriteLog();

    exam.selectOption(CORRECT_KEY);
    await flushPromises();

    expect(device.storage.writeLog.flatMap(Object.keys)).toEqual([
      getRecordKey(user, 'activeAttempt'),
    ]);
    expect(JSON.stringify(device.storage.writeLog)).not.toContain('Stem');
  });

  it('keeps answers, flags, index, option order and deadline across a restart', async () => {
    const { exam, store, device } = await startAttempt(TIMED_SIMULATION);
    exam.selectOption(WRONG_KEY);
    exam.showQuestion(4);
    exam.setFlag(true);
    await flushPromises();
    const { activeAttempt, activeQuestions } = store.state;

    const account = await launchOffline(device);

    expect(account.store.state).toMatchObject({ activeAttempt, activeQuestions });
  });

  it('refuses a selection beyond requiredCount', async () => {
    const { exam } = await startAttempt(
      { mode: 'quick' },
      { questions: [buildMultiSelectQuestion()] },
    );

    expect(['B', 'C', 'D'].map(key => exam.selectOption(key))).toEqual([true, true, false]);
  });

  it('locks a checked answer', async () => {
    const { exam, store } = await startAttempt({ mode: 'quick' });
    exam.selectOption(WRONG_KEY);
    exam.checkAnswer();

    exam.selectOption(CORRECT_KEY);

    expect(store.state.activeAttempt?.answers[0].selectedKeys).toEqual([WRONG_KEY]);
  });

  it('ignores a selection after the deadline', async () => {
    const { exam, store } = await startAttempt(TIMED_SIMULATION);
    setTime(getTimestamp(15 * MINUTE_MS));

    exam.selectOption(CORRECT_KEY);

    expect(store.state.activeAttempt?.answers[0].selectedKeys).toEqual([]);
  });
});

describe('finishing', () => {
  it('creates one attempt when it is called twice', async () => {
    const { exam, store } = await startAttempt(TIMED_SIMULATION);
    exam.finishAttempt();

    expect(exam.finishAttempt()).toBeNull();
    expect(store.state.attempts).toHaveLength(1);
  });

  it.each([
    { totalXp: 990, secondsPerQuestion: 10, reachedRankId: 'silver' },
    { totalXp: 990, secondsPerQuestion: 2, reachedRankId: undefined },
    { totalXp: 1000, secondsPerQuestion: 10, reachedRankId: undefined },
  ])(
    'reports reachedRankId=$reachedRankId from $totalXp XP at $secondsPerQuestion s a question',
    async ({ totalXp, secondsPerQuestion, reachedRankId }) => {
      const { device, user } = createScenario();
      user.addXp(totalXp);

      const outcome = await completeAttempt(await launchAccount(device), { secondsPerQuestion });

      expect(outcome).toEqual({ attemptId: expect.any(String), reachedRankId });
    },
  );

  it('keeps an uploaded result when a failed write left its attempt unfinished', async () => {
    const { account, device, user } = await startAttempt({ mode: 'quick' });
    device.storage.isFull = true;
    await answerQuestions(account);
    await submitAttempt(account);
    device.storage.isFull = false;
    const restartedAccount = await launchAccount(device);
    device.network.setOnline(false);

    await submitAttempt(restartedAccount);

    expect(restartedAccount.store.state).toMatchObject({
      activeAttempt: null,
      attempts: user.attempts,
    });
  });

  it('keeps the certification that the attempt started with', async () => {
    const { account, user } = await startAttempt({ mode: 'quick' });
    await answerQuestions(account, { correctCount: 7 });
    await account.selectCertification('saa-c03');

    await submitAttempt(account);

    expect(user.attempts).toMatchObject([{ certificationId: 'clf-c02', passed: true }]);
  });

  it('stores nothing of a discarded attempt', async () => {
    const { exam, device } = await startAttempt(TIMED_SIMULATION);

    exam.discardAttempt();
    await flushPromises();

    expect((await launchAccount(device)).store.state).toMatchObject({
      activeAttempt: null,
      activeQuestions: [],
      attempts: [],
    });
  });
});

describe('redoing mistakes', () => {
  it('takes the 20 least recently seen mistakes', async () => {
    const { server, user, device } = createScenario({ isPremium: true });
    server.seedAttempt(user, { answers: buildAnswers({ wrongCount: 5 }) });
    const { answers } = server.seedAttempt(user, {
      answers: buildAnswers({ domainId: 'clf-2', wrongCount: 20 }),
      submittedAt: getTimestamp(-DAY_MS),
    });
    const { exam, store } = await launchAccount(device);

    await exam.startAttempt({ mode: 'review' });

    expect(store.state.activeQuestions.map(({ id }) => id).sort()).toEqual(
      answers.map(({ questionId }) => questionId).sort(),
    );
  });

  it('earns half XP', async () => {
    const { account, server } = await launchScenario();
    server.setMode({ type: 'offline' });
    await completeAttempt(account, { correctCount: 7 });

    await completeAttempt(account, { request: { mode: 'review' } });

    expect(account.store.state.attempts[1].xpEarned).toBe((3 * 10 + 20) / 2);
  });

  it('clears a mistake after two correct answers of two seconds each', async () => {
    const { account, device } = await launchScenario();
    await completeAttempt(account, { correctCount: 9 });

    await completeAttempt(account, { request: { mode: 'review' }, secondsPerQuestion: 2 });
    await completeAttempt(account, { request: { mode: 'review' }, secondsPerQuestion: 2 });

    expect(getShownProgress(account, device).mistakes).toMatchObject([{ cleared: true }]);
  });
});
