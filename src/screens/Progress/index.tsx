import ChartLineIcon from 'lucide-react-native/icons/chart-line';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { DomainAccuracyCard } from '../../components/organisms/DomainAccuracyCard';
import { PracticeInvitation } from '../../components/organisms/PracticeInvitation';
import { SyncPlaceholder } from '../../components/organisms/SyncPlaceholder';
import { TabScreen } from '../../components/templates/TabScreen';
import { useAccountState } from '../../context/AccountContext';
import { estimateReadiness } from '../../domain/readiness';
import { calculateDomainAccuracies, listAttemptedAnswers } from '../../domain/statistics';
import { useAttempts } from '../../hooks/useAttempts';
import { useCertification } from '../../hooks/useCertification';
import { ReadinessCard } from './components/ReadinessCard';
import { ScoreTrendCard } from './components/ScoreTrendCard';
import { TotalsCard } from './components/TotalsCard';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const hasProgress = useAccountState(state => state.serverProgress !== null);
  return (
    <TabScreen title={t('tabs.Progress')}>
      {hasProgress ? <ProgressCards /> : <SyncPlaceholder skeletonHeights={[136, 64, 166, 230]} />}
    </TabScreen>
  );
}

function ProgressCards(): ReactElement {
  const { t } = useTranslation();
  const certification = useCertification();
  const { domains, passMarkPct } = certification;
  const attempts = useAttempts();
  const readiness = useMemo(
    () => estimateReadiness(certification, attempts),
    [certification, attempts],
  );
  const accuracies = useMemo(
    () => calculateDomainAccuracies(domains, listAttemptedAnswers(attempts)),
    [domains, attempts],
  );

  // A redo repeats questions whose answers the user has just read, so it would inflate the trend.
  const trendAttempts = attempts.filter(attempt => attempt.mode !== 'review');

  return (
    <>
      <ReadinessCard readiness={readiness} passMarkPct={passMarkPct} />
      <TotalsCard />
      {trendAttempts.length === 0 ? (
        <PracticeInvitation
          icon={ChartLineIcon}
          title={t('progress.emptyTitle')}
          message={t('progress.emptyMessage')}
        />
      ) : (
        <>
          <ScoreTrendCard attempts={trendAttempts} passMarkPct={passMarkPct} />
          <DomainAccuracyCard
            title={t('progress.accuracy')}
            accuracies={accuracies}
            passMarkPct={passMarkPct}
          />
        </>
      )}
    </>
  );
}
