import TrophyIcon from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandHeader } from '../../components/atoms/BrandHeader';
import { Heading } from '../../components/atoms/Heading';
import { Skeleton } from '../../components/atoms/Skeleton';
import { LoadFailure } from '../../components/molecules/LoadFailure';
import { PracticeInvitation } from '../../components/organisms/PracticeInvitation';
import { Screen } from '../../components/templates/Screen';
import { ScreenContent } from '../../components/templates/ScreenContent';
import { TabScreen } from '../../components/templates/TabScreen';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Leaderboard } from './components/Leaderboard';
import { ResetCountdown } from './components/ResetCountdown';
import { useLiveRanking } from './hooks/useLiveRanking';

export function RankingScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: ranking, error, refetch } = useLiveRanking();

  if (!isOnline || error) {
    return (
      <TabScreen title={t('tabs.Ranking')}>
        <LoadFailure
          error={error}
          offlineTitle={t('ranking.offlineTitle')}
          offlineMessage={t('ranking.offlineMessage')}
          onRetry={refetch}
        />
      </TabScreen>
    );
  }
  if (!ranking) {
    const hero = (
      <BrandHeader>
        <Heading variant="title" color="onBrand">
          {t('tabs.Ranking')}
        </Heading>
        <Skeleton heights={[176]} color="onBrandSurface" />
      </BrandHeader>
    );
    return (
      <Screen isBranded>
        <ScreenContent hero={hero}>
          <Skeleton heights={[52, 52, 52, 52, 52]} />
        </ScreenContent>
      </Screen>
    );
  }
  if (ranking.entries.length === 0) {
    return (
      <TabScreen
        title={t('tabs.Ranking')}
        trailing={<ResetCountdown resetsAt={ranking.resetsAt} tone="neutral" />}
      >
        <PracticeInvitation
          icon={TrophyIcon}
          title={t('ranking.emptyTitle')}
          message={t('ranking.emptyMessage')}
        />
      </TabScreen>
    );
  }
  return <Leaderboard ranking={ranking} onRefresh={refetch} />;
}
