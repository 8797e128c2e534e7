import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo } from 'react';

import { ErrorBoundary } from '../components/organisms/ErrorBoundary';
import { FailureScreen } from '../components/templates/FailureScreen';
import { AccountContext } from '../context/AccountContext';
import { useDependencies } from '../context/DependenciesContext';
import { QueryProvider } from '../context/QueryProvider';
import { useSession, useSessionState } from '../context/SessionContext';
import { useColors } from '../theme/ThemeContext';
import { darkColors } from '../theme/colors';
import { AccountNavigator } from './AccountNavigator';
import { SignInNavigator } from './SignInNavigator';

/** Shows the sign-in screens or the account's screens, by the session's state. */
export function AppNavigator(): ReactElement | null {
  const dependencies = useDependencies();
  const { session } = useSession();
  const state = useSessionState();
  const theme = useNavigationTheme();

  const isLoading = state.status === 'loading';
  useEffect(() => {
    if (!isLoading) {
      dependencies.hideSplashScreen();
    }
  }, [isLoading, dependencies]);

  if (isLoading) {
    return null;
  }
  if (state.status === 'storageFailed') {
    return (
      <FailureScreen messageKey="states.storageMessage" onRetry={() => session.restoreSession()} />
    );
  }
  return (
    // The key discards the navigation state and the query cache between accounts.
    <ErrorBoundary key={state.status}>
      <QueryProvider>
        <NavigationContainer theme={theme}>
          {state.status === 'signedIn' ? (
            <AccountContext value={state.account}>
              <AccountNavigator />
            </AccountContext>
          ) : (
            <SignInNavigator />
          )}
        </NavigationContainer>
      </QueryProvider>
    </ErrorBoundary>
  );
}

function useNavigationTheme(): Theme {
  const colors = useColors();
  return useMemo(() => {
    const baseTheme = colors === darkColors ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors]);
}
