import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { ErrorText } from '../../../components/atoms/ErrorText';
import { ErrorNotice } from '../../../components/molecules/ErrorNotice';
import { useSession } from '../../../context/SessionContext';
import { getErrorKey } from '../../../i18n/errorKeys';
import type { SignInStackParams } from '../../../navigation/routes';
import { hasErrorCode, isPermanentError } from '../../../services/api/ApiError';
import type { EmailProof } from '../../../services/api/SignInApi';
import { CODE_LENGTH, CodeInput } from './CodeInput';

/** Verifies the typed code as soon as it is complete, or the token of an opened link. */
export function CodeForm({ request, linkToken }: SignInStackParams['CheckInbox']): ReactElement {
  const { t } = useTranslation();
  const { signInFlow } = useSession();
  const [code, setCode] = useState('');
  const { mutate, reset, error, isPending, variables } = useMutation({
    mutationFn: (proof: EmailProof) => signInFlow.verifyEmail(request, proof),
  });

  useEffect(() => {
    if (linkToken) {
      mutate({ linkToken });
    }
  }, [linkToken, mutate]);

  const changeCode = (nextCode: string): void => {
    if (isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) {
      mutate({ code: nextCode });
    } else {
      reset();
    }
  };

  return (
    <>
      <CodeInput
        code={code}
        isInvalid={hasErrorCode(error, 'invalid_code')}
        onChange={changeCode}
      />
      {isPermanentError(error) ? (
        <ErrorText align="center" message={t(getErrorKey(error))} />
      ) : (
        <ErrorNotice error={error} onRetry={() => variables && mutate(variables)} />
      )}
      <Button
        label={t('inbox.signIn')}
        isLoading={isPending}
        isDisabled={code.length < CODE_LENGTH && !isPending}
        onPress={() => mutate({ code })}
      />
    </>
  );
}
