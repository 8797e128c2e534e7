import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Chip } from '../../../components/atoms/Chip';
import { Touchable } from '../../../components/atoms/Touchable';
import { useAccount } from '../../../context/AccountContext';
import { useToast } from '../../../context/ToastContext';
import { CORRECT_ANSWERS_TO_CLEAR, type OpenMistake } from '../../../domain/mistakes';
import { useRootNavigation } from '../../../navigation/routes';
import { spacing } from '../../../theme/dimensions';
import { layout } from '../../../theme/layout';
import { findLastWrongAnswer } from '../mistakeGroups';

export function MistakeRow({ mistake }: { mistake: OpenMistake }): ReactElement {
  const { t } = useTranslation();
  const { store } = useAccount();
  const navigation = useRootNavigation();
  const showToast = useToast();
  const { question, consecutiveCorrect } = mistake;

  const openReview = (): void => {
    const location = findLastWrongAnswer(store.state.attempts, question.id);
    if (location) {
      navigation.navigate('QuestionReview', { ...location, answerIndexes: [location.answerIndex] });
    } else {
      showToast(t('mistakes.notSynced'));
    }
  };

  return (
    <Touchable
      aria-label={t('mistakes.rowLabel', {
        topic: question.topic,
        consecutiveCorrect,
        requiredCount: CORRECT_ANSWERS_TO_CLEAR,
      })}
      onPress={openReview}
      style={[layout.row, styles.row]}
    >
      <AppText variant="label" style={layout.fill}>
        {question.topic}
      </AppText>
      <Chip
        tone={consecutiveCorrect > 0 ? 'success' : 'neutral'}
        label={`${consecutiveCorrect}/${CORRECT_ANSWERS_TO_CLEAR}`}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
