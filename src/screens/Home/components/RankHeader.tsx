import FlameIcon from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { BrandHeader } from '../../../components/atoms/BrandHeader';
import { Chip } from '../../../components/atoms/Chip';
import { Heading } from '../../../components/atoms/Heading';
import { ProgressBar } from '../../../components/atoms/ProgressBar';
import { RankBadge } from '../../../components/atoms/RankBadge';
import { getNextRank, getRankFraction } from '../../../domain/ranks';
import { useCertification } from '../../../hooks/useCertification';
import { useProgress } from '../../../hooks/useProgress';
import { layout } from '../../../theme/layout';

export function RankHeader(): ReactElement {
  const { t } = useTranslation();
  const { code, name } = useCertification();
  const { totalXp, weeklyXp, rankId, streakDays } = useProgress();
  const nextRank = getNextRank(rankId);
  return (
    <BrandHeader>
      <View style={layout.tightRow}>
        <View style={layout.fill}>
          <AppText variant="label" color="onBrandSecondary">
            {code}
          </AppText>
          <Heading color="onBrand" weight="semiBold">
            {name}
          </Heading>
        </View>
        <Chip
          isLarge
          tone="onBrand"
          icon={FlameIcon}
          label={String(streakDays)}
          role="img"
          aria-label={t('home.streak', { count: streakDays })}
        />
      </View>
      <View style={layout.row}>
        <RankBadge rankId={rankId} size={68} />
        <View style={styles.rank}>
          <View style={layout.splitRow}>
            <AppText variant="title" color="onBrand">
              {t(`ranks.${rankId}`)}
            </AppText>
            <AppText variant="label" weight="semiBold" color="onBrand">
              {t('format.xp', { xp: totalXp })}
            </AppText>
          </View>
          <ProgressBar
            fraction={getRankFraction(totalXp)}
            color="accent"
            trackColor="onBrandSurface"
          />
          <View style={layout.splitRow}>
            <AppText variant="label" color="onBrandSecondary">
              {nextRank
                ? t('home.xpToNextRank', {
                    xp: nextRank.minXp - totalXp,
                    rank: t(`ranks.${nextRank.id}`),
                  })
                : t('home.highestRank')}
            </AppText>
            <AppText variant="label" weight="semiBold" color="accent">
              {t('home.weeklyXp', { xp: weeklyXp })}
            </AppText>
          </View>
        </View>
      </View>
    </BrandHeader>
  );
}

const styles = StyleSheet.create({ rank: { flex: 1, gap: 7 } });
