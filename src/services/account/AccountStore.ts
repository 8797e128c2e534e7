import { createStore, type StoreApi } from 'zustand/vanilla';

import { serializeRuns } from '../serializeRuns';
import { RecordStorage } from '../storage/RecordStorage';
import {
  type AccountRecords,
  getAttemptKey,
  type StoredAccount,
  type StoredAttempt,
} from '../storage/accountRecords';
import type { QuestionBank } from '../storage/bankRecords';

/** State that `AccountStore` does not write to storage. */
interface TransientState {
  bank: QuestionBank | null;
  /** The bank that the offline download holds. */
  downloadedBank: QuestionBank | null;
  /** From 0 to 1 during a download. */
  downloadFraction: number | null;
  syncState: 'syncing' | 'succeeded' | 'failed';
  isUploadDelayed: boolean;
  hasWriteFailed: boolean;
}

/** `attempts` is ordered oldest first. */
export type AccountState = StoredAccount & TransientState;

/** One account's observable state, written through to the device. */
export class AccountStore {
  readonly observable: StoreApi<AccountState>;
  private unsavedRecords: Record<string, unknown> = {};

  constructor(
    readonly storage: RecordStorage,
    account: StoredAccount,
    downloadedBank: QuestionBank | null,
  ) {
    this.observable = createStore<AccountState>(() => ({
      ...account,
      attempts: mergeAttempts([], account.attempts),
      bank: downloadedBank,
      downloadedBank,
      downloadFraction: null,
      syncState: 'syncing',
      isUploadDelayed: false,
      hasWriteFailed: false,
    }));
  }

  get state(): AccountState {
    return this.observable.getState();
  }

  setTransientState(changes: Partial<TransientState>): void {
    this.observable.setState(changes);
  }

  /** Applies `records` and `attempts` to the state at once, and saves them in one atomic write. */
  commitChanges(records: Partial<AccountRecords>, attempts: StoredAttempt[] = []): void {
    this.observable.setState({
      ...records,
      attempts: mergeAttempts(this.state.attempts, attempts),
    });
    const attemptRecords = Object.fromEntries(
      attempts.map(attempt => [getAttemptKey(attempt), attempt]),
    );
    this.unsavedRecords = { ...this.unsavedRecords, ...records, ...attemptRecords };
    this.flushChanges();
  }

  /** Never rejects: a failure sets `hasWriteFailed`, and its records join the next write. */
  readonly flushChanges = serializeRuns(async () => {
    const records = this.unsavedRecords;
    if (Object.keys(records).length === 0) {
      return;
    }
    this.unsavedRecords = {};
    try {
      await this.storage.writeRecords(records);
      this.setTransientState({ hasWriteFailed: false });
    } catch {
      this.unsavedRecords = { ...records, ...this.unsavedRecords };
      this.setTransientState({ hasWriteFailed: true });
    }
  });
}

function mergeAttempts(
  attempts: StoredAttempt[],
  changedAttempts: StoredAttempt[],
): StoredAttempt[] {
  if (changedAttempts.length === 0) {
    return attempts;
  }
  const changedIds = new Set(changedAttempts.map(attempt => attempt.id));
  return [...attempts.filter(attempt => !changedIds.has(attempt.id)), ...changedAttempts].sort(
    (first, second) =>
      Date.parse(first.submittedAt) - Date.parse(second.submittedAt) ||
      (first.id < second.id ? -1 : 1),
  );
}
