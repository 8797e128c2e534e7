import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../../context/DependenciesContext';
import { useSession } from '../../../context/SessionContext';
import { useToast } from '../../../context/ToastContext';
import { useSignInNavigation } from '../../../navigation/routes';
import { parseLinkToken } from '../../../services/session/SignInFlow';

/** Continues a pending sign-in after a restart, and when its e-mail link opens the app. */
export function useSignInLinks(): void {
  const { t } = useTranslation();
  const { links } = useDependencies();
  const { signInFlow } = useSession();
  const navigation = useSignInNavigation();
  const showToast = useToast();

  const continueSignIn = useEffectEvent(async (linkToken: string | undefined) => {
    const request = await signInFlow.loadPendingRequest();
    if (request) {
      navigation.navigate('CheckInbox', { request, linkToken });
    } else if (linkToken) {
      showToast(t('errors.linkWithoutRequest'));
    }
  });

  useEffect(() => {
    signInFlow.consumeInitialLinkToken().then(linkToken => continueSignIn(linkToken));
    return links.subscribe(url => continueSignIn(parseLinkToken(url)));
  }, [links, signInFlow]);
}
