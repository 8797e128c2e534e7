import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useColors } from '../../theme/ThemeContext';
import type { ColorName } from '../../theme/colors';
import {
  fontFamilies,
  type FontWeight,
  maxFontScales,
  type TextVariant,
  typography,
} from '../../theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...textProps}
      style={[
        variantStyles[variant],
        weight && { fontFamily: fontFamilies[weight] },
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
