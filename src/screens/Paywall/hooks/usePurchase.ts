import { useMutation } from '@tanstack/react-query';
import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../context/AccountContext';
import { useDependencies } from '../../../context/DependenciesContext';
import { useToast } from '../../../context/ToastContext';
import { useRootNavigation } from '../../../navigation/routes';
import { BillingError } from '../../../platform/billing';
import { isPermanentError } from '../../../services/api/ApiError';

export type PurchaseAction = { type: 'buy'; productId: string } | { type: 'restore' };

export interface PurchaseState {
  pendingAction: PurchaseAction['type'] | null;
  /** Why the last action did not end in premium. */
  messageKey: ParseKeys | null;
  runAction(action: PurchaseAction): void;
}

/** Buys or restores through the store, has the server verify it, and then leaves the Paywall. */
export function usePurchase(): PurchaseState {
  const { t } = useTranslation();
  const { billing } = useDependencies();
  const account = useAccount();
  const navigation = useRootNavigation();
  const showToast = useToast();

  const {
    mutate,
    data: isPremium,
    error,
    isPending,
    variables,
  } = useMutation({
    mutationFn: async (action: PurchaseAction) => {
      const purchase = await (action.type === 'buy'
        ? billing.purchase(action.productId)
        : billing.restore());
      return purchase !== null && account.redeemPurchase(purchase);
    },
  });

  const leaveIfPremium = (hasPremium: boolean): void => {
    if (hasPremium) {
      showToast(t('paywall.success'));
      navigation.goBack();
    }
  };

  const noPurchaseKey = isPremium === false ? 'paywall.nothingToRestore' : null;
  return {
    pendingAction: isPending ? variables.type : null,
    messageKey: error ? getPurchaseErrorKey(error) : noPurchaseKey,
    runAction(action) {
      if (!isPending) {
        mutate(action, { onSuccess: leaveIfPremium });
      }
    },
  };
}

function getPurchaseErrorKey(error: Error): ParseKeys {
  if (error instanceof BillingError) {
    return `paywall.errors.${error.code}`;
  }
  return isPermanentError(error) ? 'paywall.errors.invalidReceipt' : 'paywall.errors.unverified';
}
