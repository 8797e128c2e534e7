import { countDaysBetween } from './calendar';
import type { Progress } from './models';

export type Streak = Pick<Progress, 'streakDays' | 'lastActiveDate'>;

/** Adds one active local date. A date on or before `lastActiveDate` changes nothing. */
export function extendStreak(streak: Streak, activeDate: string): Streak {
  const gapDays = streak.lastActiveDate
    ? countDaysBetween(streak.lastActiveDate, activeDate)
    : Infinity;
  if (gapDays <= 0) {
    return streak;
  }
  return { streakDays: gapDays === 1 ? streak.streakDays + 1 : 1, lastActiveDate: activeDate };
}

/** Returns 0 once the last active date is before yesterday. */
export function getCurrentStreakDays(streak: Streak, today: string): number {
  const isCurrent = streak.lastActiveDate && countDaysBetween(streak.lastActiveDate, today) <= 1;
  return isCurrent ? streak.streakDays : 0;
}
