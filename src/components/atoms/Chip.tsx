import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColors } from '../../theme/ThemeContext';
import { radii } from '../../theme/dimensions';
import { type Tone, tones } from '../../theme/tones';
import { maxFontScales } from '../../theme/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface ChipProps extends Pick<ViewProps, 'role' | 'aria-label'> {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  isLarge?: boolean;
  maxFontScale?: number;
}

export function Chip({
  label,
  tone = 'neutral',
  icon,
  isLarge,
  maxFontScale = maxFontScales.caption,
  ...accessibilityProps
}: ChipProps): ReactElement {
  const { background, foreground } = tones[tone];
  const backgroundColor = useColors()[background];
  return (
    <View
      accessible={accessibilityProps.role !== undefined}
      {...accessibilityProps}
      style={[styles.chip, isLarge && styles.large, { backgroundColor }]}
    >
      {icon && <Icon icon={icon} color={foreground} size={isLarge ? 16 : 14} />}
      <AppText
        variant={isLarge ? 'label' : 'caption'}
        weight={isLarge ? 'bold' : 'semiBold'}
        color={foreground}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.hero,
  },
  large: { gap: 6, minHeight: 36, paddingHorizontal: 14 },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
