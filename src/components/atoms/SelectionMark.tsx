import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { layout } from '../../theme/layout';
import { Icon } from './Icon';

interface SelectionMarkProps {
  shape: 'radio' | 'checkbox';
  isSelected: boolean;
}

/** Decorative: the enclosing control has the role and the state. */
export function SelectionMark({ shape, isSelected }: SelectionMarkProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[layout.center, styles.mark, styles[shape], isSelected && styles.selected]}>
      {isSelected && shape === 'radio' && <View style={styles.dot} />}
      {isSelected && shape === 'checkbox' && (
        <Icon icon={CheckIcon} color="surface" size={16} strokeWidth={3} />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  mark: { width: 24, height: 24, borderWidth: 2, borderColor: colors.borderStrong },
  radio: { borderRadius: 12 },
  checkbox: { borderRadius: 7 },
  selected: { borderColor: colors.selected, backgroundColor: colors.selected },
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.surface },
}));
