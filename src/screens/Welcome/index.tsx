import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Heading } from '../../components/atoms/Heading';
import { Logo } from '../../components/atoms/Logo';
import { HeroSheetScreen } from '../../components/templates/HeroSheetScreen';
import { spacing } from '../../theme/dimensions';
import { layout } from '../../theme/layout';
import { SignInForm } from './components/SignInForm';
import { WelcomeIllustration } from './components/WelcomeIllustration';
import { useSignInLinks } from './hooks/useSignInLinks';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  useSignInLinks();
  return (
    <HeroSheetScreen sheet={<SignInForm />}>
      <View style={[layout.tightRow, styles.brand]}>
        <Logo size={42} />
        <AppText variant="title" color="onBrand">
          {t('common.appName')}
        </AppText>
      </View>
      <Heading variant="hero" color="onBrand">
        {t('welcome.headline')}{' '}
        <AppText variant="hero" color="accent">
          {t('welcome.headlineAccent')}
        </AppText>
      </Heading>
      <AppText color="onBrandSecondary">{t('welcome.valueLine')}</AppText>
      <WelcomeIllustration />
    </HeroSheetScreen>
  );
}

const styles = StyleSheet.create({ brand: { marginVertical: spacing.sm } });
