import type { AiExplanation, ApiSchemas } from '../../domain/models';
import { isPremiumAt } from '../../domain/premium';
import type { Purchase } from '../../platform/billing';
import type { AppDependencies } from '../../platform/dependencies';
import type { Unsubscribe } from '../../platform/monitors';
import { AccountApi } from '../api/AccountApi';
import { hasErrorCode } from '../api/ApiError';
import { serializeRuns } from '../serializeRuns';
import { AttemptSync } from '../sync/AttemptSync';
import { BankSync } from '../sync/BankSync';
import { EntitlementSync } from '../sync/EntitlementSync';
import { ProfileSync } from '../sync/ProfileSync';
import { AccountStore } from './AccountStore';
import { ExamService } from './ExamService';

/** A signed-in user's state and services. Synchronizes at launch, foreground and reconnect. */
export class Account {
  readonly attemptSync: AttemptSync;
  readonly bankSync: BankSync;
  readonly profileSync: ProfileSync;
  readonly exam: ExamService;
  private readonly entitlementSync: EntitlementSync;
  private readonly subscriptions: Unsubscribe[];

  constructor(
    readonly store: AccountStore,
    readonly api: AccountApi,
    private readonly dependencies: AppDependencies,
  ) {
    this.attemptSync = new AttemptSync(store, api);
    this.bankSync = new BankSync(store, api, dependencies);
    this.profileSync = new ProfileSync(store, api);
    this.entitlementSync = new EntitlementSync(store, api, dependencies);
    this.exam = new ExamService(store, this.bankSync, this.attemptSync, dependencies);
    this.subscriptions = [dependencies.network, dependencies.appState].map(monitor =>
      monitor.subscribe(isAvailable => isAvailable && this.syncAccount()),
    );
  }

  /** Never rejects: the steps are independent, and `syncState` reports a failure of any. */
  readonly syncAccount = serializeRuns(async () => {
    const { store, api } = this;
    store.setTransientState({ syncState: 'syncing' });
    // The profile selects the bank, and the entitlement its tier.
    const bankInputs = [this.profileSync.syncProfile(), this.entitlementSync.syncEntitlement()];
    const results = await Promise.allSettled([
      ...bankInputs,
      Promise.allSettled(bankInputs).then(() => this.bankSync.syncBank()),
      this.attemptSync.syncAttempts(),
      api.listCertifications().then(certifications => store.commitChanges({ certifications })),
      api.getAiUsage().then(aiUsage => store.commitChanges({ aiUsage })),
    ]);
    const hasFailed = results.some(result => result.status === 'rejected');
    store.setTransientState({ syncState: hasFailed ? 'failed' : 'succeeded' });
  });

  async selectCertification(certificationId: string): Promise<void> {
    await this.profileSync.updateProfile({ certificationId });
    this.syncAccount();
  }

  /** Has the server verify `purchase`. Returns whether the account is premium afterwards. */
  async redeemPurchase(purchase: Purchase): Promise<boolean> {
    await this.entitlementSync.verifyPurchase(purchase);
    this.syncAccount();
    return isPremiumAt(this.store.state.entitlement, this.dependencies.clock.now());
  }

  async explainQuestion(request: ApiSchemas['AiExplanationRequest']): Promise<AiExplanation> {
    try {
      const { explanation, usage } = await this.api.explainQuestion(request);
      this.store.commitChanges({ aiUsage: usage });
      return explanation;
    } catch (error) {
      if (hasErrorCode(error, 'ai_quota_exceeded')) {
        this.store.commitChanges({ aiUsage: await this.api.getAiUsage() });
      }
      throw error;
    }
  }

  async close(): Promise<void> {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.attemptSync.dispose();
    await this.store.flushChanges();
    this.store.storage.close();
  }
}
