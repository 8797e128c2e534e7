import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/atoms/Chip';
import { Touchable } from '../../../components/atoms/Touchable';
import type { AttemptAnswer } from '../../../domain/models';
import { spacing } from '../../../theme/dimensions';
import { layout } from '../../../theme/layout';
import { ANSWER_FILTERS, type AnswerFilter, listAnswerIndexes } from '../answerFilters';

interface FilterChipsProps {
  answers: AttemptAnswer[];
  selectedFilter: AnswerFilter;
  onChange(filter: AnswerFilter): void;
}

export function FilterChips({ answers, selectedFilter, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('results.filterLabel')}
      style={[layout.wrappingRow, styles.group]}
    >
      {ANSWER_FILTERS.map(filter => (
        <Touchable
          key={filter}
          role="radio"
          aria-checked={filter === selectedFilter}
          onPress={() => onChange(filter)}
          style={styles.target}
        >
          <Chip
            isLarge
            tone={filter === selectedFilter ? 'selected' : 'neutral'}
            label={t(`results.filters.${filter}`, {
              answerCount: listAnswerIndexes(answers, filter).length,
            })}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { rowGap: 0, marginVertical: -spacing.xs },
  target: { paddingVertical: spacing.xs },
});
