import CrownIcon from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../components/atoms/IconTile';
import { ListRow } from '../../../components/molecules/ListRow';
import { useAccountState } from '../../../context/AccountContext';
import { useDependencies } from '../../../context/DependenciesContext';
import { useToast } from '../../../context/ToastContext';
import { useIsPremium } from '../../../hooks/useIsPremium';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { formatDate } from '../../../i18n/formatTime';
import { useRootNavigation } from '../../../navigation/routes';

const SUBSCRIPTION_PAGES = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

export function SubscriptionRow(): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const navigation = useRootNavigation();
  const openUrl = useOpenUrl();
  const showToast = useToast();
  const entitlement = useAccountState(state => state.entitlement);
  const isPremium = useIsPremium();

  if (!isPremium || !entitlement?.expiresAt) {
    return (
      <ListRow
        title={t('profile.getPremium')}
        subtitle={t('profile.freePlan')}
        leading={<IconTile icon={CrownIcon} tone="warning" />}
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }

  const { source, expiresAt } = entitlement;
  return (
    <ListRow
      title={t('profile.manageSubscription')}
      subtitle={t('profile.premiumUntil', { date: formatDate(t, expiresAt, clock.now()) })}
      leading={<IconTile icon={CrownIcon} />}
      onPress={() =>
        source === 'apple' || source === 'google'
          ? openUrl(SUBSCRIPTION_PAGES[source])
          : showToast(t('profile.manualPremium'))
      }
    />
  );
}
