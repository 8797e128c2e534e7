import type { ComponentRef, PropsWithChildren, ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/dimensions';
import { type ScrollLayoutOptions, useScrollLayout } from './useScrollLayout';

interface ScreenContentProps extends PropsWithChildren<ScrollLayoutOptions> {
  ref?: Ref<ComponentRef<typeof ScrollView>>;
}

/** A screen's scrolling column of cards. */
export function ScreenContent({ children, ref, ...options }: ScreenContentProps): ReactElement {
  return (
    <ScrollView ref={ref} {...useScrollLayout(options)} keyboardShouldPersistTaps="handled">
      {options.hero}
      <View style={styles.column}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: 14 },
});
