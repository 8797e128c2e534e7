import { useNavigation } from '@react-navigation/native';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/dimensions';
import { layout } from '../../theme/layout';
import { Heading } from '../atoms/Heading';
import { IconButton } from '../atoms/IconButton';

/** A stack screen's Back button and title. */
export function ScreenHeader({
  title,
  trailing,
}: {
  title?: string;
  trailing?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[layout.row, styles.header]}>
      <IconButton
        icon={ChevronLeftIcon}
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={[layout.fill, layout.splitRow]}>
        {title !== undefined && <Heading>{title}</Heading>}
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
