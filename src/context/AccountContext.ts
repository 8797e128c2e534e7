import { createContext, startTransition, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { Account } from '../services/account/Account';
import type { AccountState } from '../services/account/AccountStore';
import { requireContext } from './requireContext';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return requireContext(useContext(AccountContext), 'AccountContext');
}

/** Re-renders only when the selected value changes. `selector` must not create a new object. */
export function useAccountState<T>(selector: (state: AccountState) => T): T {
  return useStore(useAccount().store.observable, selector);
}

/**
 * Like `useAccountState`, but updates at low priority. The tabs read history through it, so that
 * they do not delay Results when an attempt is submitted above them.
 */
export function useDeferredAccountField<Key extends keyof AccountState>(
  key: Key,
): AccountState[Key] {
  const { store } = useAccount();
  const [value, setValue] = useState(store.state[key]);

  useEffect(() => {
    setValue(store.state[key]);
    return store.observable.subscribe((state, previousState) => {
      if (state[key] !== previousState[key]) {
        startTransition(() => setValue(state[key]));
      }
    });
  }, [store, key]);

  return value;
}
