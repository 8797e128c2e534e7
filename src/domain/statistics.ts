import type { Attempt, AttemptAnswer, Domain } from './models';
import { calculateScorePct, hasSelection } from './scoring';

const MIN_ANSWERS_FOR_WEAK_DOMAIN = 5;

export interface DomainAccuracy {
  domain: Domain;
  correctCount: number;
  answerCount: number;
  /** 0 when `answerCount` is 0. */
  accuracyPct: number;
}

/** Returns the answers that count for statistics: those with a selection. */
export function listAttemptedAnswers(attempts: Attempt[]): AttemptAnswer[] {
  const answers: AttemptAnswer[] = [];
  for (const attempt of attempts) {
    answers.push(...attempt.answers.filter(hasSelection));
  }
  return answers;
}

export function calculateDomainAccuracies(
  domains: Domain[],
  answers: AttemptAnswer[],
): DomainAccuracy[] {
  return domains.map(domain => {
    let answerCount = 0;
    let correctCount = 0;
    for (const answer of answers) {
      if (answer.domainId === domain.id) {
        answerCount += 1;
        correctCount += answer.isCorrect ? 1 : 0;
      }
    }
    const accuracyPct = answerCount > 0 ? calculateScorePct(correctCount, answerCount) : 0;
    return { domain, correctCount, answerCount, accuracyPct };
  });
}

export function isWeakDomain(accuracy: DomainAccuracy, passMarkPct: number): boolean {
  return accuracy.answerCount >= MIN_ANSWERS_FOR_WEAK_DOMAIN && accuracy.accuracyPct < passMarkPct;
}
