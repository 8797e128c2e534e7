import { useEffect } from 'react';

import { useAccount } from '../../../context/AccountContext';
import { useDependencies } from '../../../context/DependenciesContext';

/** Pauses an untimed attempt while the runner is closed or the app is in the background. */
export function useAutomaticPause(): void {
  const { appState } = useDependencies();
  const { exam } = useAccount();

  useEffect(() => {
    exam.setPaused(false);
    const unsubscribe = appState.subscribe(isActive => exam.setPaused(!isActive));
    return () => {
      unsubscribe();
      exam.setPaused(true);
    };
  }, [appState, exam]);
}
