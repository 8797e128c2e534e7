import CloudAlertIcon from 'lucide-react-native/icons/cloud-alert';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { ConnectionError } from '../../services/api/ApiError';
import { StateMessage } from './StateMessage';

interface LoadFailureProps {
  onRetry(): void;
  error?: Error | null;
  offlineTitle?: string;
  offlineMessage?: string;
}

/** The offline state without a connection, and otherwise the error state. */
export function LoadFailure({
  onRetry,
  error,
  offlineTitle,
  offlineMessage,
}: LoadFailureProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = !useIsOnline() || error instanceof ConnectionError;
  const content = isOffline
    ? {
        icon: WifiOffIcon,
        title: offlineTitle ?? t('states.offlineTitle'),
        message: offlineMessage ?? t('states.offlineMessage'),
      }
    : { icon: CloudAlertIcon, title: t('states.errorTitle'), message: t('states.errorMessage') };
  return (
    <StateMessage
      {...content}
      action={{ label: t('common.retry'), icon: RotateCcwIcon, tone: 'neutral', onPress: onRetry }}
    />
  );
}
