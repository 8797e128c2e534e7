import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/dimensions';
import { layout } from '../../theme/layout';
import { AppText } from '../atoms/AppText';
import { SelectionMark } from '../atoms/SelectionMark';
import { SelectableCard } from './SelectableCard';

interface ChoiceRowProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox';
}

export function ChoiceRow({
  label,
  isSelected,
  onPress,
  role = 'radio',
}: ChoiceRowProps): ReactElement {
  return (
    <SelectableCard role={role} isSelected={isSelected} onPress={onPress} style={styles.row}>
      <SelectionMark shape={role} isSelected={isSelected} />
      <AppText style={layout.fill}>{label}</AppText>
    </SelectableCard>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.md } });
