import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import type { Attempt, AttemptAnswer } from './models';

export const XP_PER_CORRECT_ANSWER = 10;
const XP_PER_WRONG_ANSWER = 2;
const XP_FOR_FULL_SIMULATION = 50;
const XP_FOR_PASSING = 20;
const FULL_SIMULATION_LENGTH = 65;
const MAX_XP_PER_ATTEMPT = 2000;
export const MIN_SECONDS_PER_QUESTION = 5;

/** An answer is correct when its keys equal the correct keys as sets. There is no partial credit. */
export function haveSameKeys(firstKeys: string[], secondKeys: string[]): boolean {
  return firstKeys.length === secondKeys.length && secondKeys.every(key => firstKeys.includes(key));
}

export function hasSelection(answer: { selectedKeys: string[] }): boolean {
  return answer.selectedKeys.length > 0;
}

export function countCorrectAnswers(answers: AttemptAnswer[]): number {
  return answers.filter(answer => answer.isCorrect).length;
}

/** Rounds half up in integer arithmetic, so that the server computes the same value. */
export function calculateScorePct(correctCount: number, length: number): number {
  return Math.floor((200 * correctCount + length) / (2 * length));
}

/** Returns the lowest number of correct answers whose rounded score reaches `passMarkPct`. */
export function calculatePassingCount(length: number, passMarkPct: number): number {
  return Math.ceil((length * (2 * passMarkPct - 1)) / 200);
}

interface XpInput extends Pick<Attempt, 'mode' | 'state' | 'length' | 'passed'> {
  correctCount: number;
  /** Answers with at least one selected key, correct ones included. */
  attemptedCount: number;
}

export function calculateXp(input: XpInput): number {
  const { mode, state, length, passed, correctCount, attemptedCount } = input;
  const isFullSimulation =
    mode === 'simulation' && state === 'submitted' && length === FULL_SIMULATION_LENGTH;
  const xp =
    XP_PER_CORRECT_ANSWER * correctCount +
    XP_PER_WRONG_ANSWER * (attemptedCount - correctCount) +
    (isFullSimulation ? XP_FOR_FULL_SIMULATION : 0) +
    (passed ? XP_FOR_PASSING : 0);
  return mode === 'review' ? Math.floor(xp / 2) : xp;
}

export function getDurationSeconds(attempt: Pick<Attempt, 'startedAt' | 'submittedAt'>): number {
  return Math.max(0, differenceInSeconds(attempt.submittedAt, attempt.startedAt));
}

export function getRejectionReason(
  attempt: Pick<Attempt, 'startedAt' | 'submittedAt' | 'length' | 'xpEarned'>,
): Attempt['rejectionReason'] {
  if (getDurationSeconds(attempt) < MIN_SECONDS_PER_QUESTION * attempt.length) {
    return 'too_fast';
  }
  return attempt.xpEarned > MAX_XP_PER_ATTEMPT ? 'xp_limit' : null;
}

export function getCreditedXp(attempt: Attempt): number {
  return attempt.rejectionReason ? 0 : attempt.xpEarned;
}
