import { differenceInSeconds } from 'date-fns/differenceInSeconds';

export const SECONDS_PER_QUESTION = 90;

export function getTimeLimitSeconds(length: number, timeLimitMin: number): number {
  return Math.min(SECONDS_PER_QUESTION * length, timeLimitMin * 60);
}

export function getRemainingSeconds(deadlineAt: string, now: Date): number {
  return Math.max(0, differenceInSeconds(deadlineAt, now, { roundingMethod: 'ceil' }));
}

export function isPastDeadline(deadlineAt: string | null, now: Date): boolean {
  return deadlineAt !== null && getRemainingSeconds(deadlineAt, now) === 0;
}
