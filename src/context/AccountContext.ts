import { createContext, useContext } from 'react';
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
