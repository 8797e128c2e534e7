import { useMutation } from '@tanstack/react-query';
import BellIcon from 'lucide-react-native/icons/bell';
import ClockIcon from 'lucide-react-native/icons/clock';
import SettingsIcon from 'lucide-react-native/icons/settings';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { SwitchRow } from '../../../components/molecules/SwitchRow';
import { useAccount, useAccountState } from '../../../context/AccountContext';
import { useDependencies } from '../../../context/DependenciesContext';
import { useToast } from '../../../context/ToastContext';
import { formatReminderTime, getNextReminderDate } from '../../../domain/reminderTime';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { RowDetail } from './RowDetail';

const DEFAULT_REMINDER_TIME = '19:00';

export function ReminderRow(): ReactElement {
  const { t } = useTranslation();
  const { reminders, links, clock, TimePicker } = useDependencies();
  const { profileSync } = useAccount();
  const showToast = useToast();
  const reminderTime = useAccountState(state => state.profile.reminderTime);
  const permission = useNotificationPermission();
  const [isPickingTime, setIsPickingTime] = useState(false);

  const permissionRequest = useMutation({
    mutationFn: () => reminders.requestPermission(),
    onSuccess: async isGranted => {
      await permission.refetch();
      setIsPickingTime(isGranted);
    },
    onError: () => showToast(t('errors.reminder')),
  });

  const saveTime = (time: Date): void => {
    setIsPickingTime(false);
    profileSync.updatePreferences({ reminderTime: formatReminderTime(time) });
  };

  const isOn = reminderTime !== null && permission.data !== false;
  const isDenied = permission.data === false && permissionRequest.isSuccess;
  const nextReminderDate = getNextReminderDate(reminderTime ?? DEFAULT_REMINDER_TIME, clock.now());
  const offSubtitle = t(isDenied ? 'profile.reminderDenied' : 'profile.reminderOff');

  return (
    <>
      <SwitchRow
        icon={BellIcon}
        title={t('profile.reminder')}
        subtitle={isOn ? t('profile.reminderOn', { time: nextReminderDate }) : offSubtitle}
        isOn={isOn}
        onChange={isEnabled =>
          isEnabled
            ? permissionRequest.mutate()
            : profileSync.updatePreferences({ reminderTime: null })
        }
      />
      {isOn && (
        <RowDetail>
          <Button
            isCompact
            tone="neutral"
            icon={ClockIcon}
            label={t('profile.changeTime')}
            onPress={() => setIsPickingTime(true)}
          />
        </RowDetail>
      )}
      {isDenied && (
        <RowDetail>
          <Button
            isCompact
            tone="warning"
            icon={SettingsIcon}
            label={t('profile.openSettings')}
            onPress={() => links.openSystemSettings()}
          />
        </RowDetail>
      )}
      {isPickingTime && (
        <TimePicker
          initialTime={nextReminderDate}
          onConfirm={saveTime}
          onCancel={() => setIsPickingTime(false)}
        />
      )}
    </>
  );
}
