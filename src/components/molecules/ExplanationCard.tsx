import BookOpenIcon from 'lucide-react-native/icons/book-open';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Question } from '../../domain/models';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { sizes, spacing } from '../../theme/dimensions';
import { layout } from '../../theme/layout';
import { AppText } from '../atoms/AppText';
import { Card } from '../atoms/Card';
import { Heading } from '../atoms/Heading';
import { Icon } from '../atoms/Icon';
import { Touchable } from '../atoms/Touchable';
import { HighlightedText } from './HighlightedText';

export function ExplanationCard({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Card style={styles.card}>
      <View style={layout.tightRow}>
        <Icon icon={BookOpenIcon} />
        <Heading>{t('review.explanation')}</Heading>
      </View>
      <HighlightedText text={question.explanation} keywords={question.keywords} />
      <Touchable
        role="link"
        onPress={() => openUrl(question.reference.url)}
        style={[layout.tightRow, styles.link]}
      >
        <AppText variant="label" weight="semiBold" style={styles.linkLabel}>
          {question.reference.title}
        </AppText>
        <Icon icon={ExternalLinkIcon} size={16} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.sm },
  link: { minHeight: sizes.touchTarget, marginTop: -spacing.xs },
  linkLabel: { flexShrink: 1, textDecorationLine: 'underline' },
});
