import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { radii, spacing } from '../../theme/dimensions';

/** A card with a divider between its children. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListCardItem key={row.key} index={index} rowCount={rows.length}>
          {row}
        </ListCardItem>
      ))}
    </View>
  );
}

/** One row's part of the card, so that a virtualized list can draw the same card. */
export function ListCardItem({
  index,
  rowCount,
  children,
}: PropsWithChildren<{ index: number; rowCount: number }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, index === 0 && styles.first, index === rowCount - 1 && styles.last]}>
      {index > 0 && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  item: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
