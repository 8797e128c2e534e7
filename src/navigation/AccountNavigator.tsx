import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useAccountState } from '../context/AccountContext';
import { useAppliedLocale } from '../hooks/useAppliedLocale';
import { CertificationPickerScreen } from '../screens/CertificationPicker';
import { ExamRunnerScreen } from '../screens/ExamRunner';
import { HistoryScreen } from '../screens/History';
import { HomePlaceholder } from '../screens/Home/components/HomePlaceholder';
import { LanguageScreen } from '../screens/Language';
import { PasskeysScreen } from '../screens/Passkeys';
import { PaywallScreen } from '../screens/Paywall';
import { QuestionReviewScreen } from '../screens/QuestionReview';
import { ResultsScreen } from '../screens/Results';
import { ReviewModeScreen } from '../screens/ReviewMode';
import { SimulationSetupScreen } from '../screens/SimulationSetup';
import type { AccountState } from '../services/account/AccountStore';
import { findCertification } from '../services/account/selectors';
import { TabNavigator } from './TabNavigator';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

export function AccountNavigator(): ReactElement {
  useAppliedLocale(useAccountState(state => state.profile.locale));
  const stage = useAccountState(getAccountStage);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {stage === 'choosing' && (
        <Stack.Screen name="ChooseCertification" component={CertificationPickerScreen} />
      )}
      {stage === 'loading' && <Stack.Screen name="AccountLoading" component={HomePlaceholder} />}
      {stage === 'ready' && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
          <Stack.Screen name="SimulationSetup" component={SimulationSetupScreen} />
          <Stack.Screen
            name="ExamRunner"
            component={ExamRunnerScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="Results" component={ResultsScreen} />
          <Stack.Screen name="QuestionReview" component={QuestionReviewScreen} />
          <Stack.Screen name="ReviewMode" component={ReviewModeScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
          <Stack.Screen name="ChangeCertification" component={CertificationPickerScreen} />
          <Stack.Screen name="Language" component={LanguageScreen} />
          <Stack.Screen name="Passkeys" component={PasskeysScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}

function getAccountStage(state: AccountState): 'choosing' | 'loading' | 'ready' {
  const { certificationId } = state.profile;
  if (!certificationId) {
    return 'choosing';
  }
  return findCertification(state, certificationId) ? 'ready' : 'loading';
}
