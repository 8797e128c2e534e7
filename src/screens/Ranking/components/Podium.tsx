import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { RankBadge } from '../../../components/atoms/RankBadge';
import type { RankingEntry } from '../../../domain/models';
import { createStyles } from '../../../theme/createStyles';
import { radii, spacing } from '../../../theme/dimensions';
import { layout } from '../../../theme/layout';
import { COMPACT_FONT_SCALE } from '../../../theme/typography';
import { describeEntry } from '../describeEntry';

/** In display order, from left to right. */
const STEPS = [
  { position: 2, height: 56, badgeSize: 46 },
  { position: 1, height: 80, badgeSize: 58 },
  { position: 3, height: 44, badgeSize: 46 },
];

export const PODIUM_SIZE = STEPS.length;

export function Podium({ entries }: { entries: RankingEntry[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.podium}>
      {STEPS.map(({ position, height, badgeSize }) => {
        const entry = entries.at(position - 1);
        return (
          <View key={position} style={styles.column}>
            {entry ? (
              <PodiumEntry entry={entry} badgeSize={badgeSize} />
            ) : (
              <View style={styles.emptyPosition} />
            )}
            <View
              aria-hidden
              style={[layout.center, styles.step, position === 1 && styles.firstStep, { height }]}
            >
              <AppText variant="title" color={position === 1 ? 'onAccent' : 'onBrand'}>
                {position}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

function PodiumEntry({
  entry,
  badgeSize,
}: {
  entry: RankingEntry;
  badgeSize: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="group" aria-label={describeEntry(t, entry)} style={layout.tightStack}>
      <View style={layout.center}>
        <RankBadge rankId={entry.rankId} size={badgeSize} />
      </View>
      <AppText
        variant="label"
        weight="semiBold"
        color="onBrand"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {entry.displayName}
      </AppText>
      <AppText
        variant="caption"
        color="onBrandSecondary"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {t('format.xp', { xp: entry.xp })}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  column: { flex: 1, gap: spacing.sm },
  emptyPosition: {
    alignSelf: 'center',
    width: 40,
    height: 40,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  step: {
    borderTopLeftRadius: 14,
    borderTopRightRadius: 14,
    backgroundColor: colors.onBrandSurface,
  },
  firstStep: { backgroundColor: colors.accent },
}));
