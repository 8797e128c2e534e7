import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { splitByKeywords } from '../../domain/keywords';
import { splitParagraphs } from '../../domain/paragraphs';
import { createStyles } from '../../theme/createStyles';
import { spacing } from '../../theme/dimensions';
import { fontFamilies } from '../../theme/typography';
import { AppText } from '../atoms/AppText';

export function HighlightedText({
  text,
  keywords,
}: {
  text: string;
  keywords: string[];
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.paragraphs}>
      {splitParagraphs(text).map((paragraph, paragraphIndex) => (
        <AppText key={paragraphIndex} selectable>
          {splitByKeywords(paragraph, keywords).map((segment, index) => (
            <Text key={index} style={segment.isKeyword && styles.keyword}>
              {segment.text}
            </Text>
          ))}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  paragraphs: { gap: spacing.sm },
  keyword: { fontFamily: fontFamilies.semiBold, backgroundColor: colors.accentSoft },
}));
