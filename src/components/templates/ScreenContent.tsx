import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/dimensions';
import { type ScrollLayoutOptions, useScrollLayout } from './useScrollLayout';

/** A screen's scrolling column of cards. */
export function ScreenContent({
  children,
  ...options
}: PropsWithChildren<ScrollLayoutOptions>): ReactElement {
  return (
    <ScrollView {...useScrollLayout(options)} keyboardShouldPersistTaps="handled">
      {options.hero}
      <View style={styles.column}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: 14 },
});
