import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountState } from '../context/AccountContext';
import { useDependencies } from '../context/DependenciesContext';
import { useToast } from '../context/ToastContext';
import { getNextReminderDate } from '../domain/reminderTime';
import { useNotificationPermission } from './useNotificationPermission';

/** Keeps the device's daily notification synchronized with the profile's time and language. */
export function useReminderSchedule(): void {
  const { t } = useTranslation();
  const { reminders, clock } = useDependencies();
  const showToast = useToast();
  const reminderTime = useAccountState(state => state.profile.reminderTime);
  const hasPermission = useNotificationPermission().data;

  useEffect(() => {
    const updateSchedule = async (): Promise<void> => {
      if (!reminderTime) {
        await reminders.cancelReminder();
      } else if (hasPermission) {
        await reminders.scheduleReminder({
          firstTriggerAt: getNextReminderDate(reminderTime, clock.now()),
          title: t('reminder.title'),
          body: t('reminder.body'),
          channelName: t('profile.reminder'),
        });
      }
    };
    updateSchedule().catch(() => showToast(t('errors.reminder')));
  }, [reminderTime, hasPermission, reminders, clock, showToast, t]);
}
