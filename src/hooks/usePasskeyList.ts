import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '../context/AccountContext';
import type { Passkey } from '../domain/models';

export function usePasskeyList(): UseQueryResult<Passkey[]> {
  const { api } = useAccount();
  return useQuery({ queryKey: ['passkeys'], queryFn: () => api.listPasskeys() });
}
