import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount, useAccountState } from '../../context/AccountContext';
import { Notice } from '../molecules/Notice';

/** Says that the latest changes are only in memory, because a storage write failed. */
export function StorageNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { store } = useAccount();
  const hasWriteFailed = useAccountState(state => state.hasWriteFailed);
  if (!hasWriteFailed) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      message={t('sync.writeFailed')}
      action={{ label: t('common.retry'), onPress: store.flushChanges }}
    />
  );
}
