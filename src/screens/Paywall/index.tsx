import BanIcon from 'lucide-react-native/icons/ban';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CrownIcon from 'lucide-react-native/icons/crown';
import DownloadIcon from 'lucide-react-native/icons/download';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import TimerIcon from 'lucide-react-native/icons/timer';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Chip } from '../../components/atoms/Chip';
import { Heading } from '../../components/atoms/Heading';
import { Icon } from '../../components/atoms/Icon';
import { IconButton } from '../../components/atoms/IconButton';
import { TextButton } from '../../components/atoms/TextButton';
import { LegalLinks } from '../../components/molecules/LegalLinks';
import { Notice } from '../../components/molecules/Notice';
import { HeroSheetScreen } from '../../components/templates/HeroSheetScreen';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/dimensions';
import { layout } from '../../theme/layout';
import { StoreOffer } from './components/StoreOffer';
import { usePurchase } from './hooks/usePurchase';

const BENEFITS = [
  { key: 'questions', icon: BookOpenIcon },
  { key: 'simulations', icon: TimerIcon },
  { key: 'ai', icon: SparklesIcon },
  { key: 'offline', icon: DownloadIcon },
  { key: 'ads', icon: BanIcon },
] as const;

export function PaywallScreen({ navigation }: RootScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const purchase = usePurchase();
  const sheet = (
    <>
      {purchase.messageKey && <Notice message={t(purchase.messageKey)} />}
      <StoreOffer purchase={purchase} />
      <LegalLinks />
    </>
  );
  return (
    <HeroSheetScreen sheet={sheet} hasMessage={purchase.messageKey !== null}>
      <View style={[layout.splitRow, styles.toolbar]}>
        <IconButton
          icon={XIcon}
          tone="onBrand"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
        <TextButton
          label={t('paywall.restore')}
          variant="body"
          color="onBrand"
          isLoading={purchase.pendingAction === 'restore'}
          onPress={() => purchase.runAction({ type: 'restore' })}
        />
      </View>
      <View style={layout.row}>
        <Chip tone="accent" icon={CrownIcon} label={t('paywall.badge')} />
      </View>
      <Heading variant="hero" color="onBrand">
        {t('paywall.headline')}
      </Heading>
      <View style={styles.benefits}>
        {BENEFITS.map(({ key, icon }) => (
          <View key={key} style={layout.row}>
            <Icon icon={icon} color="accent" size={22} />
            <AppText color="onBrand" style={layout.fill}>
              {t(`paywall.benefits.${key}`)}
            </AppText>
          </View>
        ))}
      </View>
    </HeroSheetScreen>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginLeft: -spacing.sm },
  benefits: { gap: 20, marginTop: spacing.md },
});
