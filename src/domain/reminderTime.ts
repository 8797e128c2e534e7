import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

/** Returns the first instant after `now` at the local time `reminderTime` (`HH:MM`). */
export function getNextReminderDate(reminderTime: string, now: Date): Date {
  const [hours, minutes] = reminderTime.split(':').map(Number);
  const today = set(now, { hours, minutes, seconds: 0, milliseconds: 0 });
  return today > now ? today : addDays(today, 1);
}

/** Returns the local time of `date` as `HH:MM`. */
export function formatReminderTime(date: Date): string {
  return [date.getHours(), date.getMinutes()].map(part => String(part).padStart(2, '0')).join(':');
}
