import type { ReactElement } from 'react';
import { Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTransitionValue } from '../../hooks/useTransitionValue';
import { createStyles } from '../../theme/createStyles';
import { radii, sizes, spacing } from '../../theme/dimensions';
import { AppText } from '../atoms/AppText';

const FADE_DURATION_MS = 180;

export function Toast({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  const opacity = useTransitionValue(1, FADE_DURATION_MS);
  const bottom = useSafeAreaInsets().bottom + sizes.tabBar + spacing.xxl;
  return (
    <Animated.View role="alert" style={[styles.toast, { bottom, opacity }]}>
      <AppText variant="label" weight="semiBold" color="surface" align="center">
        {message}
      </AppText>
    </Animated.View>
  );
}

const useStyles = createStyles(colors => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.selected,
    boxShadow: `0 6px 20px ${colors.shadow}`,
    pointerEvents: 'none',
  },
}));
