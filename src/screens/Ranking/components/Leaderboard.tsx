import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandHeader } from '../../../components/atoms/BrandHeader';
import { Heading } from '../../../components/atoms/Heading';
import { StateMessage } from '../../../components/molecules/StateMessage';
import { Screen } from '../../../components/templates/Screen';
import { ScreenList } from '../../../components/templates/ScreenList';
import type { Ranking } from '../../../domain/models';
import { createStyles } from '../../../theme/createStyles';
import { radii, spacing } from '../../../theme/dimensions';
import { getBackgroundFade } from '../../../theme/gradients';
import { layout } from '../../../theme/layout';
import { Podium, PODIUM_SIZE } from './Podium';
import { RankingRow } from './RankingRow';
import { ResetCountdown } from './ResetCountdown';

const PINNED_ROW_CLEARANCE = 64;

export const Leaderboard = memo(function Leaderboard({
  ranking,
  onRefresh,
}: {
  ranking: Ranking;
  onRefresh(): Promise<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useBottomTabBarHeight() + 10;
  const { entries, currentUser, resetsAt } = ranking;
  const listedEntries = entries.slice(PODIUM_SIZE);

  const hero = (
    <BrandHeader style={styles.header}>
      <View style={layout.splitRow}>
        <Heading variant="title" color="onBrand">
          {t('tabs.Ranking')}
        </Heading>
        <ResetCountdown resetsAt={resetsAt} tone="onBrand" />
      </View>
      <Podium entries={entries} />
    </BrandHeader>
  );

  return (
    <Screen isBranded>
      <ScreenList
        hero={hero}
        header={
          listedEntries.length === 0 && (
            <StateMessage
              icon={TrophyIcon}
              title={t('ranking.fewTitle')}
              message={t('ranking.fewMessage')}
            />
          )
        }
        items={listedEntries}
        getKey={entry => String(entry.position)}
        renderRow={entry => (
          <RankingRow entry={entry} isCurrentUser={entry.position === currentUser.position} />
        )}
        footerHeight={PINNED_ROW_CLEARANCE}
        onRefresh={onRefresh}
      />
      <View style={[styles.footer, { paddingBottom }]}>
        <View style={styles.pinnedRow}>
          <RankingRow entry={{ ...currentUser, displayName: t('ranking.you') }} color="onAccent" />
        </View>
      </View>
    </Screen>
  );
});

const useStyles = createStyles(colors => ({
  header: { paddingBottom: 0 },
  footer: {
    ...getBackgroundFade(colors),
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: spacing.lg,
  },
  pinnedRow: {
    paddingHorizontal: spacing.lg + 1,
    borderRadius: radii.card,
    backgroundColor: colors.accent,
    boxShadow: `0 0 16px ${colors.shadow}`,
  },
}));
