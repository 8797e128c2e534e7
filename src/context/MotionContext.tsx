import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';

const ReduceMotionContext = createContext(false);

export function MotionProvider({ children }: PropsWithChildren): ReactElement {
  const [isReduced, setIsReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);

  return <ReduceMotionContext value={isReduced}>{children}</ReduceMotionContext>;
}

export function useIsMotionReduced(): boolean {
  return useContext(ReduceMotionContext);
}
