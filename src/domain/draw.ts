import type { Attempt, Domain, Question } from './models';
import { hasSelection } from './scoring';
import { type RandomSource, shuffleItems } from './shuffle';

export const QUICK_PRACTICE_LENGTH = 10;
export const MAX_REDO_LENGTH = 20;
export const FREE_SIMULATION_LENGTHS = [10, 20];

/**
 * Returns each domain's share of `length`, in the order of `domains`. Uses the largest remainder
 * method, because independently rounded shares do not add up to `length`.
 */
export function allocateQuotas(domains: Domain[], length: number): number[] {
  const totalWeight = domains.reduce((sum, domain) => sum + domain.weightPct, 0);
  const shares = domains.map(domain => ({
    quota: Math.floor((domain.weightPct * length) / totalWeight),
    remainder: (domain.weightPct * length) % totalWeight,
  }));
  const unallocatedCount = length - shares.reduce((sum, share) => sum + share.quota, 0);
  const roundedUpShares = [...shares]
    .sort((first, second) => second.remainder - first.remainder)
    .slice(0, unallocatedCount);
  return shares.map(share => share.quota + (roundedUpShares.includes(share) ? 1 : 0));
}

interface DrawInput {
  pool: Question[];
  domains: Domain[];
  length: number;
  /** Oldest first. */
  pastAttempts: Attempt[];
  random: RandomSource;
}

/** Draws by domain weight, unseen questions first. Other domains fill a domain's shortfall. */
export function drawQuestions({
  pool,
  domains,
  length,
  pastAttempts,
  random,
}: DrawInput): Question[] {
  const candidates = sortByLastSeen(shuffleItems(pool, random), pastAttempts);
  const quotas = allocateQuotas(domains, length);
  const withinQuota = domains.flatMap((domain, index) =>
    candidates.filter(question => question.domainId === domain.id).slice(0, quotas[index]),
  );
  const beyondQuota = candidates.filter(question => !withinQuota.includes(question));
  return shuffleItems([...withinQuota, ...beyondQuota].slice(0, length), random);
}

function sortByLastSeen(questions: Question[], pastAttempts: Attempt[]): Question[] {
  const lastAttemptIndexes = new Map<string, number>();
  const unseenIds = new Set(questions.map(question => question.id));
  // Searches from the newest attempt, so that a long history is seldom read to its start.
  for (let index = pastAttempts.length - 1; index >= 0 && unseenIds.size > 0; index--) {
    for (const answer of pastAttempts[index].answers) {
      if (hasSelection(answer) && unseenIds.delete(answer.questionId)) {
        lastAttemptIndexes.set(answer.questionId, index);
      }
    }
  }
  const getLastIndex = (question: Question): number => lastAttemptIndexes.get(question.id) ?? -1;
  return [...questions].sort((first, second) => getLastIndex(first) - getLastIndex(second));
}
