import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from './AppText';

export function ErrorText({ message, align }: { message: string; align?: 'center' }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText role="alert" variant="label" weight="medium" color="danger" align={align}>
      {message}
    </AppText>
  );
}
