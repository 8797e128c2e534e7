import fc from 'fast-check';

import { getTimestamp, HOUR_MS } from '../../test/clock';
import { buildAttempt } from '../../test/factories';
import {
  calculatePassingCount,
  calculateScorePct,
  getCreditedXp,
  getDurationSeconds,
} from './scoring';

describe('calculatePassingCount', () => {
  it('returns the lowest correct count whose score reaches the pass mark', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 65 }),
        fc.integer({ min: 1, max: 100 }),
        (length, passMarkPct) => {
          const passingCount = calculatePassingCount(length, passMarkPct);

          expect(calculateScorePct(passingCount, length)).toBeGreaterThanOrEqual(passMarkPct);
          expect(calculateScorePct(passingCount - 1, length)).toBeLessThan(passMarkPct);
        },
      ),
      { numRuns: 1000 },
    );
  });
});

describe('getDurationSeconds', () => {
  it('returns 0 when the clock was set back during the attempt', () => {
    expect(
      getDurationSeconds({ startedAt: getTimestamp(), submittedAt: getTimestamp(-HOUR_MS) }),
    ).toBe(0);
  });
});

describe('getCreditedXp', () => {
  it('credits the XP of an accepted attempt', () => {
    expect(getCreditedXp(buildAttempt({ xpEarned: 96 }))).toBe(96);
  });

  it('credits nothing for a rejected attempt', () => {
    expect(getCreditedXp(buildAttempt({ xpEarned: 96, rejectionReason: 'too_fast' }))).toBe(0);
  });
});
