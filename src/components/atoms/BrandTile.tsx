import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '../../theme/ThemeContext';
import { layout } from '../../theme/layout';
import { Icon } from './Icon';

/** An accent-colored icon on the brand gradient. */
export function BrandTile({ icon, size }: { icon: LucideIcon; size: number }): ReactElement {
  const { brand, onAccent } = useColors();
  // In dark mode `brandDark` is too close to the surfaces behind the tile.
  const backgroundImage = `linear-gradient(150deg, ${brand}, ${onAccent} 70%)`;
  const shape = { width: size, height: size, borderRadius: size * 0.32 };
  return (
    <View style={[layout.center, { backgroundImage }, shape]}>
      <Icon icon={icon} color="accent" size={size / 2} />
    </View>
  );
}
