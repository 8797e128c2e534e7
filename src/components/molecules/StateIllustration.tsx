import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { layout } from '../../theme/layout';
import { BrandTile } from '../atoms/BrandTile';

export function StateIllustration({ icon }: { icon: LucideIcon }): ReactElement {
  return (
    <View style={[layout.center, useStyles().circle]}>
      <BrandTile icon={icon} size={76} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  circle: {
    alignSelf: 'center',
    width: 120,
    height: 120,
    borderRadius: 60,
    backgroundColor: colors.surfaceMuted,
    transform: [{ rotate: '-8deg' }],
  },
}));
