import { createContext, type PropsWithChildren, type ReactElement, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { darkColors, lightColors, type ThemeColors } from './colors';

const ThemeContext = createContext(lightColors);

/** Follows the system's color scheme with one subscription for the whole tree. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  return <ThemeContext value={colors}>{children}</ThemeContext>;
}

export function useColors(): ThemeColors {
  return useContext(ThemeContext);
}
