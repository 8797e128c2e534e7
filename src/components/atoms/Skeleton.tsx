import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { useIsMotionReduced } from '../../context/MotionContext';
import { useColors } from '../../theme/ThemeContext';
import type { ColorName } from '../../theme/colors';
import { radii } from '../../theme/dimensions';
import { layout } from '../../theme/layout';

/** Placeholder blocks, one for each of `heights`, in the shape of the content that is loading. */
export function Skeleton({
  heights,
  color = 'surfaceMuted',
}: {
  heights: number[];
  color?: ColorName;
}): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useColors()[color];
  const opacity = usePulse();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[layout.stack, { opacity }]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height, backgroundColor }]} />
      ))}
    </Animated.View>
  );
}

function usePulse(): Animated.Value {
  const isMotionReduced = useIsMotionReduced();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (!isMotionReduced) {
      const fades = [0.5, 1].map(toValue =>
        Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: true }),
      );
      const animation = Animated.loop(Animated.sequence(fades));
      animation.start();
      return () => animation.stop();
    }
  }, [opacity, isMotionReduced]);

  return opacity;
}

const styles = StyleSheet.create({ block: { borderRadius: radii.card } });
