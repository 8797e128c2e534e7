import { StyleSheet, type TextStyle } from 'react-native';

import { useColors } from './ThemeContext';
import { darkColors, lightColors, type ThemeColors } from './colors';

type StyleDefinitions = Record<string, TextStyle>;

/** Returns a hook that selects a style sheet. Both color schemes' sheets are built once. */
export function createStyles<T extends StyleDefinitions>(
  defineStyles: (colors: ThemeColors) => T,
): () => Readonly<T> {
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  const darkStyles = StyleSheet.create(defineStyles(darkColors));
  return function useStyles() {
    return useColors() === darkColors ? darkStyles : lightStyles;
  };
}
