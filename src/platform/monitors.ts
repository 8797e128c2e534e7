import { AppState } from 'react-native';

export type Unsubscribe = () => void;

export interface NetworkMonitor {
  isOnline(): boolean;
  /** Calls `listener` on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppStateMonitor {
  /** Calls `listener` when the app enters or leaves the foreground. */
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
}

export const systemAppState: AppStateMonitor = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
    return () => subscription.remove();
  },
};
