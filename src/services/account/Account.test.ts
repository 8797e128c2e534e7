import { completeAttempt, getShownProgress } from '../../../test/accountActions';
import { advanceTime, flushPromises, SECOND_MS, setTime } from '../../../test/clock';
import {
  launchAccount,
  launchDownloadScenario,
  launchOffline,
  launchScenario,
} from '../../../test/launchAccount';
import { createScenario } from '../../../test/scenario';
import { countRemainingAiExplanations } from '../../domain/premium';
import { ConnectionError } from '../api/ApiError';
import type { Account } from './Account';
import { EmptyPoolError } from './ExamService';

describe('syncAccount', () => {
  it('completes the other steps when one fails', async () => {
    const { device, server, user } = createScenario();
    server.setMode({ type: 'error', status: 500 }, 'GET /profile');

    const account = await launchAccount(device);

    expect(account.store.state).toMatchObject({
      syncState: 'failed',
      serverProgress: user.getProgress(),
      bank: { certificationId: 'clf-c02' },
    });
  });
});

describe('selectCertification', () => {
  it("draws the new certification's questions while the old bank is still loading", async () => {
    const { account, device, server } = await launchScenario();
    server.setMode({ type: 'delay', delayMs: SECOND_MS }, 'GET /questions');
    device.enterForeground();
    await flushPromises();
    await account.selectCertification('saa-c03');

    await Promise.all([account.exam.startAttempt({ mode: 'quick' }), advanceTime(5 * SECOND_MS)]);

    expect(account.store.state.activeQuestions.map(question => question.certificationId)).toEqual(
      Array(10).fill('saa-c03'),
    );
  });

  it("does not draw from the previous certification's download", async () => {
    const { account, server } = await launchDownloadScenario();
    server.setMode({ type: 'offline' }, 'GET /questions');

    await account.selectCertification('saa-c03');

    await expect(account.exam.startAttempt({ mode: 'quick' })).rejects.toThrow(ConnectionError);
  });

  it("does not redo the previous certification's mistakes", async () => {
    const { account } = await launchScenario();
    await completeAttempt(account, { correctCount: 7 });

    await account.selectCertification('saa-c03');

    await expect(account.exam.startAttempt({ mode: 'review' })).rejects.toThrow(EmptyPoolError);
  });

  it('keeps XP and streak', async () => {
    const { account, device } = await launchScenario();
    await completeAttempt(account, { correctCount: 7 });

    await account.selectCertification('saa-c03');
    await flushPromises();

    expect(getShownProgress(account, device)).toMatchObject({ totalXp: 96, streakDays: 1 });
  });
});

describe('the AI quota', () => {
  const request = { questionId: 'clf-1-0' };

  function getRemainingCount({ store }: Account) {
    return countRemainingAiExplanations(store.state.aiUsage, new Date());
  }

  it('counts an explanation', async () => {
    const { account } = await launchScenario();

    await account.explainQuestion(request);

    expect(getRemainingCount(account)).toBe(2);
  });

  it('does not count a failed call', async () => {
    const { account, server } = await launchScenario();
    server.setMode({ type: 'error', status: 502, code: 'ai_failed' });

    await expect(account.explainQuestion(request)).rejects.toMatchObject({ code: 'ai_failed' });

    expect(getRemainingCount(account)).toBe(3);
  });

  it('is refreshed when another phone has used it up', async () => {
    const { account, user } = await launchScenario();
    user.setAiCount(3);

    await expect(account.explainQuestion(request)).rejects.toMatchObject({
      code: 'ai_quota_exceeded',
    });

    expect(getRemainingCount(account)).toBe(0);
  });

  it.each([
    { time: '2027-01-06T23:59:59.999Z', expected: 0 },
    { time: '2027-01-07T00:00:00.000Z', expected: 3 },
  ])('is $expected after an offline launch at $time', async ({ time, expected }) => {
    const { device, user } = createScenario();
    user.setAiCount(3);
    await launchAccount(device);

    setTime(time);

    expect(getRemainingCount(await launchOffline(device))).toBe(expected);
  });
});
