import { memo, type ReactElement, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Defs, G, LinearGradient, Path, Stop, Svg } from 'react-native-svg';

import type { RankId } from '../../domain/models';
import { rankColors } from '../../theme/colors';

const EMBLEMS: Record<RankId, { d: string; strokeWidth: number }> = {
  bronze: { d: 'M22 37l10-9 10 9', strokeWidth: 4.5 },
  silver: { d: 'M22 32l10-9 10 9M22 42l10-9 10 9', strokeWidth: 4.5 },
  gold: { d: 'M23 27l9-8 9 8M23 36l9-8 9 8M23 45l9-8 9 8', strokeWidth: 4.5 },
  platinum: {
    d: 'M32 20l3.6 8 8.4.9-6.3 5.8 1.8 8.5-7.5-4.4-7.5 4.4 1.8-8.5L20 28.9l8.4-.9z',
    strokeWidth: 3,
  },
  diamond: { d: 'M25 22h14l6 8-13 15-13-15zM19 30h26', strokeWidth: 3 },
};

export const RankBadge = memo(function RankBadge({
  rankId,
  size,
}: {
  rankId: RankId;
  size: number;
}): ReactElement {
  const { t } = useTranslation();
  const gradientId = useId();
  const { light, base, emblem } = rankColors[rankId];
  return (
    <View accessible role="img" aria-label={t('ranks.badge', { rank: t(`ranks.${rankId}`) })}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={light} />
            <Stop offset="1" stopColor={base} />
          </LinearGradient>
        </Defs>
        <G strokeLinejoin="round" strokeLinecap="round">
          <Path
            d="M32 5l23.4 13.5v27L32 59 8.6 45.5v-27z"
            fill={base}
            stroke={base}
            strokeWidth={7}
          />
          <Path
            d="M32 9l19.9 11.5v23L32 55 12.1 43.5v-23z"
            fill={`url(#${gradientId})`}
            stroke={light}
            strokeWidth={2.5}
          />
          <Path {...EMBLEMS[rankId]} fill="none" stroke={emblem} />
        </G>
      </Svg>
    </View>
  );
});
