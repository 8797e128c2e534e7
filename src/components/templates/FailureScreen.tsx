import type { ParseKeys } from 'i18next';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useColors } from '../../theme/ThemeContext';
import { layout } from '../../theme/layout';
import { StateMessage } from '../molecules/StateMessage';

/** A full-screen error that needs no navigator or account. */
export function FailureScreen({
  messageKey,
  onRetry,
}: {
  messageKey: ParseKeys;
  onRetry(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[layout.fill, { backgroundColor: useColors().background }]}>
      <StateMessage
        icon={TriangleAlertIcon}
        title={t('states.errorTitle')}
        message={t(messageKey)}
        action={{ label: t('common.retry'), icon: RotateCcwIcon, onPress: onRetry }}
      />
    </View>
  );
}
