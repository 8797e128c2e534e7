import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { radii, spacing } from '../../theme/dimensions';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useStyles().card, style]} />;
}

const useStyles = createStyles(colors => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
