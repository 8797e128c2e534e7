import type { ReactElement } from 'react';
import { Text as SvgText, type TextProps as SvgTextProps } from 'react-native-svg';

import { fontFamilies } from '../../theme/typography';

const FONT_WEIGHT_VALUES = { medium: 500, bold: 700, extraBold: 800 };

interface ChartTextProps extends SvgTextProps {
  weight: keyof typeof FONT_WEIGHT_VALUES;
}

/** Text inside an SVG. On iOS, react-native-svg picks the regular face unless given a weight. */
export function ChartText({ weight, ...textProps }: ChartTextProps): ReactElement {
  return (
    <SvgText
      {...textProps}
      fontFamily={fontFamilies[weight]}
      fontWeight={FONT_WEIGHT_VALUES[weight]}
    />
  );
}
