import { useEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns a style that blocks touches briefly after mounting and after `contentKey` changes, so
 * that the second tap of a double tap cannot press a control that the first one revealed.
 */
export function useDoubleTapGuard(contentKey: string): ViewStyle {
  const [unblockedKey, setUnblockedKey] = useState<string | null>(null);

  useEffect(() => {
    const timeout = setTimeout(() => setUnblockedKey(contentKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [contentKey]);

  return { pointerEvents: unblockedKey === contentKey ? 'auto' : 'none' };
}
