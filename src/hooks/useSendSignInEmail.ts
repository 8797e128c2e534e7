import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDependencies } from '../context/DependenciesContext';
import { useSession } from '../context/SessionContext';
import { matchLocale } from '../i18n/languages';
import { useSignInNavigation } from '../navigation/routes';
import type { SignInRequest } from '../services/session/SignInFlow';

/** Sends the sign-in e-mail in the device's language, and shows the screen that awaits it. */
export function useSendSignInEmail(): UseMutationResult<SignInRequest, Error, string> {
  const dependencies = useDependencies();
  const { signInFlow } = useSession();
  const navigation = useSignInNavigation();
  return useMutation({
    mutationFn: email =>
      signInFlow.sendEmail(email, matchLocale(dependencies.getDeviceLanguages())),
    onSuccess: request => navigation.navigate('CheckInbox', { request }),
  });
}
