import { addSeconds } from 'date-fns/addSeconds';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SecondaryText } from '../../../components/atoms/SecondaryText';
import { TextButton } from '../../../components/atoms/TextButton';
import { ErrorNotice } from '../../../components/molecules/ErrorNotice';
import { getRemainingSeconds } from '../../../domain/timer';
import { useClockValue } from '../../../hooks/useClockValue';
import { useSendSignInEmail } from '../../../hooks/useSendSignInEmail';
import { formatCountdown } from '../../../i18n/formatTime';
import type { SignInRequest } from '../../../services/session/SignInFlow';
import { spacing } from '../../../theme/dimensions';

const RESEND_DELAY_SECONDS = 45;

export function ResendButton({ request }: { request: SignInRequest }): ReactElement {
  const { t } = useTranslation();
  const { mutate, error, isPending } = useSendSignInEmail();
  const resendAt = addSeconds(request.sentAt, RESEND_DELAY_SECONDS).toISOString();
  const remainingSeconds = useClockValue(now => getRemainingSeconds(resendAt, now));

  if (remainingSeconds > 0) {
    return (
      <SecondaryText align="center" style={styles.countdown}>
        {t('inbox.resendIn', { time: formatCountdown(remainingSeconds) })}
      </SecondaryText>
    );
  }
  return (
    <>
      <TextButton
        label={t('inbox.resend')}
        color="text"
        isLoading={isPending}
        onPress={() => mutate(request.email)}
      />
      <ErrorNotice error={error} />
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md, fontVariant: ['tabular-nums'] },
});
