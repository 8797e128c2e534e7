import type { ViewStyle } from 'react-native';

import type { ThemeColors } from './colors';

/** At the default angle the top edge is one color, so it joins a `brand` status bar area. */
export function getBrandGradient(colors: ThemeColors, angleDegrees = 180): ViewStyle {
  return {
    backgroundColor: colors.brand,
    backgroundImage: `linear-gradient(${angleDegrees}deg, ${colors.brand}, ${colors.brandDark})`,
  };
}

/** Fades out the content that scrolls behind a floating control. */
export function getBackgroundFade({ background }: ThemeColors): ViewStyle {
  return { backgroundImage: `linear-gradient(${background}00, ${background} 35%)` };
}
