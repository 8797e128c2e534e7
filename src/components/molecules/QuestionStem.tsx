import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { splitParagraphs } from '../../domain/paragraphs';
import { spacing } from '../../theme/dimensions';
import { AppText } from '../atoms/AppText';

/** The last paragraph is the question itself, and is bold. */
export const QuestionStem = memo(function QuestionStem({ stem }: { stem: string }): ReactElement {
  const paragraphs = splitParagraphs(stem);
  return (
    <View style={styles.stem}>
      {paragraphs.map((paragraph, index) => (
        <AppText
          key={index}
          variant="stem"
          weight={index === paragraphs.length - 1 ? 'bold' : 'medium'}
        >
          {paragraph}
        </AppText>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ stem: { gap: spacing.sm, marginBottom: spacing.xs } });
