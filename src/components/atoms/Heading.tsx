import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from './AppText';

export function Heading(props: AppTextProps): ReactElement {
  return <AppText role="heading" variant="heading" {...props} />;
}
