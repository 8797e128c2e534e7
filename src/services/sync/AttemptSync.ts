import type { Attempt } from '../../domain/models';
import { RetryTimer } from '../RetryTimer';
import { AccountStore } from '../account/AccountStore';
import { listQueuedAttempts } from '../account/selectors';
import { AccountApi } from '../api/AccountApi';
import { isPermanentError } from '../api/ApiError';
import { serializeRuns } from '../serializeRuns';
import type { StoredAttempt } from '../storage/accountRecords';

/** Uploads the queue of finished attempts, then downloads history and progress. */
export class AttemptSync {
  private readonly retryTimer = new RetryTimer(() => this.syncInBackground());

  constructor(
    private readonly store: AccountStore,
    private readonly api: AccountApi,
  ) {}

  /** Rejects when a step fails, after scheduling a retry. */
  readonly syncAttempts = serializeRuns(async () => {
    try {
      // Progress is fetched only after the queue is empty. Otherwise an attempt whose response
      // was lost would count in the server's progress and again as a queued attempt.
      await this.uploadQueue();
      await this.downloadHistory();
      this.store.commitChanges({ serverProgress: await this.api.getProgress() });
      this.retryTimer.resetBackoff();
      this.store.setTransientState({ isUploadDelayed: false });
    } catch (error) {
      this.retryTimer.scheduleRetry();
      this.store.setTransientState({ isUploadDelayed: true });
      throw error;
    }
  });

  syncInBackground(): void {
    this.syncAttempts().catch(() => {
      // `syncAttempts` has set `isUploadDelayed` and scheduled a retry.
    });
  }

  dispose(): void {
    this.retryTimer.dispose();
  }

  private async uploadQueue(): Promise<void> {
    const queue = listQueuedAttempts(this.store.state.attempts);
    await this.store.flushChanges();
    for (const attempt of queue) {
      await this.uploadAttempt(attempt);
    }
  }

  private async uploadAttempt(queuedAttempt: StoredAttempt): Promise<void> {
    try {
      const { attempt, progress } = await this.api.uploadAttempt(queuedAttempt);
      this.store.commitChanges({ serverProgress: progress }, [markSynced(attempt)]);
    } catch (error) {
      if (!isPermanentError(error)) {
        throw error;
      }
      this.store.commitChanges({}, [{ ...queuedAttempt, syncStatus: 'uploadFailed' }]);
    }
  }

  private async downloadHistory(): Promise<void> {
    let hasMore = true;
    while (hasMore) {
      const page = await this.api.listAttempts(this.store.state.historyCursor);
      this.store.commitChanges({ historyCursor: page.cursor }, page.attempts.map(markSynced));
      hasMore = page.hasMore;
    }
  }
}

function markSynced(attempt: Attempt): StoredAttempt {
  return { ...attempt, syncStatus: 'synced', questions: [] };
}
