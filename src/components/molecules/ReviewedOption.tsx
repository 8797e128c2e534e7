import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { QuestionOption } from '../../domain/models';
import { createStyles } from '../../theme/createStyles';
import { spacing } from '../../theme/dimensions';
import { layout } from '../../theme/layout';
import { AppText } from '../atoms/AppText';
import { Card } from '../atoms/Card';
import { Icon } from '../atoms/Icon';
import { SecondaryText } from '../atoms/SecondaryText';
import { VERDICT_APPEARANCES } from './VerdictChip';

interface ReviewedOptionProps {
  option: QuestionOption;
  isSelected: boolean;
  isCorrect: boolean;
}

export function ReviewedOption({
  option,
  isSelected,
  isCorrect,
}: ReviewedOptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMarked = isSelected || isCorrect;
  const verdict = isCorrect ? 'correct' : 'wrong';
  const { icon, tone } = VERDICT_APPEARANCES[verdict];
  return (
    <Card accessible style={[styles.card, isMarked && styles[verdict]]}>
      {isMarked && (
        <View style={layout.tightRow}>
          <Icon icon={icon} color={tone} size={14} strokeWidth={3} />
          <AppText variant="caption" weight="semiBold" color={tone} style={layout.shrink}>
            {t(isSelected ? `review.selected.${verdict}` : 'review.correctNotSelected')}
          </AppText>
        </View>
      )}
      <AppText weight="semiBold">{option.text}</AppText>
      <SecondaryText>{option.rationale}</SecondaryText>
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  card: { gap: spacing.xs, padding: 14 },
  correct: { borderColor: colors.success, backgroundColor: colors.successSoft },
  wrong: { borderColor: colors.danger, backgroundColor: colors.dangerSoft },
}));
