import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme/dimensions';

/** Content that belongs to the settings row above it. */
export function RowDetail({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.detail}>{children}</View>;
}

const styles = StyleSheet.create({ detail: { paddingBottom: spacing.md } });
