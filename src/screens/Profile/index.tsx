import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import LanguagesIcon from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../components/atoms/IconTile';
import { SecondaryText } from '../../components/atoms/SecondaryText';
import { LegalLinks } from '../../components/molecules/LegalLinks';
import { ListCard } from '../../components/molecules/ListCard';
import { ListRow } from '../../components/molecules/ListRow';
import { StorageNotice } from '../../components/organisms/StorageNotice';
import { TabScreen } from '../../components/templates/TabScreen';
import { APP_VERSION } from '../../config/version';
import { useAccountState } from '../../context/AccountContext';
import { useCertification } from '../../hooks/useCertification';
import { usePasskeyList } from '../../hooks/usePasskeyList';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { useRootNavigation } from '../../navigation/routes';
import { getCertificationIcon } from '../../theme/certificationIcons';
import { spacing } from '../../theme/dimensions';
import { DeleteAccountRow } from './components/DeleteAccountRow';
import { IdentityCard } from './components/IdentityCard';
import { OfflineDownloadRow } from './components/OfflineDownloadRow';
import { ReminderRow } from './components/ReminderRow';
import { SignOutRow } from './components/SignOutRow';
import { SubscriptionRow } from './components/SubscriptionRow';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const certification = useCertification();
  const locale = useAccountState(state => state.profile.locale);
  const passkeyCount = usePasskeyList().data?.length;
  return (
    <TabScreen title={t('tabs.Profile')}>
      <StorageNotice />
      <IdentityCard />
      <ListCard>
        <ListRow
          title={t('profile.certification')}
          subtitle={certification.name}
          leading={<IconTile icon={getCertificationIcon(certification.id)} />}
          onPress={() => navigation.navigate('ChangeCertification')}
        />
        <OfflineDownloadRow />
        <ReminderRow />
        <ListRow
          title={t('profile.language')}
          subtitle={LANGUAGE_NAMES[locale]}
          leading={<IconTile icon={LanguagesIcon} />}
          onPress={() => navigation.navigate('Language')}
        />
      </ListCard>
      <ListCard>
        <SubscriptionRow />
        <ListRow
          title={t('passkeys.title')}
          subtitle={
            passkeyCount ? t('passkeys.count', { count: passkeyCount }) : t('passkeys.hint')
          }
          leading={<IconTile icon={KeyRoundIcon} />}
          onPress={() => navigation.navigate('Passkeys')}
        />
        <SignOutRow />
      </ListCard>
      <ListCard>
        <DeleteAccountRow />
      </ListCard>
      <View style={styles.about}>
        <LegalLinks />
        <SecondaryText variant="caption" align="center">
          {t('profile.version', { version: APP_VERSION })}
        </SecondaryText>
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ about: { gap: spacing.xs, marginTop: spacing.sm } });
