import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../../theme/ThemeContext';
import { darkColors } from '../../theme/colors';
import { layout } from '../../theme/layout';

interface ScreenProps extends PropsWithChildren {
  /** Whether the screen starts with the brand gradient, under a light status bar. */
  isBranded?: boolean;
}

/** The background, status bar and top safe area of a screen. */
export function Screen({ isBranded, children }: ScreenProps): ReactElement {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[layout.fill, { backgroundColor: colors.background }]}>
      <FocusedStatusBar isLight={isBranded || colors === darkColors} />
      <View
        style={{ height: top, backgroundColor: isBranded ? colors.brand : colors.background }}
      />
      {children}
    </View>
  );
}

function FocusedStatusBar({ isLight }: { isLight: boolean }): ReactElement | null {
  return useIsFocused() ? (
    <StatusBar barStyle={isLight ? 'light-content' : 'dark-content'} />
  ) : null;
}
