import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import MailIcon from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Heading } from '../../components/atoms/Heading';
import { SecondaryText } from '../../components/atoms/SecondaryText';
import { ScreenHeader } from '../../components/molecules/ScreenHeader';
import { StateIllustration } from '../../components/molecules/StateIllustration';
import { Screen } from '../../components/templates/Screen';
import { ScreenContent } from '../../components/templates/ScreenContent';
import { useScreenSize } from '../../hooks/useScreenSize';
import type { SignInStackParams } from '../../navigation/routes';
import { spacing } from '../../theme/dimensions';
import { layout } from '../../theme/layout';
import { CodeForm } from './components/CodeForm';
import { ResendButton } from './components/ResendButton';

export function CheckInboxScreen({
  route,
}: NativeStackScreenProps<SignInStackParams, 'CheckInbox'>): ReactElement {
  const { t } = useTranslation();
  const { request, linkToken } = route.params;
  // Leaves room for the code above the keyboard on a small phone.
  const hasRoomForIllustration = !useScreenSize().isShort;
  return (
    <Screen>
      <ScreenHeader />
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <ScreenContent>
          {hasRoomForIllustration && <StateIllustration icon={MailIcon} />}
          <View style={styles.instructions}>
            <Heading align="center">{t('inbox.title')}</Heading>
            <SecondaryText variant="body" align="center">
              {t('inbox.sentTo')} <AppText weight="bold">{request.email}</AppText>.{' '}
              {t('inbox.instructions')}
            </SecondaryText>
          </View>
          <CodeForm key={request.requestToken} request={request} linkToken={linkToken} />
          <ResendButton request={request} />
        </ScreenContent>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  instructions: { gap: spacing.sm, paddingHorizontal: spacing.xs, marginBottom: spacing.md },
});
