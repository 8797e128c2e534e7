import CrownIcon from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountState } from '../../context/AccountContext';
import { useIsPremium } from '../../hooks/useIsPremium';
import { useRootNavigation } from '../../navigation/routes';
import { Chip } from '../atoms/Chip';
import { IconTile } from '../atoms/IconTile';
import { ListCard } from '../molecules/ListCard';
import { ListRow } from '../molecules/ListRow';

/** Cumulo's own ad. Renders nothing for premium, or until the entitlement is known. */
export function AdBanner({ placement }: { placement: 'home' | 'results' }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isEntitlementKnown = useAccountState(state => state.entitlement !== null);
  const isPremium = useIsPremium();
  if (!isEntitlementKnown || isPremium) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        title={t(`ads.${placement}`)}
        subtitle={t('ads.subtitle')}
        leading={<IconTile icon={CrownIcon} tone="warning" />}
        trailing={<Chip label={t('ads.label')} />}
        onPress={() => navigation.navigate('Paywall')}
      />
    </ListCard>
  );
}
