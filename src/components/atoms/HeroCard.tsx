import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { radii, spacing } from '../../theme/dimensions';
import { getBrandGradient } from '../../theme/gradients';
import { layout } from '../../theme/layout';

/** A row on the brand gradient, for a screen's main figure. */
export function HeroCard({ children }: PropsWithChildren): ReactElement {
  return <View style={[layout.row, useStyles().card]}>{children}</View>;
}

const useStyles = createStyles(colors => ({
  card: {
    ...getBrandGradient(colors, 160),
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.hero,
  },
}));
