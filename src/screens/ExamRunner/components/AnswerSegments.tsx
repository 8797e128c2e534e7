import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { DraftAnswer } from '../../../domain/activeAttempt';
import { hasSelection } from '../../../domain/scoring';
import { createStyles } from '../../../theme/createStyles';

const MAX_WIDE_SEGMENT_COUNT = 20;

/** The live progress bar, with one segment for each question. The counts below it are its text. */
export const AnswerSegments = memo(function AnswerSegments({
  answers,
}: {
  answers: DraftAnswer[];
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.bar, answers.length > MAX_WIDE_SEGMENT_COUNT && styles.denseBar]}
    >
      {answers.map((answer, index) => (
        <Segment key={index} answer={answer} />
      ))}
    </View>
  );
});

const Segment = memo(function Segment({ answer }: { answer: DraftAnswer }): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        hasSelection(answer) && styles.answered,
        answer.flagged && styles.flagged,
      ]}
    />
  );
});

const useStyles = createStyles(colors => ({
  bar: { flexDirection: 'row', gap: 3 },
  denseBar: { gap: 1 },
  segment: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colors.onBrandSurface },
  answered: { backgroundColor: colors.accent },
  flagged: { backgroundColor: colors.flag },
}));
