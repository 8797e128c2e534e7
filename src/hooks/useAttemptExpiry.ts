import { useEffect } from 'react';

import { useAccountState } from '../context/AccountContext';
import { isPastDeadline } from '../domain/timer';
import { useClockValue } from './useClockValue';
import { useFinishAttempt } from './useFinishAttempt';

/** Submits a timed attempt at its deadline, on any screen and after a restart. */
export function useAttemptExpiry(): void {
  const deadlineAt = useAccountState(state => state.activeAttempt?.deadlineAt ?? null);
  const isExpired = useClockValue(now => isPastDeadline(deadlineAt, now));
  const finishAttempt = useFinishAttempt();

  useEffect(() => {
    if (isExpired) {
      finishAttempt();
    }
  }, [isExpired, finishAttempt]);
}
