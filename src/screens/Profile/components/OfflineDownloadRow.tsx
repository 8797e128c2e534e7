import { useMutation } from '@tanstack/react-query';
import { isSameDay } from 'date-fns/isSameDay';
import DownloadIcon from 'lucide-react-native/icons/download';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { ProgressBar } from '../../../components/atoms/ProgressBar';
import { SwitchRow } from '../../../components/molecules/SwitchRow';
import { useAccount, useAccountState } from '../../../context/AccountContext';
import { useDependencies } from '../../../context/DependenciesContext';
import { useToast } from '../../../context/ToastContext';
import { useIsPremium } from '../../../hooks/useIsPremium';
import { formatDate } from '../../../i18n/formatTime';
import { useRootNavigation } from '../../../navigation/routes';
import { getSelectedDownload } from '../../../services/account/selectors';
import { ConnectionError } from '../../../services/api/ApiError';
import { RowDetail } from './RowDetail';

export function OfflineDownloadRow(): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const { bankSync } = useAccount();
  const navigation = useRootNavigation();
  const showToast = useToast();
  const isPremium = useIsPremium();
  const isOn = useAccountState(state => state.isDownloadEnabled) && isPremium;
  const download = useAccountState(getSelectedDownload);
  const fraction = useAccountState(state => state.downloadFraction);

  const { mutate: setDownloadEnabled } = useMutation({
    mutationFn: (isEnabled: boolean) => bankSync.setDownloadEnabled(isEnabled),
    onError: error =>
      showToast(t(error instanceof ConnectionError ? 'errors.unreachable' : 'download.failed')),
  });

  const describeDownload = (): string => {
    if (!isOn) {
      return t(isPremium ? 'download.hint' : 'download.premiumOnly');
    }
    if (fraction !== null) {
      return t('download.progress', { percent: Math.round(fraction * 100) });
    }
    if (!download) {
      return t('download.incomplete');
    }
    const now = clock.now();
    const lastUpdate = isSameDay(download.updatedAt, now)
      ? t('download.updatedToday')
      : t('download.updatedOn', { date: formatDate(t, download.updatedAt, now) });
    return `${t('common.questionCount', { count: download.questions.length })} · ${lastUpdate}`;
  };

  return (
    <>
      <SwitchRow
        icon={DownloadIcon}
        title={t('download.title')}
        subtitle={describeDownload()}
        isOn={isOn}
        onChange={isEnabled =>
          isPremium ? setDownloadEnabled(isEnabled) : navigation.navigate('Paywall')
        }
      />
      {isOn && fraction !== null && (
        <RowDetail>
          <ProgressBar fraction={fraction} color="chart" trackColor="surfaceMuted" />
        </RowDetail>
      )}
      {isOn && fraction === null && !download && (
        <RowDetail>
          <Button
            isCompact
            tone="neutral"
            icon={RotateCcwIcon}
            label={t('common.retry')}
            onPress={() => setDownloadEnabled(true)}
          />
        </RowDetail>
      )}
    </>
  );
}
