import { type ReactElement, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { DependenciesContext } from './context/DependenciesContext';
import { MotionProvider } from './context/MotionContext';
import { SessionProvider } from './context/SessionContext';
import { ToastProvider } from './context/ToastContext';
import { createI18n } from './i18n/createI18n';
import { matchLocale } from './i18n/languages';
import { AppNavigator } from './navigation/AppNavigator';
import type { AppDependencies } from './platform/dependencies';
import { ThemeProvider } from './theme/ThemeContext';

/** The root component. Each entry renders it inside a `SafeAreaProvider`. */
export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  const [i18n] = useState(() => createI18n(matchLocale(dependencies.getDeviceLanguages())));
  return (
    <DependenciesContext value={dependencies}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider>
          <MotionProvider>
            <ToastProvider>
              <SessionProvider>
                <AppNavigator />
              </SessionProvider>
            </ToastProvider>
          </MotionProvider>
        </ThemeProvider>
      </I18nextProvider>
    </DependenciesContext>
  );
}
