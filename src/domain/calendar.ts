import { utc } from '@date-fns/utc';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfWeek } from 'date-fns/startOfWeek';

/** Returns the date at `instant` as `YYYY-MM-DD`, in UTC unless an offset is given. */
export function getCalendarDate(instant: Date | string, utcOffsetMinutes = 0): string {
  return addMinutes(instant, utcOffsetMinutes).toISOString().slice(0, 10);
}

/** Returns the date of the Monday that starts the UTC week of `instant`. */
export function getWeekStart(instant: Date | string): string {
  return getCalendarDate(startOfWeek(instant, { weekStartsOn: 1, in: utc }));
}

export function countDaysBetween(earlierDate: string, laterDate: string): number {
  return differenceInCalendarDays(laterDate, earlierDate, { in: utc });
}
