import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Path, Svg } from 'react-native-svg';

import { ChartText } from '../../../components/atoms/ChartText';
import { useColors } from '../../../theme/ThemeContext';
import { calculateTrendGeometry } from '../trendGeometry';

export const CHART_HEIGHT = 124;
const AREA_BOTTOM = 102;
const LEGEND_Y = 117;

interface TrendChartProps {
  scores: number[];
  passMarkPct: number;
  width: number;
}

export function TrendChart({ scores, passMarkPct, width }: TrendChartProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const area = { left: 8, right: width - 18, top: 28, bottom: AREA_BOTTOM - 14 };
  const { points, passMarkY } = calculateTrendGeometry(scores, passMarkPct, area);
  const lastIndex = points.length - 1;
  const lastPoint = points[lastIndex];
  const linePath = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Path
        d={`${linePath}V${AREA_BOTTOM}H${points[0].x}Z`}
        fill={colors.accentSoft}
        opacity={0.7}
      />
      <Path
        d={`M0 ${passMarkY}H${width}M0 ${LEGEND_Y}h20`}
        stroke={colors.borderStrong}
        strokeDasharray={[4, 4]}
      />
      <Path d={linePath} fill="none" stroke={colors.chart} strokeWidth={3} strokeLinejoin="round" />
      {points.slice(0, lastIndex).map(({ x, y }) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={3.5}
          fill={colors.surface}
          stroke={colors.chart}
          strokeWidth={2}
        />
      ))}
      <Circle cx={lastPoint.x} cy={lastPoint.y} r={7} fill={colors.chart} />
      <ChartText
        x={lastPoint.x}
        y={lastPoint.y - 13}
        textAnchor="middle"
        fill={colors.text}
        weight="bold"
        fontSize={14}
      >
        {t('format.percent', { value: scores[lastIndex] })}
      </ChartText>
      <ChartText x={26} y={LEGEND_Y + 4} fill={colors.textSecondary} weight="medium" fontSize={12}>
        {t('results.passMark', { passMarkPct })}
      </ChartText>
    </Svg>
  );
}
