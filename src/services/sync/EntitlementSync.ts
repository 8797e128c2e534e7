import type { Purchase } from '../../platform/billing';
import type { AppDependencies } from '../../platform/dependencies';
import { AccountStore } from '../account/AccountStore';
import { AccountApi } from '../api/AccountApi';
import { serializeRuns } from '../serializeRuns';

export class EntitlementSync {
  constructor(
    private readonly store: AccountStore,
    private readonly api: AccountApi,
    private readonly dependencies: Pick<AppDependencies, 'billing' | 'clock'>,
  ) {}

  /** Fetches the entitlement, then verifies a renewal or a purchase that the server has missed. */
  readonly syncEntitlement = serializeRuns(async () => {
    const entitlementBeforeRequest = this.store.state.entitlement;
    const entitlement = await this.api.getEntitlement();
    // A purchase verified during the request is newer than this response.
    if (this.store.state.entitlement === entitlementBeforeRequest) {
      this.store.commitChanges({ entitlement });
    }
    // An unavailable store holds no purchase to verify.
    const purchase = await this.dependencies.billing.getEntitlement().catch(() => null);
    if (purchase && this.extendsPremium(purchase)) {
      await this.verifyPurchase(purchase);
    }
  });

  async verifyPurchase(purchase: Purchase): Promise<void> {
    this.store.commitChanges({ entitlement: await this.api.verifyPurchase(purchase) });
  }

  private extendsPremium(purchase: Purchase): boolean {
    const currentExpiry = this.store.state.entitlement?.expiresAt;
    const purchaseExpiryMs = Date.parse(purchase.expiresAt);
    return (
      purchaseExpiryMs > this.dependencies.clock.now().getTime() &&
      (!currentExpiry || purchaseExpiryMs > Date.parse(currentExpiry))
    );
  }
}
