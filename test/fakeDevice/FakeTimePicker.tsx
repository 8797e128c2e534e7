import { set } from 'date-fns/set';
import type { ReactElement } from 'react';

import { TimePickerSheet } from '../../src/components/organisms/TimePickerSheet';
import type { TimePickerProps } from '../../src/platform/reminders';

/** A picker in which the user has chosen 08:30. */
export function FakeTimePicker({
  initialTime,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  const pickedTime = set(initialTime, { hours: 8, minutes: 30 });
  return <TimePickerSheet onConfirm={() => onConfirm(pickedTime)} onCancel={onCancel} />;
}
