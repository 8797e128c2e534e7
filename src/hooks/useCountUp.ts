import { useEffect, useState } from 'react';

import { useIsMotionReduced } from '../context/MotionContext';
import { useTransitionValue } from './useTransitionValue';

const COUNT_DURATION_MS = 800;

/** Returns an integer that rises to `target`. The caller re-renders on each step. */
export function useCountUp(target: number): number {
  const isMotionReduced = useIsMotionReduced();
  const animatedValue = useTransitionValue(target, COUNT_DURATION_MS);
  const [count, setCount] = useState(0);

  useEffect(() => {
    const listenerId = animatedValue.addListener(({ value }) => setCount(Math.round(value)));
    return () => animatedValue.removeListener(listenerId);
  }, [animatedValue]);

  return isMotionReduced ? target : count;
}
