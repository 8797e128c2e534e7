import type { ReactElement } from 'react';

import { createStyles } from '../../theme/createStyles';
import { radii } from '../../theme/dimensions';
import { Touchable, type TouchableProps } from '../atoms/Touchable';

interface SelectableCardProps extends TouchableProps {
  isSelected: boolean;
}

/** A card that is one choice of a group. Its role defaults to `radio`. */
export function SelectableCard({
  isSelected,
  style,
  ...touchableProps
}: SelectableCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      {...touchableProps}
      style={[styles.card, isSelected && styles.selected, style]}
    />
  );
}

const useStyles = createStyles(colors => ({
  card: {
    paddingHorizontal: 14,
    paddingVertical: 13,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // An inset shadow thickens the border without moving the content.
  selected: {
    borderColor: colors.selected,
    backgroundColor: colors.selectedSoft,
    boxShadow: `inset 0 0 0 1px ${colors.selected}`,
  },
}));
