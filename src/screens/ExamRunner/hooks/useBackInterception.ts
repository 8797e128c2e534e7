import { useEffect } from 'react';

import { useRootNavigation } from '../../../navigation/routes';

/** Calls `onBack` instead of leaving on Android's Back. Other navigation actions proceed. */
export function useBackInterception(onBack: () => void): void {
  const navigation = useRootNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (event.data.action.type === 'GO_BACK') {
          event.preventDefault();
          onBack();
        }
      }),
    [navigation, onBack],
  );
}
