import type { Attempt, AttemptAnswer, Certification, Domain } from './models';
import { calculateDomainAccuracies, listAttemptedAnswers } from './statistics';

const MAX_SAMPLE_SIZE = 130;
const MIN_SAMPLE_SIZE = 40;
const MIN_ANSWERS_PER_DOMAIN = 3;
const PASS_MARK_MARGIN_PCT = 8;

type ReadinessLevel = 'ready' | 'almostThere' | 'keepPracticing';

export type Readiness =
  | { level: 'unknown'; sampleSize: number; missingCount: number }
  | {
      level: ReadinessLevel;
      sampleSize: number;
      estimatePct: number;
      /** The domain that loses the most weighted points; null with no wrong answer. */
      focusDomain: Domain | null;
    };

/**
 * Estimates the exam score from `attempts`, oldest first. Only the first answer to each question
 * counts, because a repeated one measures recall of that question.
 */
export function estimateReadiness(certification: Certification, attempts: Attempt[]): Readiness {
  const sample = listFirstAnswers(attempts).slice(-MAX_SAMPLE_SIZE);
  const sampleSize = sample.length;
  const accuracies = calculateDomainAccuracies(certification.domains, sample);

  const missingCount = Math.max(
    MIN_SAMPLE_SIZE - sampleSize,
    accuracies.reduce(
      (sum, { answerCount }) => sum + Math.max(0, MIN_ANSWERS_PER_DOMAIN - answerCount),
      0,
    ),
  );
  if (missingCount > 0) {
    return { level: 'unknown', sampleSize, missingCount };
  }

  const lostPoints = accuracies.map(
    ({ domain, correctCount, answerCount }) => domain.weightPct * (1 - correctCount / answerCount),
  );
  const estimatePct = Math.round(lostPoints.reduce((score, points) => score - points, 100));
  const maxLostPoints = Math.max(...lostPoints);
  return {
    level: getReadinessLevel(estimatePct, certification.passMarkPct),
    sampleSize,
    estimatePct,
    focusDomain: maxLostPoints > 0 ? accuracies[lostPoints.indexOf(maxLostPoints)].domain : null,
  };
}

function listFirstAnswers(attempts: Attempt[]): AttemptAnswer[] {
  const firstAnswers = new Map<string, AttemptAnswer>();
  for (const answer of listAttemptedAnswers(attempts)) {
    if (!firstAnswers.has(answer.questionId)) {
      firstAnswers.set(answer.questionId, answer);
    }
  }
  return [...firstAnswers.values()];
}

function getReadinessLevel(estimatePct: number, passMarkPct: number): ReadinessLevel {
  if (estimatePct >= passMarkPct + PASS_MARK_MARGIN_PCT) {
    return 'ready';
  }
  return estimatePct >= passMarkPct - PASS_MARK_MARGIN_PCT ? 'almostThere' : 'keepPracticing';
}
