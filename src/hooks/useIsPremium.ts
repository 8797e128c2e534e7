import { useAccountState } from '../context/AccountContext';
import { isPremiumAt } from '../domain/premium';
import { useClockValue } from './useClockValue';

export function useIsPremium(): boolean {
  const entitlement = useAccountState(state => state.entitlement);
  return useClockValue(now => isPremiumAt(entitlement, now));
}
