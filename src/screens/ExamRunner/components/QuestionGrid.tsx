import FlagIcon from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Button } from '../../../components/atoms/Button';
import { Chip } from '../../../components/atoms/Chip';
import { Icon } from '../../../components/atoms/Icon';
import { Touchable } from '../../../components/atoms/Touchable';
import { useAccountState } from '../../../context/AccountContext';
import {
  type ActiveAttempt,
  countAnswers,
  type DraftAnswer,
  isAnswerComplete,
} from '../../../domain/activeAttempt';
import type { Question } from '../../../domain/models';
import { hasSelection } from '../../../domain/scoring';
import { useScreenSize } from '../../../hooks/useScreenSize';
import { createStyles } from '../../../theme/createStyles';
import { radii } from '../../../theme/dimensions';
import { layout } from '../../../theme/layout';
import { DETAIL_FONT_SCALE } from '../../../theme/typography';

const MAX_WIDE_CELL_COUNT = 20;

export function QuestionGrid({
  attempt,
  onSelect,
}: {
  attempt: ActiveAttempt;
  onSelect(index: number): void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const questions = useAccountState(state => state.activeQuestions);
  // A full exam fits in seven columns, unless that makes the touch targets too small.
  const isDense = !useScreenSize().isNarrow && attempt.answers.length > MAX_WIDE_CELL_COUNT;
  return (
    <View style={styles.grid}>
      {attempt.answers.map((answer, index) => {
        const status = getCellStatus(answer, questions[index]);
        const isCurrent = index === attempt.currentIndex;
        const labels = [
          t('results.questionNumber', { position: index + 1 }),
          t(`runner.cell.${status}`),
          answer.flagged && t('runner.cell.flagged'),
          isCurrent && t('runner.cell.current'),
        ];
        return (
          <Touchable
            key={index}
            aria-label={labels.filter(Boolean).join(', ')}
            onPress={() => onSelect(index)}
            style={[styles.slot, isDense && styles.denseSlot, isCurrent && styles.currentSlot]}
          >
            <View style={[layout.center, styles.cell, styles[status]]}>
              <AppText
                variant="label"
                weight="bold"
                maxFontSizeMultiplier={DETAIL_FONT_SCALE}
                color={status === 'answered' ? 'surface' : 'text'}
              >
                {index + 1}
              </AppText>
            </View>
            {answer.flagged && (
              <View style={[layout.center, styles.flag]}>
                <Icon icon={FlagIcon} color="onAccent" size={12} strokeWidth={2.5} />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

function getCellStatus(
  answer: DraftAnswer,
  question: Question,
): 'answered' | 'incomplete' | 'unanswered' {
  if (isAnswerComplete(answer, question)) {
    return 'answered';
  }
  return hasSelection(answer) ? 'incomplete' : 'unanswered';
}

export function QuestionGridFooter({
  answers,
  onSubmit,
}: {
  answers: DraftAnswer[];
  onSubmit(): void;
}): ReactElement {
  const { t } = useTranslation();
  const questions = useAccountState(state => state.activeQuestions);
  const { answeredCount, flaggedCount, unansweredCount } = countAnswers(answers, questions);
  return (
    <>
      <View style={layout.wrappingRow}>
        <Chip label={t('runner.answered', { count: answeredCount })} />
        <Chip tone="warning" icon={FlagIcon} label={t('runner.flagged', { count: flaggedCount })} />
        <Chip label={t('runner.unanswered', { count: unansweredCount })} />
      </View>
      <Button label={t('runner.submit')} onPress={onSubmit} />
    </>
  );
}

const useStyles = createStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -5 },
  // The widths are rounded down, so that rounding to pixels never wraps the last column.
  slot: {
    width: '19.99%',
    height: 58,
    padding: 2.5,
    borderWidth: 2.5,
    borderRadius: 17,
    borderColor: colors.surface,
  },
  denseSlot: { width: '14.28%', height: 52, padding: 1 },
  currentSlot: { borderColor: colors.chart },
  cell: {
    flex: 1,
    borderRadius: radii.tile,
    borderWidth: 1,
  },
  unanswered: { borderColor: colors.borderStrong },
  incomplete: {
    borderStyle: 'dashed',
    borderColor: colors.selected,
    backgroundColor: colors.selectedSoft,
  },
  answered: { borderColor: colors.selected, backgroundColor: colors.selected },
  flag: {
    position: 'absolute',
    top: -3,
    right: -2.5,
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.flag,
  },
}));
