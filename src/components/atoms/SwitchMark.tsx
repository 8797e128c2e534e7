import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';

import { useTransitionValue } from '../../hooks/useTransitionValue';
import { createStyles } from '../../theme/createStyles';
import { radii } from '../../theme/dimensions';

const THUMB_OFFSET = 20;
const SLIDE_DURATION_MS = 160;

/** Decorative: the enclosing row has the role and the state. */
export function SwitchMark({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const offset = isOn ? THUMB_OFFSET : 0;
  const translateX = useTransitionValue(offset, SLIDE_DURATION_MS, offset);
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  trackOn: { backgroundColor: colors.chart },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.surface },
}));
