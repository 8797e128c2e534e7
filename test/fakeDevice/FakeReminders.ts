import type { DailyReminder, ReminderScheduler } from '../../src/platform/reminders';

export class FakeReminders implements ReminderScheduler {
  /** The user accepts the prompt unless this is already `denied`. */
  permission: 'undetermined' | 'granted' | 'denied' = 'undetermined';
  scheduledReminder: DailyReminder | null = null;

  async hasPermission(): Promise<boolean> {
    return this.permission === 'granted';
  }

  async requestPermission(): Promise<boolean> {
    if (this.permission === 'undetermined') {
      this.permission = 'granted';
    }
    return this.hasPermission();
  }

  async scheduleReminder(reminder: DailyReminder): Promise<void> {
    this.scheduledReminder = reminder;
  }

  async cancelReminder(): Promise<void> {
    this.scheduledReminder = null;
  }
}
