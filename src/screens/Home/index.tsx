import type { ReactElement } from 'react';

import { AdBanner } from '../../components/organisms/AdBanner';
import { StorageNotice } from '../../components/organisms/StorageNotice';
import { SyncNotice } from '../../components/organisms/SyncNotice';
import { Screen } from '../../components/templates/Screen';
import { ScreenContent } from '../../components/templates/ScreenContent';
import { useAccount, useAccountState } from '../../context/AccountContext';
import { HomePlaceholder } from './components/HomePlaceholder';
import { PracticeActions } from './components/PracticeActions';
import { RankHeader } from './components/RankHeader';
import { RecentAttempts } from './components/RecentAttempts';
import { ResumeCard } from './components/ResumeCard';

export function HomeScreen(): ReactElement {
  const account = useAccount();
  const hasProgress = useAccountState(state => state.serverProgress !== null);
  if (!hasProgress) {
    return <HomePlaceholder />;
  }
  return (
    <Screen isBranded>
      <ScreenContent hero={<RankHeader />} onRefresh={account.syncAccount}>
        <StorageNotice />
        <SyncNotice />
        <ResumeCard />
        <PracticeActions />
        <RecentAttempts />
        <AdBanner placement="home" />
      </ScreenContent>
    </Screen>
  );
}
