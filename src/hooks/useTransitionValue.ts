import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useIsMotionReduced } from '../context/MotionContext';

/** Returns a native-driven value that starts at `initialValue` and eases to each `target`. */
export function useTransitionValue(
  target: number,
  durationMs: number,
  initialValue = 0,
): Animated.Value {
  const isMotionReduced = useIsMotionReduced();
  const [value] = useState(() => new Animated.Value(isMotionReduced ? target : initialValue));

  useEffect(() => {
    if (isMotionReduced) {
      value.setValue(target);
      return;
    }
    const animation = Animated.timing(value, {
      toValue: target,
      duration: durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [value, target, durationMs, isMotionReduced]);

  return value;
}
