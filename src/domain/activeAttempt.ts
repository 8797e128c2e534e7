import { addMilliseconds } from 'date-fns/addMilliseconds';
import { addSeconds } from 'date-fns/addSeconds';

import type { AttemptMode, Certification, Question } from './models';
import { type RandomSource, shuffleItems } from './shuffle';
import { getTimeLimitSeconds } from './timer';

export interface DraftAnswer {
  optionOrder: string[];
  selectedKeys: string[];
  flagged: boolean;
  /** A checked answer shows its verdict and is locked. */
  isChecked: boolean;
  answeredAt: string | null;
}

/** An unfinished attempt. Its questions are kept separately, in the order of `answers`. */
export interface ActiveAttempt {
  id: string;
  certificationId: string;
  passMarkPct: number;
  mode: AttemptMode;
  startedAt: string;
  deadlineAt: string | null;
  pausedAt: string | null;
  currentIndex: number;
  answers: DraftAnswer[];
}

interface NewAttemptInput {
  id: string;
  certification: Certification;
  mode: AttemptMode;
  timed: boolean;
  questions: Question[];
  now: Date;
  random: RandomSource;
}

export function createActiveAttempt(input: NewAttemptInput): ActiveAttempt {
  const { id, certification, mode, timed, questions, now, random } = input;
  const timeLimitSeconds = getTimeLimitSeconds(questions.length, certification.timeLimitMin);
  return {
    id,
    certificationId: certification.id,
    passMarkPct: certification.passMarkPct,
    mode,
    startedAt: now.toISOString(),
    deadlineAt: timed ? addSeconds(now, timeLimitSeconds).toISOString() : null,
    pausedAt: null,
    currentIndex: 0,
    answers: questions.map(question => ({
      optionOrder: shuffleItems(question.options, random).map(option => option.key),
      selectedKeys: [],
      flagged: false,
      isChecked: false,
      answeredAt: null,
    })),
  };
}

/** Returns the selection after a tap on `key`, or null if it would exceed `requiredCount`. */
export function toggleKey(
  selectedKeys: string[],
  key: string,
  requiredCount: number,
): string[] | null {
  if (requiredCount === 1) {
    return [key];
  }
  if (selectedKeys.includes(key)) {
    return selectedKeys.filter(selectedKey => selectedKey !== key);
  }
  return selectedKeys.length < requiredCount ? [...selectedKeys, key].sort() : null;
}

export function updateCurrentAnswer(
  attempt: ActiveAttempt,
  changes: Partial<DraftAnswer>,
): ActiveAttempt {
  const answers = attempt.answers.map((answer, index) =>
    index === attempt.currentIndex ? { ...answer, ...changes } : answer,
  );
  return { ...attempt, answers };
}

/** A timed attempt cannot be paused. */
export function pauseAttempt(attempt: ActiveAttempt, now: Date): ActiveAttempt {
  return attempt.deadlineAt || attempt.pausedAt
    ? attempt
    : { ...attempt, pausedAt: now.toISOString() };
}

/** Moves `startedAt` forward by the pause, so that the attempt's duration excludes it. */
export function resumeAttempt(attempt: ActiveAttempt, now: Date): ActiveAttempt {
  if (!attempt.pausedAt) {
    return attempt;
  }
  const pauseMs = now.getTime() - Date.parse(attempt.pausedAt);
  const startedAt = addMilliseconds(attempt.startedAt, pauseMs).toISOString();
  return { ...attempt, startedAt, pausedAt: null };
}

export function isAnswerComplete(answer: DraftAnswer, question: Question): boolean {
  return answer.selectedKeys.length === question.requiredCount;
}

export interface AnswerCounts {
  answeredCount: number;
  flaggedCount: number;
  unansweredCount: number;
}

/** A multi-select answer with too few keys counts as unanswered. */
export function countAnswers(answers: DraftAnswer[], questions: Question[]): AnswerCounts {
  const answeredCount = answers.length - listIncompleteIndexes(answers, questions).length;
  return {
    answeredCount,
    flaggedCount: answers.filter(answer => answer.flagged).length,
    unansweredCount: answers.length - answeredCount,
  };
}

/** Returns the indexes of answers with fewer keys than required, unanswered ones included. */
export function listIncompleteIndexes(answers: DraftAnswer[], questions: Question[]): number[] {
  return answers.flatMap((answer, index) =>
    isAnswerComplete(answer, questions[index]) ? [] : [index],
  );
}
