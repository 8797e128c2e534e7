import FlameIcon from 'lucide-react-native/icons/flame';
import ZapIcon from 'lucide-react-native/icons/zap';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Card } from '../../../components/atoms/Card';
import { Icon } from '../../../components/atoms/Icon';
import { RankBadge } from '../../../components/atoms/RankBadge';
import { SecondaryText } from '../../../components/atoms/SecondaryText';
import { useProgress } from '../../../hooks/useProgress';
import { useScreenSize } from '../../../hooks/useScreenSize';
import { spacing } from '../../../theme/dimensions';
import { layout } from '../../../theme/layout';

export function TotalsCard(): ReactElement {
  const { t } = useTranslation();
  const { rankId, totalXp, streakDays } = useProgress();
  return (
    <Card style={styles.card}>
      <Total label={t('progress.rank')} value={t(`ranks.${rankId}`)}>
        <RankBadge rankId={rankId} size={32} />
      </Total>
      <Total label={t('progress.totalXp')} value={t('format.number', { value: totalXp })}>
        <Icon icon={ZapIcon} color="chart" size={24} />
      </Total>
      <Total label={t('progress.streak')} value={t('progress.days', { count: streakDays })}>
        <Icon icon={FlameIcon} color="streak" size={24} />
      </Total>
    </Card>
  );
}

function Total({
  label,
  value,
  children,
}: PropsWithChildren<{ label: string; value: string }>): ReactElement {
  const { isNarrow } = useScreenSize();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={isNarrow ? styles.stackedTotal : layout.tightRow}
    >
      {children}
      <View style={isNarrow && layout.center}>
        <AppText variant="button">{value}</AppText>
        <SecondaryText variant="caption">{label}</SecondaryText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stackedTotal: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
});
