import { useMemo } from 'react';

import { listOpenMistakes, type OpenMistake } from '../domain/mistakes';
import { useProgress } from './useProgress';
import { useQuestionPool } from './useQuestionPool';

/** Returns the mistakes that the user can redo now, or null until the bank is loaded. */
export function useOpenMistakes(): OpenMistake[] | null {
  const { mistakes } = useProgress();
  const pool = useQuestionPool();
  return useMemo(() => pool && listOpenMistakes(mistakes, pool), [mistakes, pool]);
}
