import { useQuery } from '@tanstack/react-query';

import { useAccount, useAccountState } from '../../../context/AccountContext';
import type { AiExplanation, AttemptAnswer, Question } from '../../../domain/models';
import { countRemainingAiExplanations, getFreeAiLimit } from '../../../domain/premium';
import { haveSameKeys } from '../../../domain/scoring';
import { useClockValue } from '../../../hooks/useClockValue';
import { useIsPremium } from '../../../hooks/useIsPremium';

export interface AiExplanationInput {
  question: Question;
  answer: AttemptAnswer;
  /** The explanations that the server has stored for the attempt's questions. */
  explanations: AiExplanation[];
}

export interface AiExplanationState {
  text: string | undefined;
  isLoading: boolean;
  error: Error | null;
  limit: number;
  /** Null for premium, which has no limit. */
  remainingCount: number | null;
  requestExplanation(): void;
}

export function useAiExplanation({
  question,
  answer,
  explanations,
}: AiExplanationInput): AiExplanationState {
  const account = useAccount();
  const locale = useAccountState(state => state.profile.locale);
  const usage = useAccountState(state => state.aiUsage);
  const isPremium = useIsPremium();
  const remainingCount = useClockValue(now =>
    isPremium ? null : countRemainingAiExplanations(usage, now),
  );
  // An editor can have removed a selected option since the attempt.
  const selectedKeys = answer.selectedKeys.filter(key =>
    question.options.some(option => option.key === key),
  );

  // A disabled query runs only on request, and keeps its result when the user leaves the screen.
  const query = useQuery({
    queryKey: ['aiExplanation', question.id, question.version, selectedKeys, locale],
    queryFn: () => account.explainQuestion({ questionId: question.id, selectedKeys, locale }),
    enabled: false,
  });

  const storedExplanation = explanations.find(
    explanation =>
      explanation.questionId === question.id &&
      explanation.questionVersion === question.version &&
      explanation.locale === locale &&
      haveSameKeys(explanation.selectedKeys, selectedKeys),
  );

  return {
    text: (query.data ?? storedExplanation)?.text,
    isLoading: query.isFetching,
    error: query.error,
    limit: getFreeAiLimit(usage),
    remainingCount,
    requestExplanation() {
      if (remainingCount !== 0) {
        query.refetch({ cancelRefetch: false });
      }
    },
  };
}
