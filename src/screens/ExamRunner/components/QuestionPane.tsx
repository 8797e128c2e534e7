import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { type ComponentRef, type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { Button } from '../../../components/atoms/Button';
import { Notice } from '../../../components/molecules/Notice';
import { QuestionStem } from '../../../components/molecules/QuestionStem';
import { VERDICT_APPEARANCES } from '../../../components/molecules/VerdictChip';
import { AnswerReview } from '../../../components/organisms/AnswerReview';
import { StorageNotice } from '../../../components/organisms/StorageNotice';
import { ScreenContent } from '../../../components/templates/ScreenContent';
import { useAccount } from '../../../context/AccountContext';
import { useIsMotionReduced } from '../../../context/MotionContext';
import { type DraftAnswer, isAnswerComplete } from '../../../domain/activeAttempt';
import { gradeAnswer } from '../../../domain/gradeAttempt';
import type { AttemptAnswer, Question } from '../../../domain/models';
import { spacing } from '../../../theme/dimensions';
import { layout } from '../../../theme/layout';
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
  const isComplete = isAnswerComplete(answer, question);
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [wasCheckedEarlier] = useState(answer.isChecked);
  const isMotionReduced = useIsMotionReduced();

  const scrollToVerdict = ({ nativeEvent }: LayoutChangeEvent): void => {
    if (!wasCheckedEarlier) {
      scrollView.current?.scrollTo({
        y: nativeEvent.layout.y - spacing.md,
        animated: !isMotionReduced,
      });
    }
  };

  return (
    <ScreenContent ref={scrollView} hasFooter>
      <StorageNotice />
      <QuestionStem stem={question.stem} />
      {answer.isChecked ? (
        <View onLayout={scrollToVerdict} style={layout.stack}>
          <CheckedAnswer question={question} answer={gradeAnswer(answer, question)} />
        </View>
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
