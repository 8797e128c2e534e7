import { buildAttempt, buildMistake, buildProgress } from '../../test/factories';
import type { Attempt, Progress } from './models';
import { calculateCurrentProgress } from './progress';

function calculateOnWednesday(serverProgress: Partial<Progress>, ...queued: Partial<Attempt>[]) {
  return calculateCurrentProgress(buildProgress(serverProgress), queued.map(buildAttempt), {
    weekStart: '2027-01-04',
    today: '2027-01-06',
  });
}

describe('calculateCurrentProgress', () => {
  it("adds queued XP to the server's total and weekly XP", () => {
    expect(calculateOnWednesday({ totalXp: 500, weeklyXp: 100 }, { xpEarned: 96 })).toMatchObject({
      totalXp: 596,
      weeklyXp: 196,
    });
  });

  it('raises the rank with queued XP', () => {
    expect(calculateOnWednesday({ totalXp: 990 }, { xpEarned: 20 }).rankId).toBe('silver');
  });

  it('resets weekly XP that was cached in an earlier week', () => {
    expect(
      calculateOnWednesday({ totalXp: 500, weeklyXp: 100, weekStart: '2026-12-28' }),
    ).toMatchObject({ totalXp: 500, weeklyXp: 0 });
  });

  it('adds a queued attempt from last week to total XP only', () => {
    expect(
      calculateOnWednesday({}, { xpEarned: 96, submittedAt: '2027-01-03T23:59:59Z' }),
    ).toMatchObject({ totalXp: 96, weeklyXp: 0 });
  });

  it('counts a rejected attempt for mistakes and streak, but not for XP', () => {
    const mistakes = [buildMistake({ consecutiveCorrect: 1 })];

    expect(calculateOnWednesday({ mistakes }, { rejectionReason: 'too_fast' })).toMatchObject({
      totalXp: 0,
      streakDays: 1,
      mistakes: [{ cleared: true }],
    });
  });

  it("extends yesterday's streak with an attempt queued today", () => {
    expect(
      calculateOnWednesday({ streakDays: 4, lastActiveDate: '2027-01-05' }, {}).streakDays,
    ).toBe(5);
  });

  it('keeps a streak whose last date is yesterday', () => {
    expect(calculateOnWednesday({ streakDays: 4, lastActiveDate: '2027-01-05' }).streakDays).toBe(
      4,
    );
  });

  it('shows 0 for a streak whose last date is before yesterday', () => {
    expect(calculateOnWednesday({ streakDays: 4, lastActiveDate: '2027-01-04' }).streakDays).toBe(
      0,
    );
  });
});
