import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Skeleton } from '../../components/atoms/Skeleton';
import { LoadFailure } from '../../components/molecules/LoadFailure';
import { ScreenHeader } from '../../components/molecules/ScreenHeader';
import { VerdictChip } from '../../components/molecules/VerdictChip';
import { PagerFooter } from '../../components/templates/PagerFooter';
import { Screen } from '../../components/templates/Screen';
import { ScreenContent } from '../../components/templates/ScreenContent';
import { useAttemptQuestions } from '../../hooks/useAttemptQuestions';
import { useAttempt } from '../../hooks/useAttempts';
import type { RootScreenProps } from '../../navigation/routes';
import { ReviewedQuestion } from './components/ReviewedQuestion';

export function QuestionReviewScreen({
  route,
  navigation,
}: RootScreenProps<'QuestionReview'>): ReactElement {
  const { t } = useTranslation();
  const { attemptId, answerIndex: initialAnswerIndex, answerIndexes } = route.params;
  const attempt = useAttempt(attemptId);
  const { questionsById, explanations, error, refetch } = useAttemptQuestions(attempt);
  const [pageIndex, setPageIndex] = useState(answerIndexes.indexOf(initialAnswerIndex));

  const answerIndex = answerIndexes[pageIndex];
  const answer = attempt.answers[answerIndex];
  const question = questionsById.get(answer.questionId);

  return (
    <Screen>
      <ScreenHeader
        title={t('runner.counter', { position: answerIndex + 1, length: attempt.length })}
        trailing={<VerdictChip answer={answer} />}
      />
      <ScreenContent key={answerIndex} hasFooter>
        {question && (
          <ReviewedQuestion question={question} answer={answer} explanations={explanations} />
        )}
        {!question && error && <LoadFailure error={error} onRetry={refetch} />}
        {!question && !error && <Skeleton heights={[140, 100, 100, 100]} />}
      </ScreenContent>
      <PagerFooter
        index={pageIndex}
        length={answerIndexes.length}
        onChange={setPageIndex}
        lastLabel={t('common.done')}
        onLastPress={() => navigation.goBack()}
      />
    </Screen>
  );
}
