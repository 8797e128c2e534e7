import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import type { TFunction } from 'i18next';

/** Formats a countdown as `M:SS`, or `H:MM:SS` from one hour. */
export function formatCountdown(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitSeconds(totalSeconds);
  const [firstPart, ...laterParts] = hours > 0 ? [hours, minutes, seconds] : [minutes, seconds];
  return [firstPart, ...laterParts.map(part => String(part).padStart(2, '0'))].join(':');
}

/** Formats a duration with its largest units, such as "1 h 24 min". */
export function formatDuration(t: TFunction, totalSeconds: number): string {
  const { hours, minutes, seconds } = splitSeconds(totalSeconds);
  if (hours >= 24) {
    return t('format.daysHours', { days: Math.floor(hours / 24), hours: hours % 24 });
  }
  if (hours > 0) {
    return t('format.hoursMinutes', { hours, minutes });
  }
  return minutes > 0 ? t('format.minutes', { minutes }) : t('format.seconds', { seconds });
}

export function formatDate(t: TFunction, instant: string, now: Date): string {
  return t(isSameYear(instant, now) ? 'format.date' : 'format.dateWithYear', {
    date: new Date(instant),
  });
}

/** Formats a past day as "Today", "Yesterday", a weekday or a date. */
export function formatPastDay(t: TFunction, instant: string, now: Date): string {
  const dayCount = differenceInCalendarDays(now, instant);
  if (dayCount <= 0) {
    return t('format.today');
  }
  if (dayCount === 1) {
    return t('format.yesterday');
  }
  return dayCount < 7
    ? t('format.weekday', { date: new Date(instant) })
    : formatDate(t, instant, now);
}

function splitSeconds(totalSeconds: number): { hours: number; minutes: number; seconds: number } {
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}
