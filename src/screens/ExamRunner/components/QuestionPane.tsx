import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { Notice } from '../../../components/molecules/Notice';
import { QuestionStem } from '../../../components/molecules/QuestionStem';
import { VERDICT_APPEARANCES } from '../../../components/molecules/VerdictChip';
import { AnswerReview } from '../../../components/organisms/AnswerReview';
import { StorageNotice } from '../../../components/organisms/StorageNotice';
import { ScreenContent } from '../../../components/templates/ScreenContent';
import { useAccount } from '../../../context/AccountContext';
import type { DraftAnswer } from '../../../domain/activeAttempt';
import { gradeAnswer } from '../../../domain/gradeAttempt';
import type { AttemptAnswer, Question } from '../../../domain/models';
import { OptionList } from './OptionList';

interface QuestionPaneProps {
  question: Question;
  answer: DraftAnswer;
  canCheck: boolean;
}

/** Mount one for each question, so that it starts at the top and without a hint. */
export function QuestionPane({ question, answer, canCheck }: QuestionPaneProps): ReactElement {
  const { t } = useTranslation();
  const { exam } = useAccount();
  const isComplete = answer.selectedKeys.length === question.requiredCount;
  return (
    <ScreenContent hasFooter>
      <StorageNotice />
      <QuestionStem stem={question.stem} />
      {answer.isChecked ? (
        <CheckedAnswer question={question} answer={gradeAnswer(answer, question)} />
      ) : (
        <>
          <OptionList question={question} answer={answer} />
          {canCheck && isComplete && (
            <Button
              label={t('runner.check')}
              icon={CircleCheckIcon}
              tone="neutral"
              onPress={() => exam.checkAnswer()}
            />
          )}
        </>
      )}
    </ScreenContent>
  );
}

function CheckedAnswer({
  question,
  answer,
}: {
  question: Question;
  answer: AttemptAnswer;
}): ReactElement {
  const { t } = useTranslation();
  const verdict = answer.isCorrect ? 'correct' : 'wrong';
  return (
    <>
      <Notice {...VERDICT_APPEARANCES[verdict]} message={t(`runner.checked.${verdict}`)} />
      <AnswerReview question={question} answer={answer} />
    </>
  );
}
