import { useMemo } from 'react';

import { useAccountState } from '../context/AccountContext';
import type { Question } from '../domain/models';
import { listDrawableQuestions } from '../domain/questions';
import { getSelectedBank } from '../services/account/selectors';
import { useIsPremium } from './useIsPremium';

/** Returns the questions that the user can draw now, or null until the bank is loaded. */
export function useQuestionPool(): Question[] | null {
  const questions = useAccountState(state => getSelectedBank(state)?.questions);
  const isPremium = useIsPremium();
  return useMemo(
    () => (questions ? listDrawableQuestions(questions, isPremium) : null),
    [questions, isPremium],
  );
}
