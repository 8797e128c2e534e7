import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/atoms/Button';
import { SecondaryText } from '../../../components/atoms/SecondaryText';
import type { Product } from '../../../platform/billing';
import { layout } from '../../../theme/layout';
import type { PurchaseState } from '../hooks/usePurchase';
import { PlanOption } from './PlanOption';

const MONTHS_PER_YEAR = 12;

/** `products` has at least one entry. */
export function PlanPicker({
  products,
  purchase,
}: {
  products: Product[];
  purchase: PurchaseState;
}): ReactElement {
  const { t } = useTranslation();
  const yearly = products.find(product => product.period === 'yearly');
  const monthly = products.find(product => product.period === 'monthly');
  const [selectedPeriod, setSelectedPeriod] = useState<Product['period']>('yearly');
  const selected = products.find(product => product.period === selectedPeriod) ?? products[0];
  const savingsPct =
    yearly && monthly
      ? Math.round(100 - (100 * yearly.price) / (MONTHS_PER_YEAR * monthly.price))
      : 0;

  return (
    <>
      <View role="radiogroup" aria-label={t('paywall.plans')} style={layout.stack}>
        {yearly && (
          <PlanOption
            product={yearly}
            detail={t('paywall.perMonth', {
              price: yearly.price / MONTHS_PER_YEAR,
              currency: yearly.currency,
            })}
            badge={savingsPct > 0 ? t('paywall.save', { savingsPct }) : undefined}
            isSelected={selected === yearly}
            onPress={() => setSelectedPeriod('yearly')}
          />
        )}
        {monthly && (
          <PlanOption
            product={monthly}
            detail={t('paywall.cancelAnyTime')}
            isSelected={selected === monthly}
            onPress={() => setSelectedPeriod('monthly')}
          />
        )}
      </View>
      <Button
        label={t(`paywall.${selected.period}.buy`, { price: selected.formattedPrice })}
        isLoading={purchase.pendingAction === 'buy'}
        onPress={() => purchase.runAction({ type: 'buy', productId: selected.id })}
      />
      <SecondaryText variant="caption" align="center" style={styles.terms}>
        {t(`paywall.${selected.period}.renewal`, {
          store: Platform.OS === 'android' ? 'Play Store' : 'App Store',
        })}
      </SecondaryText>
    </>
  );
}

const styles = StyleSheet.create({ terms: { marginBottom: -10 } });
