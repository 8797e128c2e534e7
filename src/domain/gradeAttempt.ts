import type { ActiveAttempt, DraftAnswer } from './activeAttempt';
import type { Attempt, AttemptAnswer, Question } from './models';
import {
  calculateScorePct,
  calculateXp,
  countCorrectAnswers,
  getRejectionReason,
  hasSelection,
  haveSameKeys,
} from './scoring';
import { isPastDeadline } from './timer';

/** Ends and scores an attempt. One that is past its deadline ends at that deadline, as expired. */
export function gradeAttempt(
  attempt: ActiveAttempt,
  questions: Question[],
  now: Date,
  utcOffsetMinutes: number,
): Attempt {
  const { id, certificationId, mode, startedAt, deadlineAt } = attempt;
  const expiredAt = isPastDeadline(deadlineAt, now) ? deadlineAt : null;
  const state = expiredAt ? 'expired' : 'submitted';
  const submittedAt = expiredAt ?? now.toISOString();

  const answers = attempt.answers.map((answer, index) => gradeAnswer(answer, questions[index]));
  const { length } = answers;
  const correctCount = countCorrectAnswers(answers);
  const attemptedCount = answers.filter(hasSelection).length;
  const scorePct = calculateScorePct(correctCount, length);
  const passed = scorePct >= attempt.passMarkPct;
  const xpEarned = calculateXp({ mode, state, length, passed, correctCount, attemptedCount });

  return {
    id,
    certificationId,
    mode,
    length,
    timed: deadlineAt !== null,
    state,
    startedAt,
    submittedAt,
    utcOffsetMinutes,
    scorePct,
    passed,
    xpEarned,
    rejectionReason: getRejectionReason({ startedAt, submittedAt, length, xpEarned }),
    answers,
  };
}

export function gradeAnswer(answer: DraftAnswer, question: Question): AttemptAnswer {
  return {
    questionId: question.id,
    questionVersion: question.version,
    domainId: question.domainId,
    optionOrder: answer.optionOrder,
    selectedKeys: answer.selectedKeys,
    flagged: answer.flagged,
    isCorrect: haveSameKeys(answer.selectedKeys, question.correctKeys),
    answeredAt: answer.answeredAt,
  };
}
