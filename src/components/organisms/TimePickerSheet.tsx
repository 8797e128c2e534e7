import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '../../theme/layout';
import { Button } from '../atoms/Button';
import { Sheet, SheetHeader } from './Sheet';

interface TimePickerSheetProps extends PropsWithChildren {
  onConfirm(): void;
  onCancel(): void;
}

/** The frame for a platform's inline time picker. */
export function TimePickerSheet({
  onConfirm,
  onCancel,
  children,
}: TimePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet label={t('profile.reminderTime')} onClose={onCancel}>
      <SheetHeader title={t('profile.reminderTime')} onClose={onCancel} />
      <View style={layout.center}>{children}</View>
      <Button label={t('common.save')} onPress={onConfirm} />
    </Sheet>
  );
}
