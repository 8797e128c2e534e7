import type { ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { RankBadge } from '../../../components/atoms/RankBadge';
import type { RankId } from '../../../domain/models';
import { useTransitionValue } from '../../../hooks/useTransitionValue';
import { useColors } from '../../../theme/ThemeContext';
import { rankColors } from '../../../theme/colors';
import { layout } from '../../../theme/layout';

const BURST_SIZE = 196;
const CENTER = BURST_SIZE / 2;
const RAY_COUNT = 12;
const ENTRANCE_DURATION_MS = 900;

/** A rank badge that springs in, inside a circle of rays. */
export function BadgeBurst({ rankId }: { rankId: RankId }): ReactElement {
  const { accent } = useColors();
  const scale = useTransitionValue(1, ENTRANCE_DURATION_MS).interpolate({
    inputRange: [0, 0.7, 0.92, 1],
    outputRange: [0.3, 1.12, 0.97, 1],
  });
  return (
    <Animated.View style={[layout.center, styles.burst, { transform: [{ scale }] }]}>
      <Svg aria-hidden width={BURST_SIZE} height={BURST_SIZE} style={StyleSheet.absoluteFill}>
        {Array.from({ length: RAY_COUNT }, (_, index) => {
          const isLong = index % 2 === 0;
          return (
            <Path
              key={index}
              d={isLong ? `M${CENTER} 6v14` : `M${CENTER} 15v9`}
              stroke={isLong ? accent : rankColors[rankId].light}
              strokeWidth={4}
              strokeLinecap="round"
              transform={`rotate(${(index * 360) / RAY_COUNT} ${CENTER} ${CENTER})`}
            />
          );
        })}
      </Svg>
      <RankBadge rankId={rankId} size={130} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  burst: { alignSelf: 'center', width: BURST_SIZE, height: BURST_SIZE },
});
