import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Button } from '../../../components/atoms/Button';
import { Heading } from '../../../components/atoms/Heading';
import { RankBadge } from '../../../components/atoms/RankBadge';
import type { RankId } from '../../../domain/models';
import { getNextRank, RANKS } from '../../../domain/ranks';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { createStyles } from '../../../theme/createStyles';
import { radii, spacing } from '../../../theme/dimensions';
import { getBrandGradient } from '../../../theme/gradients';
import { BadgeBurst } from './BadgeBurst';

/** Covers its screen without a `Modal`, which iOS can fail to present during a transition. */
export function RankUpDialog({
  rankId,
  onClose,
}: {
  rankId: RankId;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const nextRank = getNextRank(rankId);
  const title = t('rankUp.title', { rank: t(`ranks.${rankId}`) });
  useAnnouncement(title);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    >
      <ScrollView bounces={false} contentContainerStyle={styles.container}>
        <View style={styles.dialog}>
          <BadgeBurst rankId={rankId} />
          <Heading variant="title" color="onBrand" align="center">
            {title}
          </Heading>
          <AppText color="onBrandSecondary" align="center">
            {nextRank
              ? t('rankUp.next', { rank: t(`ranks.${nextRank.id}`), xp: nextRank.minXp })
              : t('rankUp.highest')}
          </AppText>
          <View aria-hidden style={styles.ranks}>
            {RANKS.map(rank => (
              <View
                key={rank.id}
                style={nextRank && rank.minXp >= nextRank.minXp && styles.lockedRank}
              >
                <RankBadge rankId={rank.id} size={38} />
              </View>
            ))}
          </View>
          <Button label={t('common.continue')} onPress={onClose} />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  backdrop: { backgroundColor: colors.backdrop },
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  dialog: { ...getBrandGradient(colors, 160), gap: 6, padding: 20, borderRadius: radii.sheet },
  ranks: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 10,
    marginTop: 10,
    marginBottom: 14,
  },
  lockedRank: { opacity: 0.4 },
}));
