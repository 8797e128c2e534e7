import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '../../../context/AccountContext';
import { useDependencies } from '../../../context/DependenciesContext';
import type { Ranking } from '../../../domain/models';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { subscribeToRanking } from '../../../services/api/rankingSocket';

const QUERY_KEY = ['ranking'];

/** Loads the weekly ranking, and keeps it current over a WebSocket while the tab is open. */
export function useLiveRanking(): UseQueryResult<Ranking> {
  const dependencies = useDependencies();
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isLive = isFocused && isOnline;

  useEffect(() => {
    if (isLive) {
      return subscribeToRanking(dependencies, api.sessionToken, ranking =>
        queryClient.setQueryData(QUERY_KEY, ranking),
      );
    }
  }, [isLive, dependencies, api, queryClient]);

  return useQuery({ queryKey: QUERY_KEY, queryFn: () => api.getRanking(), enabled: isLive });
}
