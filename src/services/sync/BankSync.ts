import type { Question } from '../../domain/models';
import { isPremiumAt } from '../../domain/premium';
import { applyQuestionDelta, listDrawableQuestions } from '../../domain/questions';
import type { AppDependencies } from '../../platform/dependencies';
import { AccountStore } from '../account/AccountStore';
import { canStartOffline, getSelectedBank, getSelectedDownload } from '../account/selectors';
import { AccountApi } from '../api/AccountApi';
import { ConnectionError } from '../api/ApiError';
import { serializeRuns } from '../serializeRuns';
import {
  deleteBank,
  type QuestionBank,
  saveBankChunks,
  saveBankManifest,
} from '../storage/bankRecords';

/** Keeps the selected certification's questions in memory and, for premium, on the device. */
export class BankSync {
  constructor(
    private readonly store: AccountStore,
    private readonly api: AccountApi,
    private readonly dependencies: Pick<AppDependencies, 'clock' | 'network'>,
  ) {}

  /** Returns the questions that a new attempt can draw. Needs a connection or the download. */
  async loadDrawableQuestions(): Promise<Question[]> {
    const isPremium = this.isPremium();
    if (!this.dependencies.network.isOnline() && !canStartOffline(this.store.state, isPremium)) {
      throw new ConnectionError('The device is offline and has no downloaded bank');
    }
    const bank = getSelectedBank(this.store.state);
    if (!bank || (isPremium && !bank.isFull)) {
      await this.fetchBank();
    }
    return listDrawableQuestions(getSelectedBank(this.store.state)?.questions ?? [], isPremium);
  }

  async syncBank(): Promise<void> {
    if (this.shouldKeepDownload() && !getSelectedDownload(this.store.state)) {
      this.store.setTransientState({ downloadFraction: 0 });
    }
    try {
      await this.fetchBank();
    } finally {
      // Also runs offline, where it deletes the download after premium has lapsed.
      await this.updateDownload();
    }
  }

  syncInBackground(): void {
    this.syncBank().catch(() => {
      // The bank in memory stays in use until the next synchronization.
    });
  }

  setDownloadEnabled(isDownloadEnabled: boolean): Promise<void> {
    this.store.commitChanges({ isDownloadEnabled });
    return isDownloadEnabled ? this.syncBank() : this.updateDownload();
  }

  private readonly fetchBank = serializeRuns(async () => {
    const { certificationId } = this.store.state.profile;
    if (!certificationId) {
      return;
    }
    const cachedBank = getSelectedBank(this.store.state);
    const isFull = this.isPremium();
    const delta = await this.api.getQuestionDelta(certificationId, cachedBank?.cursor);
    this.store.setTransientState({
      bank: {
        certificationId,
        cursor: delta.cursor,
        isFull,
        updatedAt: this.dependencies.clock.now().toISOString(),
        questions: applyQuestionDelta(cachedBank?.questions ?? [], delta),
      },
    });
  });

  private readonly updateDownload = serializeRuns(async () => {
    const { bank } = this.store.state;
    try {
      if (!this.shouldKeepDownload()) {
        this.store.setTransientState({ downloadedBank: null });
        await deleteBank(this.store.storage);
      } else if (bank?.isFull) {
        await this.saveDownload(bank);
      }
    } finally {
      this.store.setTransientState({ downloadFraction: null });
    }
  });

  private async saveDownload(bank: QuestionBank): Promise<void> {
    if (bank.questions !== this.store.state.downloadedBank?.questions) {
      await saveBankChunks(this.store.storage, bank, downloadFraction =>
        this.store.setTransientState({ downloadFraction }),
      );
    }
    await saveBankManifest(this.store.storage, bank);
    this.store.setTransientState({ downloadedBank: bank });
  }

  private shouldKeepDownload(): boolean {
    const { isDownloadEnabled, entitlement } = this.store.state;
    // An unknown entitlement is not a lapse.
    return isDownloadEnabled && (entitlement === null || this.isPremium());
  }

  private isPremium(): boolean {
    return isPremiumAt(this.store.state.entitlement, this.dependencies.clock.now());
  }
}
