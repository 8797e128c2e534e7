import { useMemo } from 'react';

import { useDeferredAccountField } from '../context/AccountContext';
import { useDependencies } from '../context/DependenciesContext';
import type { CurrentProgress } from '../domain/progress';
import { getCurrentDates, getCurrentProgress } from '../services/account/selectors';
import { useClockValue } from './useClockValue';

/** Returns XP, rank, streak and mistakes, with the queued attempts applied. */
export function useProgress(): CurrentProgress {
  const { clock } = useDependencies();
  const serverProgress = useDeferredAccountField('serverProgress');
  const attempts = useDeferredAccountField('attempts');
  const weekStart = useClockValue(() => getCurrentDates(clock).weekStart);
  const today = useClockValue(() => getCurrentDates(clock).today);
  return useMemo(
    () => getCurrentProgress({ serverProgress, attempts }, { weekStart, today }),
    [serverProgress, attempts, weekStart, today],
  );
}
