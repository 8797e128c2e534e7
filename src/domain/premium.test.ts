import { countRemainingAiExplanations, isPremiumAt } from './premium';

describe('isPremiumAt', () => {
  const entitlement = {
    isPremium: true,
    productId: null,
    source: null,
    expiresAt: '2027-02-01T00:00:00Z',
  };

  it('is true just before expiresAt', () => {
    expect(isPremiumAt(entitlement, new Date('2027-01-31T23:59:59.999Z'))).toBe(true);
  });

  it('is false at expiresAt, whatever the cached isPremium says', () => {
    expect(isPremiumAt(entitlement, new Date(entitlement.expiresAt))).toBe(false);
  });

  it('is false for an unknown entitlement', () => {
    expect(isPremiumAt(null, new Date())).toBe(false);
  });
});

describe('countRemainingAiExplanations', () => {
  it.each([
    { count: 1, now: '2027-01-06T12:00:00Z', expected: 2 },
    { count: 3, now: '2027-01-06T23:59:59.999Z', expected: 0 },
    { count: 3, now: '2027-01-07T00:00:00Z', expected: 3 },
    { count: 9, now: '2027-01-06T12:00:00Z', expected: 0 },
  ])('returns $expected at $now after $count on 2027-01-06', ({ count, now, expected }) => {
    expect(
      countRemainingAiExplanations({ date: '2027-01-06', count, limit: 3 }, new Date(now)),
    ).toBe(expected);
  });

  it('returns the full quota for unknown usage', () => {
    expect(countRemainingAiExplanations(null, new Date())).toBe(3);
  });
});
