import InfoIcon from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTransitionValue } from '../../hooks/useTransitionValue';
import { createStyles } from '../../theme/createStyles';
import { radii, sizes, spacing } from '../../theme/dimensions';
import { layout } from '../../theme/layout';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';

const FADE_DURATION_MS = 180;

export function Toast({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  const opacity = useTransitionValue(1, FADE_DURATION_MS);
  const bottom = useSafeAreaInsets().bottom + sizes.tabBar + spacing.xxl;
  return (
    <Animated.View role="alert" style={[layout.row, styles.toast, { bottom, opacity }]}>
      <Icon icon={InfoIcon} color="surface" />
      <AppText variant="label" weight="semiBold" color="surface" style={layout.fill}>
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
