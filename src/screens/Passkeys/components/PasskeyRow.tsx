import { useMutation } from '@tanstack/react-query';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import TrashIcon from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { Icon } from '../../../components/atoms/Icon';
import { IconTile } from '../../../components/atoms/IconTile';
import { ErrorNotice } from '../../../components/molecules/ErrorNotice';
import { ListRow } from '../../../components/molecules/ListRow';
import { ConfirmationSheet } from '../../../components/organisms/SheetMessage';
import { useAccount } from '../../../context/AccountContext';
import { useDependencies } from '../../../context/DependenciesContext';
import type { Passkey } from '../../../domain/models';
import { formatDate } from '../../../i18n/formatTime';

export function PasskeyRow({
  passkey,
  onRemoved,
}: {
  passkey: Passkey;
  onRemoved(): Promise<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const now = useDependencies().clock.now();
  const { api } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useMutation({
    mutationFn: () => api.removePasskey(passkey.id),
    onSuccess: () => onRemoved(),
  });
  const date = formatDate(t, passkey.createdAt, now);

  const closeSheet = (): void => {
    setIsConfirming(false);
    removal.reset();
  };

  return (
    <>
      <ListRow
        aria-label={t('passkeys.removeLabel', { date })}
        title={t('passkeys.added', { date })}
        subtitle={
          passkey.lastUsedAt
            ? t('passkeys.lastUsed', { date: formatDate(t, passkey.lastUsedAt, now) })
            : t('passkeys.neverUsed')
        }
        leading={<IconTile icon={KeyRoundIcon} />}
        trailing={<Icon icon={TrashIcon} color="danger" />}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          icon={KeyRoundIcon}
          tone="danger"
          title={t('passkeys.removeTitle')}
          message={t('passkeys.removeMessage')}
          onClose={closeSheet}
        >
          <ErrorNotice error={removal.error} />
          <Button
            label={t('passkeys.remove')}
            tone="danger"
            isLoading={removal.isPending}
            onPress={removal.mutate}
          />
          <Button label={t('common.cancel')} tone="neutral" onPress={closeSheet} />
        </ConfirmationSheet>
      )}
    </>
  );
}
