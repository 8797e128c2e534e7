import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

export function ErrorText({ message, align }: { message: string; align?: 'center' }): ReactElement {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="label" weight="medium" color="danger" align={align}>
      {message}
    </AppText>
  );
}
