import type { OpenMistake } from '../../domain/mistakes';
import type { Attempt, Certification } from '../../domain/models';
import {
  calculateDomainAccuracies,
  type DomainAccuracy,
  isWeakDomain,
  listAttemptedAnswers,
} from '../../domain/statistics';

export interface MistakeGroup extends DomainAccuracy {
  isWeak: boolean;
  mistakes: OpenMistake[];
}

/** Returns the domains that are weak or have a mistake: weak ones first, then by mistake count. */
export function groupMistakes(
  certification: Certification,
  attempts: Attempt[],
  mistakes: OpenMistake[],
): MistakeGroup[] {
  return calculateDomainAccuracies(certification.domains, listAttemptedAnswers(attempts))
    .map(accuracy => ({
      ...accuracy,
      isWeak: isWeakDomain(accuracy, certification.passMarkPct),
      mistakes: mistakes.filter(mistake => mistake.question.domainId === accuracy.domain.id),
    }))
    .filter(group => group.isWeak || group.mistakes.length > 0)
    .sort(
      (first, second) =>
        Number(second.isWeak) - Number(first.isWeak) ||
        second.mistakes.length - first.mistakes.length,
    );
}

/** Locates the most recent wrong answer to a question in `attempts`, which are oldest first. */
export function findLastWrongAnswer(
  attempts: Attempt[],
  questionId: string,
): { attemptId: string; answerIndex: number } | null {
  for (const attempt of [...attempts].reverse()) {
    const answerIndex = attempt.answers.findIndex(
      answer => answer.questionId === questionId && !answer.isCorrect,
    );
    if (answerIndex >= 0) {
      return { attemptId: attempt.id, answerIndex };
    }
  }
  return null;
}
