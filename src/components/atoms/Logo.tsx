import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

import { useColors } from '../../theme/ThemeContext';

export function Logo({ size }: { size: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path
        d="M51.2 15.9A25 25 0 1 0 51.2 48.1"
        fill="none"
        stroke={colors.accent}
        strokeWidth={10}
        strokeLinecap="round"
      />
      <G fill={colors.onBrand}>
        <Circle cx={26.5} cy={35} r={6.5} />
        <Circle cx={34.5} cy={29} r={9} />
        <Circle cx={43} cy={34.5} r={7} />
        <Rect x={26.5} y={32.5} width={16.5} height={9} />
      </G>
    </Svg>
  );
}
