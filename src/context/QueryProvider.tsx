import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { useDependencies } from './DependenciesContext';

function createQueryClient(): QueryClient {
  // Requests also run offline, so that they fail into a screen's offline state instead of pausing.
  const sharedOptions = { networkMode: 'always', retry: false, gcTime: Infinity } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...sharedOptions, refetchOnReconnect: true },
      mutations: sharedOptions,
    },
  });
}

/** Caches the server data that is not stored on the device. Mount one for each account. */
export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const { network, appState } = useDependencies();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    onlineManager.setOnline(network.isOnline());
    return network.subscribe(isOnline => onlineManager.setOnline(isOnline));
  }, [network]);
  useEffect(() => appState.subscribe(isActive => focusManager.setFocused(isActive)), [appState]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
