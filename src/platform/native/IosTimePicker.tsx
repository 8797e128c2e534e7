import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { TimePickerSheet } from '../../components/organisms/TimePickerSheet';
import { useColors } from '../../theme/ThemeContext';
import type { TimePickerProps } from '../reminders';

export function IosTimePicker({ initialTime, onConfirm, onCancel }: TimePickerProps): ReactElement {
  const colors = useColors();
  const [time, setTime] = useState(initialTime);

  return (
    <TimePickerSheet onConfirm={() => onConfirm(time)} onCancel={onCancel}>
      <DateTimePicker
        mode="time"
        display="spinner"
        value={time}
        onValueChange={(_event, selectedTime) => setTime(selectedTime)}
        textColor={colors.text}
        style={styles.spinner}
      />
    </TimePickerSheet>
  );
}

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
