import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Chip } from '../../../components/atoms/Chip';
import { RankBadge } from '../../../components/atoms/RankBadge';
import type { RankingEntry } from '../../../domain/models';
import { useScreenSize } from '../../../hooks/useScreenSize';
import type { ColorName } from '../../../theme/colors';
import { spacing } from '../../../theme/dimensions';
import { layout } from '../../../theme/layout';
import { COMPACT_FONT_SCALE } from '../../../theme/typography';
import { describeEntry } from '../describeEntry';

interface RankingRowProps {
  entry: RankingEntry;
  isCurrentUser?: boolean;
  color?: ColorName;
}

export const RankingRow = memo(function RankingRow({
  entry,
  isCurrentUser,
  color,
}: RankingRowProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useScreenSize();
  const textProps = {
    color,
    weight: 'semiBold',
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
  } as const;
  return (
    <View
      accessible
      focusable
      role="group"
      aria-label={describeEntry(t, entry)}
      style={[layout.row, styles.row]}
    >
      <AppText {...textProps} style={styles.position}>
        {entry.position === null ? '–' : t('format.number', { value: entry.position })}
      </AppText>
      <RankBadge rankId={entry.rankId} size={30} />
      <View style={[layout.fill, layout.tightRow]}>
        <AppText {...textProps} numberOfLines={1} style={layout.shrink}>
          {entry.displayName}
        </AppText>
        {isCurrentUser && !isNarrow && (
          <Chip tone="accent" label={t('ranking.you')} maxFontScale={COMPACT_FONT_SCALE} />
        )}
      </View>
      <AppText {...textProps}>{t('format.xp', { xp: entry.xp })}</AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 54, paddingVertical: spacing.sm },
  position: { minWidth: 24 },
});
