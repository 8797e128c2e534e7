import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useDependencies } from '../context/DependenciesContext';
import { useAppliedLocale } from '../hooks/useAppliedLocale';
import { matchLocale } from '../i18n/languages';
import { CheckInboxScreen } from '../screens/CheckInbox';
import { WelcomeScreen } from '../screens/Welcome';
import type { SignInStackParams } from './routes';

const Stack = createNativeStackNavigator<SignInStackParams>();

export function SignInNavigator(): ReactElement {
  useAppliedLocale(matchLocale(useDependencies().getDeviceLanguages()));
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="CheckInbox" component={CheckInboxScreen} />
    </Stack.Navigator>
  );
}
