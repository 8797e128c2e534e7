import notifee, {
  AlarmType,
  AuthorizationStatus,
  type NotificationSettings,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';

import { lightColors } from '../../theme/colors';
import type { DailyReminder, ReminderScheduler } from '../reminders';

const CHANNEL_ID = 'study-reminders';
const NOTIFICATION_ID = 'daily-reminder';

async function canDisplayReminder({ authorizationStatus }: NotificationSettings): Promise<boolean> {
  const isAuthorized = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL_ID));
}

async function scheduleReminder(reminder: DailyReminder): Promise<void> {
  await notifee.createChannel({ id: CHANNEL_ID, name: reminder.channelName, sound: 'default' });
  await notifee.createTriggerNotification(
    {
      id: NOTIFICATION_ID,
      title: reminder.title,
      body: reminder.body,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: lightColors.chart,
        // Without a press action, a tap does not open the app.
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.firstTriggerAt.getTime(),
      repeatFrequency: RepeatFrequency.DAILY,
      // An inexact alarm needs no SCHEDULE_EXACT_ALARM permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

export function createReminderScheduler(): ReminderScheduler {
  // Notifee logs a warning for each background event unless a handler is registered.
  notifee.onBackgroundEvent(async () => {});

  return {
    hasPermission: async () => canDisplayReminder(await notifee.getNotificationSettings()),
    requestPermission: async () => canDisplayReminder(await notifee.requestPermission()),
    scheduleReminder,
    cancelReminder: () => notifee.cancelNotification(NOTIFICATION_ID),
  };
}
