import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TimePickerSheet } from '../../src/components/organisms/TimePickerSheet';
import { formatReminderTime, getNextReminderDate } from '../../src/domain/reminderTime';
import type { TimePickerProps } from '../../src/platform/reminders';
import { useColors } from '../../src/theme/ThemeContext';
import { radii, spacing } from '../../src/theme/dimensions';
import { fontFamilies } from '../../src/theme/typography';

export function BrowserTimePicker({
  initialTime,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [time, setTime] = useState(formatReminderTime(initialTime));
  const inputStyle = {
    padding: spacing.lg,
    border: 0,
    borderRadius: radii.card,
    background: colors.surfaceMuted,
    color: colors.text,
    colorScheme: 'light dark',
    font: `32px ${fontFamilies.bold}`,
  };
  return (
    <TimePickerSheet
      onConfirm={() => onConfirm(getNextReminderDate(time, new Date()))}
      onCancel={onCancel}
    >
      <input
        type="time"
        aria-label={t('profile.reminderTime')}
        value={time}
        onChange={event => setTime(event.target.value || time)}
        style={inputStyle}
      />
    </TimePickerSheet>
  );
}
