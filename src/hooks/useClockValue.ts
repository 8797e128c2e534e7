import { useSyncExternalStore } from 'react';

import { useDependencies } from '../context/DependenciesContext';

const TICK_INTERVAL_MS = 1_000;

/** Evaluates `selector` every second, and re-renders only when its result changes. */
export function useClockValue<T extends string | number | boolean | null>(
  selector: (now: Date) => T,
): T {
  const { clock } = useDependencies();
  return useSyncExternalStore(subscribeToTicks, () => selector(clock.now()));
}

function subscribeToTicks(onTick: () => void): () => void {
  const interval = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(interval);
}
