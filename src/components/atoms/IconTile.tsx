import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/ThemeContext';
import { radii } from '../../theme/dimensions';
import { layout } from '../../theme/layout';
import { type Tone, tones } from '../../theme/tones';
import { Icon } from './Icon';

export function IconTile({
  icon,
  tone = 'neutral',
}: {
  icon: LucideIcon;
  tone?: Tone;
}): ReactElement {
  const backgroundColor = useColors()[tones[tone].background];
  return (
    <View style={[layout.center, styles.tile, { backgroundColor }]}>
      <Icon icon={icon} color={tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { width: 40, height: 40, borderRadius: radii.tile } });
