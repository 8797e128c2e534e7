import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '../../theme/ThemeContext';
import type { ColorName } from '../../theme/colors';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
  strokeWidth,
}: IconProps): ReactElement {
  return (
    <Glyph color={useColors()[color]} size={size} strokeWidth={strokeWidth} style={styles.icon} />
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
