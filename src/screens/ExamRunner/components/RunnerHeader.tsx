import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { BrandHeader } from '../../../components/atoms/BrandHeader';
import { Heading } from '../../../components/atoms/Heading';
import { useAccountState } from '../../../context/AccountContext';
import { type ActiveAttempt, countAnswers } from '../../../domain/activeAttempt';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { spacing } from '../../../theme/dimensions';
import { layout } from '../../../theme/layout';
import { COMPACT_FONT_SCALE } from '../../../theme/typography';
import { AnswerSegments } from './AnswerSegments';
import { RunnerToolbar } from './RunnerToolbar';

export function RunnerHeader({
  attempt,
  onClose,
}: {
  attempt: ActiveAttempt;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { answers, currentIndex, deadlineAt, mode } = attempt;
  const questions = useAccountState(state => state.activeQuestions);
  const { answeredCount, flaggedCount, unansweredCount } = countAnswers(answers, questions);
  const counter = t('runner.counter', { position: currentIndex + 1, length: answers.length });
  const counts = [
    t('runner.answered', { count: answeredCount }),
    t('runner.flagged', { count: flaggedCount }),
    t('runner.left', { count: unansweredCount }),
  ];

  useAnnouncement(counter);

  return (
    <BrandHeader style={styles.header}>
      <RunnerToolbar
        mode={mode}
        deadlineAt={deadlineAt}
        isFlagged={answers[currentIndex].flagged}
        onClose={onClose}
      />
      <AnswerSegments answers={answers} />
      <View style={layout.splitRow}>
        <Heading
          variant="label"
          weight="semiBold"
          color="onBrand"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {counter}
        </Heading>
        <AppText
          variant="label"
          color="onBrandSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {counts.join(' · ')}
        </AppText>
      </View>
    </BrandHeader>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.lg } });
