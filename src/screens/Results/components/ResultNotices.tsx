import CloudAlertIcon from 'lucide-react-native/icons/cloud-alert';
import TargetIcon from 'lucide-react-native/icons/target';
import TimerIcon from 'lucide-react-native/icons/timer';
import ZapOffIcon from 'lucide-react-native/icons/zap-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/molecules/Notice';
import { SyncNotice } from '../../../components/organisms/SyncNotice';
import {
  calculatePassingCount,
  countCorrectAnswers,
  MIN_SECONDS_PER_QUESTION,
} from '../../../domain/scoring';
import type { StoredAttempt } from '../../../services/storage/accountRecords';

export function ResultNotices({
  attempt,
  passMarkPct,
}: {
  attempt: StoredAttempt;
  passMarkPct: number;
}): ReactElement {
  const { t } = useTranslation();
  const missingCount =
    calculatePassingCount(attempt.length, passMarkPct) - countCorrectAnswers(attempt.answers);
  return (
    <>
      {attempt.state === 'expired' && <Notice icon={TimerIcon} message={t('results.expired')} />}
      {!attempt.passed && (
        <Notice
          tone="accentSoft"
          icon={TargetIcon}
          message={t('results.missing', { count: missingCount })}
        />
      )}
      {attempt.rejectionReason && (
        <Notice
          tone="neutral"
          icon={ZapOffIcon}
          message={t(`results.rejected.${attempt.rejectionReason}`, {
            seconds: MIN_SECONDS_PER_QUESTION,
          })}
        />
      )}
      {attempt.syncStatus === 'queued' && <SyncNotice />}
      {attempt.syncStatus === 'uploadFailed' && (
        <Notice tone="danger" icon={CloudAlertIcon} message={t('results.uploadFailed')} />
      )}
    </>
  );
}
