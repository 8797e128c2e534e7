import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDependencies } from '../context/DependenciesContext';

/** Refetched on foreground, because the user can change it in the system settings. */
export function useNotificationPermission(): UseQueryResult<boolean> {
  const { reminders } = useDependencies();
  return useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => reminders.hasPermission(),
  });
}
