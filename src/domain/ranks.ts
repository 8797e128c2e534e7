import type { RankId } from './models';

export interface Rank {
  id: RankId;
  minXp: number;
}

export const RANKS: readonly Rank[] = [
  { id: 'bronze', minXp: 0 },
  { id: 'silver', minXp: 1000 },
  { id: 'gold', minXp: 3000 },
  { id: 'platinum', minXp: 7000 },
  { id: 'diamond', minXp: 15000 },
];

export function getRank(totalXp: number): Rank {
  return RANKS.reduce((reached, rank) => (rank.minXp <= totalXp ? rank : reached));
}

export function getNextRank(rankId: RankId): Rank | null {
  return RANKS[RANKS.findIndex(rank => rank.id === rankId) + 1] ?? null;
}

/** Returns the completed fraction of the way to the next rank, or 1 at the highest rank. */
export function getRankFraction(totalXp: number): number {
  const rank = getRank(totalXp);
  const nextRank = getNextRank(rank.id);
  return nextRank ? (totalXp - rank.minXp) / (nextRank.minXp - rank.minXp) : 1;
}
