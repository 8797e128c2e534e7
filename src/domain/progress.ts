import { getCalendarDate, getWeekStart } from './calendar';
import { applyAttemptToMistakes } from './mistakes';
import type { Attempt, Mistake, Progress, RankId } from './models';
import { getRank } from './ranks';
import { getCreditedXp, hasSelection } from './scoring';
import { extendStreak, getCurrentStreakDays, type Streak } from './streak';

export interface CurrentProgress {
  totalXp: number;
  rankId: RankId;
  weeklyXp: number;
  streakDays: number;
  mistakes: Mistake[];
}

export interface CurrentDates {
  weekStart: string;
  /** The device's local date. */
  today: string;
}

/** Adds the effect of `queuedAttempts`, oldest first, to the progress that the server reported. */
export function calculateCurrentProgress(
  serverProgress: Progress | null,
  queuedAttempts: Attempt[],
  { weekStart, today }: CurrentDates,
): CurrentProgress {
  let totalXp = serverProgress?.totalXp ?? 0;
  let weeklyXp = serverProgress?.weekStart === weekStart ? serverProgress.weeklyXp : 0;
  let streak: Streak = serverProgress ?? { streakDays: 0, lastActiveDate: null };
  let mistakes = serverProgress?.mistakes ?? [];

  for (const attempt of queuedAttempts) {
    totalXp += getCreditedXp(attempt);
    if (getWeekStart(attempt.submittedAt) === weekStart) {
      weeklyXp += getCreditedXp(attempt);
    }
    if (attempt.answers.some(hasSelection)) {
      streak = extendStreak(streak, getCalendarDate(attempt.submittedAt, attempt.utcOffsetMinutes));
    }
    mistakes = applyAttemptToMistakes(mistakes, attempt);
  }

  const streakDays = getCurrentStreakDays(streak, today);
  return { totalXp, rankId: getRank(totalXp).id, weeklyXp, streakDays, mistakes };
}
