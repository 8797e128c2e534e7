import fc from 'fast-check';

import { getNextRank, getRank, getRankFraction } from './ranks';

describe('getRank', () => {
  it('never falls as XP is added', () => {
    fc.assert(
      fc.property(fc.nat(20_000), fc.nat(2_000), (totalXp, addedXp) => {
        expect(getRank(totalXp + addedXp).minXp).toBeGreaterThanOrEqual(getRank(totalXp).minXp);
      }),
    );
  });
});

describe('getNextRank', () => {
  it('returns Silver after Bronze', () => {
    expect(getNextRank('bronze')).toEqual({ id: 'silver', minXp: 1000 });
  });

  it('returns null after Diamond', () => {
    expect(getNextRank('diamond')).toBeNull();
  });
});

describe('getRankFraction', () => {
  it.each([
    [0, 0],
    [990, 0.99],
    [1000, 0],
    [2000, 0.5],
    [15_000, 1],
    [90_000, 1],
  ])('maps %i XP to %d', (totalXp, expected) => {
    expect(getRankFraction(totalXp)).toBe(expected);
  });
});
