import LogOutIcon from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { IconTile } from '../../../components/atoms/IconTile';
import { ListRow } from '../../../components/molecules/ListRow';
import { ConfirmationSheet } from '../../../components/organisms/SheetMessage';
import { StorageNotice } from '../../../components/organisms/StorageNotice';
import { useAccount, useAccountState } from '../../../context/AccountContext';
import { useSession } from '../../../context/SessionContext';
import { listQueuedAttempts } from '../../../services/account/selectors';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { session } = useSession();
  const account = useAccount();
  const queuedCount = listQueuedAttempts(useAccountState(state => state.attempts)).length;
  // A queued attempt that is only in memory would be lost with the session.
  const hasUnsavedAttempt = useAccountState(state => state.hasWriteFailed) && queuedCount > 0;
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);
  return (
    <>
      <ListRow
        title={t('signOut.action')}
        leading={<IconTile icon={LogOutIcon} />}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          icon={LogOutIcon}
          tone="neutral"
          title={t('signOut.title')}
          message={
            queuedCount > 0 ? t('signOut.queued', { count: queuedCount }) : t('signOut.message')
          }
          onClose={closeSheet}
        >
          <StorageNotice />
          <Button
            label={t('signOut.action')}
            tone="selected"
            isDisabled={hasUnsavedAttempt}
            onPress={() => session.signOut(account)}
          />
          <Button label={t('common.cancel')} tone="neutral" onPress={closeSheet} />
        </ConfirmationSheet>
      )}
    </>
  );
}
