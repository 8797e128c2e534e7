import TargetIcon from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Card } from '../../../components/atoms/Card';
import { Heading } from '../../../components/atoms/Heading';
import { IconTile } from '../../../components/atoms/IconTile';
import { SecondaryText } from '../../../components/atoms/SecondaryText';
import { TextButton } from '../../../components/atoms/TextButton';
import { AttemptRow } from '../../../components/molecules/AttemptRow';
import { ListCard } from '../../../components/molecules/ListCard';
import { useAttempts } from '../../../hooks/useAttempts';
import { useRootNavigation } from '../../../navigation/routes';
import { spacing } from '../../../theme/dimensions';
import { layout } from '../../../theme/layout';

const RECENT_ATTEMPT_COUNT = 3;

export function RecentAttempts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const attempts = useAttempts().slice(-RECENT_ATTEMPT_COUNT).reverse();

  if (attempts.length === 0) {
    return (
      <Card style={styles.empty}>
        <IconTile icon={TargetIcon} tone="accentSoft" />
        <SecondaryText variant="body" align="center">
          <AppText variant="heading">{t('history.emptyTitle')}</AppText>
          {`\n${t('history.emptyMessage')}`}
        </SecondaryText>
      </Card>
    );
  }
  return (
    <View>
      <View style={[layout.splitRow, styles.heading]}>
        <Heading>{t('home.recentAttempts')}</Heading>
        <TextButton label={t('home.seeAll')} onPress={() => navigation.navigate('History')} />
      </View>
      <ListCard>
        {attempts.map(attempt => (
          <AttemptRow key={attempt.id} attempt={attempt} />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', paddingVertical: 20 },
  heading: { marginTop: -spacing.sm, marginBottom: 2 },
});
