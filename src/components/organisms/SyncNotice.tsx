import CloudUploadIcon from 'lucide-react-native/icons/cloud-upload';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount, useAccountState } from '../../context/AccountContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { listQueuedAttempts } from '../../services/account/selectors';
import { Notice } from '../molecules/Notice';

/** Says that the device is offline, or that queued attempts could not be uploaded yet. */
export function SyncNotice(): ReactElement | null {
  const { t } = useTranslation();
  const account = useAccount();
  const isOnline = useIsOnline();
  const isUploadDelayed = useAccountState(state => state.isUploadDelayed);
  const count = listQueuedAttempts(useAccountState(state => state.attempts)).length;

  if (!isOnline) {
    return count > 0 ? (
      <Notice
        icon={CloudUploadIcon}
        message={`${t('sync.offline')} ${t('sync.queued', { count })}`}
      />
    ) : (
      <Notice icon={WifiOffIcon} message={t('sync.offline')} />
    );
  }
  if (isUploadDelayed && count > 0) {
    const action = { label: t('common.retry'), onPress: account.syncAccount };
    return <Notice icon={CloudUploadIcon} message={t('sync.queued', { count })} action={action} />;
  }
  return null;
}
