import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { uses24HourClock } from 'react-native-localize';

import type { TimePickerProps } from '../reminders';

/**
 * Opens the system dialog once per mount. The library's component reopens it whenever a prop
 * changes, which discards the time that the user has selected so far.
 */
export function AndroidTimePicker({ initialTime, onConfirm, onCancel }: TimePickerProps): null {
  const [value] = useState(initialTime);
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value,
      is24Hour: uses24HourClock(),
      onValueChange: (_event, time) => handleConfirm(time),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('time');
    };
  }, [value]);

  return null;
}
