import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/dimensions';
import { ListCardItem } from '../molecules/ListCard';
import { type ScrollLayoutOptions, useScrollLayout } from './useScrollLayout';

interface ScreenListProps<T> extends ScrollLayoutOptions {
  items: T[];
  getKey(item: T, index: number): string;
  renderRow(item: T): ReactElement;
  /** Cards above the list. */
  header?: ReactNode;
  /** Space below the last row, for an element that floats over the list. */
  footerHeight?: number;
  /** Rows in the first render. Lower it when the header fills most of the screen. */
  initialRowCount?: number;
}

/** A screen's virtualized list, drawn as one card. */
export function ScreenList<T>({
  items,
  getKey,
  renderRow,
  header,
  footerHeight,
  initialRowCount,
  ...options
}: ScreenListProps<T>): ReactElement {
  return (
    <FlatList
      {...useScrollLayout(options)}
      data={items}
      keyExtractor={getKey}
      windowSize={7}
      initialNumToRender={initialRowCount}
      ListHeaderComponent={
        <>
          {options.hero}
          <View style={[styles.gutter, styles.header]}>
            {header}
            {/* Adds the column's gap above the list, only when there is a card before it. */}
            <View />
          </View>
        </>
      }
      ListFooterComponent={<View style={{ height: footerHeight }} />}
      renderItem={({ item, index }) => (
        <View style={styles.gutter}>
          <ListCardItem index={index} rowCount={items.length}>
            {renderRow(item)}
          </ListCardItem>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.md, paddingTop: 14 },
});
