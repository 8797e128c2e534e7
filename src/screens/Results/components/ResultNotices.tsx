import CheckIcon from 'lucide-react-native/icons/check';
import CloudAlertIcon from 'lucide-react-native/icons/cloud-alert';
import InfoIcon from 'lucide-react-native/icons/info';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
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
import { useCertification } from '../../../hooks/useCertification';
import { useOpenMistakes } from '../../../hooks/useOpenMistakes';
import type { StoredAttempt } from '../../../services/storage/accountRecords';

export function ResultNotices({
  attempt,
  passMarkPct,
}: {
  attempt: StoredAttempt;
  passMarkPct: number;
}): ReactElement {
  const { t } = useTranslation();
  const { code } = useCertification(attempt.certificationId);
  const isSelectedCertification = useCertification().id === attempt.certificationId;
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
      {attempt.mode === 'review' && isSelectedCertification && <OpenMistakesNotice />}
      {!isSelectedCertification && (
        <Notice
          tone="neutral"
          icon={InfoIcon}
          message={t('results.otherCertification', { code })}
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

function OpenMistakesNotice(): ReactElement | null {
  const { t } = useTranslation();
  const count = useOpenMistakes()?.length;
  if (count === undefined) {
    return null;
  }
  return count === 0 ? (
    <Notice tone="success" icon={CheckIcon} message={t('results.mistakesCleared')} />
  ) : (
    <Notice tone="neutral" icon={RotateCcwIcon} message={t('results.mistakesLeft', { count })} />
  );
}
