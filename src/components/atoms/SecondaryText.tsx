import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from './AppText';

export function SecondaryText(props: AppTextProps): ReactElement {
  return <AppText variant="label" color="textSecondary" {...props} />;
}
