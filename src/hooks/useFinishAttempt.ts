import { CommonActions } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAccount } from '../context/AccountContext';
import { useRootNavigation } from '../navigation/routes';

/** Returns a function that submits the unfinished attempt and shows its results over the tabs. */
export function useFinishAttempt(): () => void {
  const { exam } = useAccount();
  const navigation = useRootNavigation();
  return useCallback(() => {
    const outcome = exam.finishAttempt();
    if (outcome) {
      navigation.dispatch(state =>
        CommonActions.reset({
          ...state,
          index: 1,
          routes: [state.routes[0], { name: 'Results', params: outcome }],
        }),
      );
    }
  }, [exam, navigation]);
}
