import { useMutation } from '@tanstack/react-query';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import PlusIcon from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SecondaryText } from '../../components/atoms/SecondaryText';
import { Skeleton } from '../../components/atoms/Skeleton';
import { ListCard } from '../../components/molecules/ListCard';
import { LoadFailure } from '../../components/molecules/LoadFailure';
import { Notice } from '../../components/molecules/Notice';
import { ScreenHeader } from '../../components/molecules/ScreenHeader';
import { StateMessage } from '../../components/molecules/StateMessage';
import { Screen } from '../../components/templates/Screen';
import { ScreenContent } from '../../components/templates/ScreenContent';
import { FooterButton, ScreenFooter } from '../../components/templates/ScreenFooter';
import { useAccount } from '../../context/AccountContext';
import { useDependencies } from '../../context/DependenciesContext';
import { usePasskeyList } from '../../hooks/usePasskeyList';
import { ConnectionError } from '../../services/api/ApiError';
import { PasskeyRow } from './components/PasskeyRow';

export function PasskeysScreen(): ReactElement {
  const { t } = useTranslation();
  const { passkeys: authenticator } = useDependencies();
  const { api } = useAccount();
  const { data: passkeys, error, refetch } = usePasskeyList();
  const isSupported = authenticator.isSupported();

  const addition = useMutation({
    mutationFn: async () => {
      const { challengeId, options } = await api.createPasskeyChallenge();
      const credential = await authenticator.createCredential(options);
      if (credential) {
        await api.addPasskey(challengeId, credential);
        await refetch();
      }
    },
  });

  return (
    <Screen>
      <ScreenHeader title={t('passkeys.title')} />
      <ScreenContent hasFooter onRefresh={refetch}>
        {!isSupported && <Notice message={t('passkeys.unsupported')} />}
        {addition.error && (
          <Notice
            tone="danger"
            message={t(
              addition.error instanceof ConnectionError
                ? 'errors.unreachable'
                : 'passkeys.addFailed',
            )}
          />
        )}
        {!passkeys && !error && <Skeleton heights={[46, 130]} />}
        {!passkeys && error && <LoadFailure error={error} onRetry={refetch} />}
        {passkeys?.length === 0 && (
          <StateMessage
            icon={KeyRoundIcon}
            title={t('passkeys.emptyTitle')}
            message={t('passkeys.description')}
          />
        )}
        {passkeys && passkeys.length > 0 && (
          <>
            <SecondaryText variant="body">{t('passkeys.description')}</SecondaryText>
            <ListCard>
              {passkeys.map(passkey => (
                <PasskeyRow key={passkey.id} passkey={passkey} onRemoved={refetch} />
              ))}
            </ListCard>
          </>
        )}
      </ScreenContent>
      <ScreenFooter>
        <FooterButton
          label={t('passkeys.add')}
          icon={PlusIcon}
          isDisabled={!isSupported}
          isLoading={addition.isPending}
          onPress={addition.mutate}
        />
      </ScreenFooter>
    </Screen>
  );
}
