export interface DailyReminder {
  /** The first occurrence, in the future. Later ones follow daily. */
  firstTriggerAt: Date;
  title: string;
  body: string;
  /** Shown in Android's notification settings. */
  channelName: string;
}

export interface ReminderScheduler {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Replaces the scheduled reminder, if there is one. */
  scheduleReminder(reminder: DailyReminder): Promise<void>;
  cancelReminder(): Promise<void>;
}

/** A time picker is visible while it is mounted. */
export interface TimePickerProps {
  initialTime: Date;
  onConfirm(time: Date): void;
  onCancel(): void;
}
