import { getCalendarDate, getWeekStart } from '../../src/domain/calendar';
import { applyAttemptToMistakes } from '../../src/domain/mistakes';
import type {
  AiExplanation,
  AiUsage,
  Attempt,
  Entitlement,
  Passkey,
  Profile,
  Progress,
} from '../../src/domain/models';
import { FREE_AI_DAILY_LIMIT } from '../../src/domain/premium';
import { getRank } from '../../src/domain/ranks';
import { getCreditedXp, hasSelection } from '../../src/domain/scoring';
import { extendStreak } from '../../src/domain/streak';

/** One account's rows on the fake server. */
export class FakeUser {
  /** In upload order. */
  readonly attempts: Attempt[] = [];
  readonly explanations: AiExplanation[] = [];
  readonly aiCountsByDate = new Map<string, number>();
  passkeys: Passkey[] = [];
  subscription: Omit<Entitlement, 'isPremium'> = { productId: null, expiresAt: null, source: null };
  isDeleted = false;
  private totalXp = 0;
  private readonly xpByWeekStart = new Map<string, number>();

  constructor(public profile: Profile) {}

  addAttempt(attempt: Attempt): void {
    this.attempts.push(attempt);
    this.addXp(getCreditedXp(attempt), attempt.submittedAt);
  }

  addXp(xp: number, earnedAt: Date | string = new Date()): void {
    const weekStart = getWeekStart(earnedAt);
    this.totalXp += xp;
    this.xpByWeekStart.set(weekStart, (this.xpByWeekStart.get(weekStart) ?? 0) + xp);
  }

  grantPremium(expiresAt: string, source: Entitlement['source'] = 'apple'): void {
    this.subscription = { productId: null, expiresAt, source };
  }

  setAiCount(count: number): void {
    this.aiCountsByDate.set(getCalendarDate(new Date()), count);
  }

  getEntitlement(): Entitlement {
    const { expiresAt } = this.subscription;
    return { ...this.subscription, isPremium: !!expiresAt && Date.parse(expiresAt) > Date.now() };
  }

  getAiUsage(): AiUsage {
    const date = getCalendarDate(new Date());
    const limit = this.getEntitlement().isPremium ? null : FREE_AI_DAILY_LIMIT;
    return { date, count: this.aiCountsByDate.get(date) ?? 0, limit };
  }

  getProgress(): Progress {
    const weekStart = getWeekStart(new Date());
    const attempts = [...this.attempts].sort(
      (first, second) => Date.parse(first.submittedAt) - Date.parse(second.submittedAt),
    );
    const streak = attempts
      .filter(attempt => attempt.answers.some(hasSelection))
      .map(attempt => getCalendarDate(attempt.submittedAt, attempt.utcOffsetMinutes))
      .sort()
      .reduce(extendStreak, { streakDays: 0, lastActiveDate: null });
    return {
      ...streak,
      totalXp: this.totalXp,
      rankId: getRank(this.totalXp).id,
      weekStart,
      weeklyXp: this.xpByWeekStart.get(weekStart) ?? 0,
      mistakes: attempts.reduce(applyAttemptToMistakes, []),
    };
  }
}
