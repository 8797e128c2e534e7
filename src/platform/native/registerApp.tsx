import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { name as appName } from '../../../app.json';
import { App } from '../../App';
import type { AppDependencies } from '../dependencies';

export function registerApp(dependencies: AppDependencies): void {
  function Root(): ReactElement {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App dependencies={dependencies} />
      </SafeAreaProvider>
    );
  }

  AppRegistry.registerComponent(appName, () => Root);
}
