import { useCallback, useSyncExternalStore } from 'react';

import { useDependencies } from '../context/DependenciesContext';

export function useIsOnline(): boolean {
  const { network } = useDependencies();
  const subscribeToNetwork = useCallback(
    (onChange: () => void) => network.subscribe(onChange),
    [network],
  );
  return useSyncExternalStore(subscribeToNetwork, () => network.isOnline());
}
