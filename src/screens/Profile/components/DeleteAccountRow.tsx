import { useMutation } from '@tanstack/react-query';
import CrownIcon from 'lucide-react-native/icons/crown';
import TrashIcon from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { IconTile } from '../../../components/atoms/IconTile';
import { ErrorNotice } from '../../../components/molecules/ErrorNotice';
import { ListRow } from '../../../components/molecules/ListRow';
import { Notice } from '../../../components/molecules/Notice';
import { ConfirmationSheet } from '../../../components/organisms/SheetMessage';
import { useAccount } from '../../../context/AccountContext';
import { useSession } from '../../../context/SessionContext';

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation();
  const { session } = useSession();
  const account = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({ mutationFn: () => session.deleteAccount(account) });

  const closeSheet = (): void => {
    if (!deletion.isPending) {
      setIsConfirming(false);
      deletion.reset();
    }
  };

  return (
    <>
      <ListRow
        title={t('deletion.action')}
        titleColor="danger"
        leading={<IconTile icon={TrashIcon} tone="danger" />}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          icon={TrashIcon}
          tone="danger"
          title={t('deletion.title')}
          message={t('deletion.message')}
          onClose={closeSheet}
        >
          <Notice icon={CrownIcon} message={t('deletion.subscription')} />
          <ErrorNotice error={deletion.error} />
          <Button
            label={t('deletion.confirm')}
            tone="danger"
            isLoading={deletion.isPending}
            onPress={deletion.mutate}
          />
          <Button label={t('deletion.keep')} tone="neutral" onPress={closeSheet} />
        </ConfirmationSheet>
      )}
    </>
  );
}
