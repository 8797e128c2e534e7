import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { useCountUp } from '../../hooks/useCountUp';
import { useColors } from '../../theme/ThemeContext';
import { ChartText } from '../atoms/ChartText';

const VIEW_SIZE = 152;
const CENTER = VIEW_SIZE / 2;
const RADIUS = 66;
const STROKE_WIDTH = 13;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const PASS_MARK_PATH = `M${CENTER} 3v14`;

interface ScoreRingProps {
  scorePct: number;
  passMarkPct: number;
  size: number;
  caption?: string;
}

/** A score on the brand gradient, with a tick at the pass mark. */
export function ScoreRing({ scorePct, passMarkPct, size, caption }: ScoreRingProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const shownPct = useCountUp(scorePct);
  const circleProps = {
    cx: CENTER,
    cy: CENTER,
    r: RADIUS,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };
  const summary = [t('format.percent', { value: scorePct }), caption].filter(Boolean).join(', ');
  return (
    <View accessible role="img" aria-label={summary}>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}>
        <Circle {...circleProps} stroke={colors.onBrandSurface} />
        {shownPct > 0 && (
          <Circle
            {...circleProps}
            stroke={scorePct >= passMarkPct ? colors.accent : colors.belowPassMark}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * shownPct) / 100, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
        <Path
          d={PASS_MARK_PATH}
          stroke={shownPct >= passMarkPct ? colors.onAccent : colors.onBrand}
          strokeWidth={3}
          strokeLinecap="round"
          transform={`rotate(${passMarkPct * 3.6} ${CENTER} ${CENTER})`}
        />
        <ChartText
          x={CENTER}
          y={caption ? 82 : 89}
          textAnchor="middle"
          fill={colors.onBrand}
          weight="extraBold"
          fontSize={scorePct === 100 ? 35 : 40}
        >
          {t('format.percent', { value: shownPct })}
        </ChartText>
        {caption !== undefined && (
          <ChartText
            x={CENTER}
            y={103}
            textAnchor="middle"
            fill={colors.onBrandSecondary}
            weight="medium"
            fontSize={13}
          >
            {caption}
          </ChartText>
        )}
      </Svg>
    </View>
  );
}
