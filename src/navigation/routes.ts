import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { AttemptOutcome } from '../services/account/ExamService';
import type { SignInRequest } from '../services/session/SignInFlow';

export type SignInStackParams = {
  Welcome: undefined;
  CheckInbox: { request: SignInRequest; linkToken?: string };
};

export type TabParams = {
  Home: undefined;
  Ranking: undefined;
  Progress: undefined;
  Profile: undefined;
};

export type RootStackParams = {
  AccountLoading: undefined;
  ChooseCertification: undefined;
  Tabs: undefined;
  SimulationSetup: undefined;
  ExamRunner: undefined;
  Results: AttemptOutcome;
  /** Previous and Next move through `answerIndexes`. */
  QuestionReview: { attemptId: string; answerIndex: number; answerIndexes: number[] };
  ReviewMode: undefined;
  History: undefined;
  Paywall: undefined;
  ChangeCertification: undefined;
  Language: undefined;
  Passkeys: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export function useRootNavigation(): NativeStackNavigationProp<RootStackParams> {
  return useNavigation();
}

export function useSignInNavigation(): NativeStackNavigationProp<SignInStackParams> {
  return useNavigation();
}
