import { useMutation } from '@tanstack/react-query';
import InfoIcon from 'lucide-react-native/icons/info';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import MailIcon from 'lucide-react-native/icons/mail';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '../../../components/atoms/Button';
import { SecondaryText } from '../../../components/atoms/SecondaryText';
import { ErrorNotice } from '../../../components/molecules/ErrorNotice';
import { LegalLinks } from '../../../components/molecules/LegalLinks';
import { Notice } from '../../../components/molecules/Notice';
import { TextField } from '../../../components/molecules/TextField';
import { useDependencies } from '../../../context/DependenciesContext';
import { useSession, useSessionState } from '../../../context/SessionContext';
import { useSendSignInEmail } from '../../../hooks/useSendSignInEmail';
import { hasErrorCode } from '../../../services/api/ApiError';
import { layout } from '../../../theme/layout';

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const { passkeys } = useDependencies();
  const { signInFlow } = useSession();
  const [email, setEmail] = useState('');
  const emailSignIn = useSendSignInEmail();
  const passkeySignIn = useMutation({ mutationFn: () => signInFlow.signInWithPasskey() });
  const isEmailInvalid = hasErrorCode(emailSignIn.error, 'validation_error');

  const sendEmail = (): void => {
    Keyboard.dismiss();
    passkeySignIn.reset();
    if (!emailSignIn.isPending) {
      emailSignIn.mutate(email.trim());
    }
  };

  const requestPasskey = (): void => {
    emailSignIn.reset();
    passkeySignIn.mutate();
  };

  return (
    <>
      {emailSignIn.isIdle && passkeySignIn.isIdle && <SessionEndNotice />}
      {!isEmailInvalid && <ErrorNotice error={emailSignIn.error} onRetry={sendEmail} />}
      <ErrorNotice error={passkeySignIn.error} onRetry={requestPasskey} />
      <TextField
        label={t('welcome.email')}
        icon={MailIcon}
        errorMessage={
          isEmailInvalid && emailSignIn.variables === email.trim() ? t('errors.invalidEmail') : null
        }
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={sendEmail}
        inputMode="email"
        enterKeyHint="send"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button label={t('welcome.sendLink')} isLoading={emailSignIn.isPending} onPress={sendEmail} />
      {passkeys.isSupported() && (
        <Button
          label={t('welcome.passkey')}
          icon={KeyRoundIcon}
          tone="neutral"
          isLoading={passkeySignIn.isPending}
          onPress={requestPasskey}
        />
      )}
      <View style={layout.tightStack}>
        <SecondaryText variant="caption" align="center">
          {t('welcome.legal')}
        </SecondaryText>
        <LegalLinks />
      </View>
    </>
  );
}

function SessionEndNotice(): ReactElement | null {
  const { t } = useTranslation();
  const state = useSessionState();
  const endReason = state.status === 'signedOut' ? state.endReason : null;
  if (endReason !== 'expired' && endReason !== 'deleted') {
    return null;
  }
  return <Notice tone="neutral" icon={InfoIcon} message={t(`welcome.${endReason}`)} />;
}
