import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useTransitionValue } from '../../hooks/useTransitionValue';
import { useColors } from '../../theme/ThemeContext';
import type { ColorName } from '../../theme/colors';

const FILL_DURATION_MS = 600;

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color: ColorName;
  trackColor: ColorName;
  markerPct?: number;
}

/** Decorative: the text beside it states the value. */
export function ProgressBar({
  fraction,
  color,
  trackColor,
  markerPct,
}: ProgressBarProps): ReactElement {
  const colors = useColors();
  const scaleX = useTransitionValue(1, FILL_DURATION_MS);
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors[trackColor] }]}>
      <Animated.View
        style={[
          styles.fill,
          { width: `${fraction * 100}%`, backgroundColor: colors[color], transform: [{ scaleX }] },
        ]}
      />
      {markerPct !== undefined && (
        <View style={[styles.marker, { left: `${markerPct}%`, backgroundColor: colors.text }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4 },
  fill: { height: 8, borderRadius: 4, transformOrigin: 'left' },
  marker: { position: 'absolute', top: -3, width: 2, height: 14, marginLeft: -1, borderRadius: 1 },
});
