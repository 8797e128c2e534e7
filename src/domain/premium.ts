import { getCalendarDate } from './calendar';
import type { AiUsage, Entitlement } from './models';

export const FREE_AI_DAILY_LIMIT = 3;

/** Derived from `expiresAt`, so that premium also lapses on a device that is offline. */
export function isPremiumAt(entitlement: Entitlement | null, instant: Date): boolean {
  return !!entitlement?.expiresAt && Date.parse(entitlement.expiresAt) > instant.getTime();
}

/** The server reports no limit during premium, so the default applies after an offline lapse. */
export function getFreeAiLimit(usage: AiUsage | null): number {
  return usage?.limit ?? FREE_AI_DAILY_LIMIT;
}

/** Returns how many AI explanations a free user has left on the UTC date of `now`. */
export function countRemainingAiExplanations(usage: AiUsage | null, now: Date): number {
  const usedCount = usage?.date === getCalendarDate(now) ? usage.count : 0;
  return Math.max(0, getFreeAiLimit(usage) - usedCount);
}
