import { useMemo } from 'react';

import { useAccountState, useDeferredAccountField } from '../context/AccountContext';
import type { StoredAttempt } from '../services/storage/accountRecords';

/** Returns the selected certification's finished attempts, oldest first. */
export function useAttempts(): StoredAttempt[] {
  const attempts = useDeferredAccountField('attempts');
  const certificationId = useAccountState(state => state.profile.certificationId);
  return useMemo(
    () => attempts.filter(attempt => attempt.certificationId === certificationId),
    [attempts, certificationId],
  );
}

export function useAttempt(attemptId: string): StoredAttempt {
  const attempts = useAccountState(state => state.attempts);
  const attempt = attempts.find(({ id }) => id === attemptId);
  if (!attempt) {
    throw new Error(`Attempt is not stored: attemptId=${attemptId}`);
  }
  return attempt;
}
