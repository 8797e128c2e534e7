import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '../../theme/ThemeContext';
import { radii, sizes } from '../../theme/dimensions';
import { layout } from '../../theme/layout';
import { type Tone, tones } from '../../theme/tones';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  label: string;
  tone?: Tone;
}

export function IconButton({
  icon,
  label,
  tone = 'neutral',
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const backgroundColor = useColors()[tones[tone].background];
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[layout.center, styles.button, { backgroundColor }, style]}
    >
      <Icon icon={icon} color={tones[tone].foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.pill },
});
