import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { radii, spacing } from '../../theme/dimensions';
import { getBrandGradient } from '../../theme/gradients';

/** The gradient that continues the status bar area of a branded `Screen`. */
export function BrandHeader({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useStyles().header, style]} />;
}

const useStyles = createStyles(colors => ({
  header: {
    ...getBrandGradient(colors),
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: 20,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
}));
