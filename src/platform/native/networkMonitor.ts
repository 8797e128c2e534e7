import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from '../monitors';

export function createNetworkMonitor(): NetworkMonitor {
  // By default netinfo polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // An unknown state counts as online, so that a request is tried instead of refused.
  const onlineStore = createStore<boolean>(() => true);
  NetInfo.addEventListener(({ isConnected }) => onlineStore.setState(isConnected ?? true));

  return {
    isOnline: onlineStore.getState,
    subscribe: listener => onlineStore.subscribe(isOnline => listener(isOnline)),
  };
}
