import { useQuery } from '@tanstack/react-query';
import CloudAlertIcon from 'lucide-react-native/icons/cloud-alert';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import StoreIcon from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { Skeleton } from '../../../components/atoms/Skeleton';
import { SheetMessage } from '../../../components/organisms/SheetMessage';
import { useDependencies } from '../../../context/DependenciesContext';
import { BillingError } from '../../../platform/billing';
import { sizes } from '../../../theme/dimensions';
import type { PurchaseState } from '../hooks/usePurchase';
import { PlanPicker } from './PlanPicker';

/** The store's plans, or the reason why there are none. */
export function StoreOffer({ purchase }: { purchase: PurchaseState }): ReactElement {
  const { t } = useTranslation();
  const { billing } = useDependencies();
  const {
    data: products,
    error,
    isPending,
    refetch,
  } = useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts() });

  if (isPending) {
    return <Skeleton heights={[74, 74, sizes.button]} />;
  }
  if (products && products.length > 0) {
    return <PlanPicker products={products} purchase={purchase} />;
  }

  const isUnavailable = !error || (error instanceof BillingError && error.code === 'unavailable');
  return isUnavailable ? (
    <SheetMessage
      icon={StoreIcon}
      tone="neutral"
      title={t('paywall.unavailableTitle')}
      message={t('paywall.unavailableMessage')}
    />
  ) : (
    <SheetMessage
      icon={CloudAlertIcon}
      tone="warning"
      title={t('paywall.pricesFailed')}
      message={t('states.offlineMessage')}
    >
      <Button label={t('common.retry')} icon={RotateCcwIcon} tone="neutral" onPress={refetch} />
    </SheetMessage>
  );
}
