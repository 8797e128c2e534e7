import type { CurrentProgress } from '../src/domain/progress';
import { Account } from '../src/services/account/Account';
import type { AttemptOutcome, AttemptRequest } from '../src/services/account/ExamService';
import { getCurrentDates, getCurrentProgress } from '../src/services/account/selectors';
import type { StoredAttempt } from '../src/services/storage/accountRecords';
import { flushPromises, getTimestamp, SECOND_MS, setTime } from './clock';
import { CORRECT_KEY, WRONG_KEY } from './factories';
import type { FakeDevice } from './fakeDevice/FakeDevice';

/** The XP of ten correct answers with the pass bonus, which `completeAttempt` earns by default. */
export const PERFECT_QUICK_XP = 120;

interface AnswerOptions {
  /** The remaining answers are wrong. By default, all are correct. */
  correctCount?: number;
  secondsPerQuestion?: number;
}

/** Answers every question of the unfinished attempt, with one storage write for each. */
export async function answerQuestions(
  { exam, store }: Account,
  { correctCount = Infinity, secondsPerQuestion = 10 }: AnswerOptions = {},
): Promise<void> {
  for (const index of store.state.activeQuestions.keys()) {
    setTime(getTimestamp(secondsPerQuestion * SECOND_MS));
    exam.showQuestion(index);
    exam.selectOption(index < correctCount ? CORRECT_KEY : WRONG_KEY);
    await flushPromises();
  }
}

export async function submitAttempt({ exam }: Account): Promise<AttemptOutcome | null> {
  const outcome = exam.finishAttempt();
  await flushPromises();
  return outcome;
}

export async function completeAttempt(
  account: Account,
  { request = { mode: 'quick' }, ...options }: AnswerOptions & { request?: AttemptRequest } = {},
): Promise<AttemptOutcome | null> {
  await account.exam.startAttempt(request);
  await answerQuestions(account, options);
  return submitAttempt(account);
}

export function listSyncStatuses({ store }: Account): StoredAttempt['syncStatus'][] {
  return store.state.attempts.map(attempt => attempt.syncStatus);
}

/** Returns the progress that the screens show. */
export function getShownProgress({ store }: Account, { clock }: FakeDevice): CurrentProgress {
  return getCurrentProgress(store.state, getCurrentDates(clock));
}
