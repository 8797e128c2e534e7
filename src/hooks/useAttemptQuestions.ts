import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAccount, useAccountState } from '../context/AccountContext';
import type { AiExplanation, Question } from '../domain/models';
import { indexQuestions } from '../domain/questions';
import type { StoredAttempt } from '../services/storage/accountRecords';

const STALE_TIME_MS = 60_000;

export interface AttemptQuestions {
  /** The newest known version of each question, from the bank, the attempt or the server. */
  questionsById: Map<string, Question>;
  explanations: AiExplanation[];
  error: Error | null;
  refetch(): void;
}

export function useAttemptQuestions(attempt: StoredAttempt): AttemptQuestions {
  const { api } = useAccount();
  const bankQuestions = useAccountState(state => state.bank?.questions);
  const { data, error, refetch } = useQuery({
    queryKey: ['attemptQuestions', attempt.id],
    queryFn: () => api.getAttemptQuestions(attempt.id),
    enabled: attempt.syncStatus === 'synced',
    staleTime: STALE_TIME_MS,
  });
  const questionsById = useMemo(
    () =>
      indexQuestions([...(bankQuestions ?? []), ...attempt.questions, ...(data?.questions ?? [])]),
    [bankQuestions, attempt.questions, data],
  );
  return { questionsById, explanations: data?.explanations ?? [], error, refetch };
}
