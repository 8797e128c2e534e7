import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { useAccountState } from '../../../context/AccountContext';
import { type DraftAnswer, isAnswerComplete } from '../../../domain/activeAttempt';
import type { Question } from '../../../domain/models';
import { useColors } from '../../../theme/ThemeContext';
import type { ColorName } from '../../../theme/colors';
import { spacing } from '../../../theme/dimensions';

const BAR_HEIGHT = 6;
const MAX_WIDE_SEGMENT_COUNT = 20;
const SEGMENT_COLORS = ['onBrandSurface', 'accent', 'flag'] as const;

/** The live progress bar, with one segment for each question. The counts below it are its text. */
export const AnswerSegments = memo(function AnswerSegments({
  answers,
}: {
  answers: DraftAnswer[];
}): ReactElement {
  const colors = useColors();
  const questions = useAccountState(state => state.activeQuestions);
  const barWidth = useWindowDimensions().width - 2 * spacing.lg;
  const isWide = answers.length <= MAX_WIDE_SEGMENT_COUNT;
  const gap = isWide ? 3 : 1;
  const capRadius = isWide ? BAR_HEIGHT / 2 : 0;
  const step = (barWidth + gap) / answers.length;

  // One path for each color is much cheaper to mount than 65 views.
  const buildPath = (color: ColorName): string =>
    answers
      .map((answer, index) =>
        getSegmentColor(answer, questions[index]) === color
          ? `M${index * step + capRadius} ${BAR_HEIGHT / 2}h${step - gap - 2 * capRadius}`
          : '',
      )
      .join('');

  return (
    <Svg aria-hidden width={barWidth} height={BAR_HEIGHT}>
      {SEGMENT_COLORS.map(color => (
        <Path
          key={color}
          d={buildPath(color)}
          stroke={colors[color]}
          strokeWidth={BAR_HEIGHT}
          strokeLinecap={isWide ? 'round' : 'butt'}
        />
      ))}
    </Svg>
  );
});

function getSegmentColor(answer: DraftAnswer, question: Question): ColorName {
  if (answer.flagged) {
    return 'flag';
  }
  return isAnswerComplete(answer, question) ? 'accent' : 'onBrandSurface';
}
