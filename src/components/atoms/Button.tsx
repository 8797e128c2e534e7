import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useColors } from '../../theme/ThemeContext';
import { radii, sizes, spacing } from '../../theme/dimensions';
import { layout } from '../../theme/layout';
import { type Tone, tones } from '../../theme/tones';
import { maxFontScales } from '../../theme/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  /** Called without the press event, so a function with optional parameters can be passed. */
  onPress(): void;
  tone?: Tone;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores taps. */
  isLoading?: boolean;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  tone = 'accent',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  maxFontScale = maxFontScales.button,
  style,
}: ButtonProps): ReactElement {
  const { background, foreground } = tones[tone];
  const backgroundColor = useColors()[background];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        { backgroundColor },
        style,
      ]}
    >
      {isLoading ? (
        <Spinner color={foreground} />
      ) : (
        icon && <Icon icon={icon} color={foreground} size={isCompact ? 16 : 20} />
      )}
      <AppText
        variant={isCompact ? 'label' : 'button'}
        weight="bold"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={maxFontScale}
        style={layout.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    maxWidth: '100%',
    paddingHorizontal: 18,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: sizes.touchTarget / 2,
  },
  disabled: { opacity: 0.45 },
});
