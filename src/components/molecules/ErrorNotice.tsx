import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorKey } from '../../i18n/errorKeys';
import { Notice } from './Notice';

/** Shows why a request failed, and nothing without an error. */
export function ErrorNotice({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry?(): void;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!error) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      message={t(getErrorKey(error))}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
