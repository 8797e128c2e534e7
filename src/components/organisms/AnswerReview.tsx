import type { ReactElement } from 'react';

import type { AttemptAnswer, Question } from '../../domain/models';
import { orderOptions } from '../../domain/questions';
import { ExplanationCard } from '../molecules/ExplanationCard';
import { ReviewedOption } from '../molecules/ReviewedOption';

/** A question's options with their verdicts and rationales, followed by its explanation. */
export function AnswerReview({
  question,
  answer,
}: {
  question: Question;
  answer: AttemptAnswer;
}): ReactElement {
  return (
    <>
      {orderOptions(question, answer.optionOrder).map(option => (
        <ReviewedOption
          key={option.key}
          option={option}
          isSelected={answer.selectedKeys.includes(option.key)}
          isCorrect={question.correctKeys.includes(option.key)}
        />
      ))}
      <ExplanationCard question={question} />
    </>
  );
}
