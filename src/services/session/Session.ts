import { createStore } from 'zustand/vanilla';

import type { Profile } from '../../domain/models';
import type { AppDependencies } from '../../platform/dependencies';
import type { SessionCredentials } from '../../platform/storage';
import { Account } from '../account/Account';
import { AccountStore } from '../account/AccountStore';
import { AccountApi } from '../api/AccountApi';
import type { SignInResponse } from '../api/SignInApi';
import { RecordStorage } from '../storage/RecordStorage';
import { loadAccount } from '../storage/accountRecords';
import { loadBank } from '../storage/bankRecords';

export type SessionEndReason = 'signedOut' | 'expired' | 'deleted';

export type SessionState =
  | { status: 'loading' | 'storageFailed' }
  | { status: 'signedOut'; endReason: SessionEndReason | null }
  | { status: 'signedIn'; account: Account };

/** Opens and closes the device's one signed-in account. */
export class Session {
  readonly observable = createStore<SessionState>(() => ({ status: 'loading' }));

  constructor(private readonly dependencies: AppDependencies) {}

  async restoreSession(): Promise<void> {
    try {
      // Unreadable credentials count as none, since signing in again replaces them.
      const credentials = await this.dependencies.tokenStorage.loadCredentials().catch(() => null);
      if (credentials) {
        await this.openAccount(credentials, null);
      } else {
        this.setState({ status: 'signedOut', endReason: null });
      }
    } catch {
      this.setState({ status: 'storageFailed' });
    }
  }

  async startSession({ sessionToken, profile }: SignInResponse): Promise<void> {
    const credentials = { userId: profile.id, sessionToken };
    await this.dependencies.tokenStorage.saveCredentials(credentials);
    await this.openAccount(credentials, profile);
  }

  async signOut(account: Account): Promise<void> {
    await this.endSession(account, 'signedOut');
    account.api.signOut().catch(() => {
      // The device no longer has the token, and the server expires idle sessions.
    });
  }

  async deleteAccount(account: Account): Promise<void> {
    await account.api.deleteAccount();
    await this.endSession(account, 'deleted');
  }

  /** Stops the account's background work without signing out. */
  async close(): Promise<void> {
    await this.getAccount()?.close();
  }

  private async openAccount(
    credentials: SessionCredentials,
    profile: Profile | null,
  ): Promise<void> {
    const storage = new RecordStorage(this.dependencies.storage, `users/${credentials.userId}`);
    const storedAccount = await loadAccount(storage, profile);
    if (!storedAccount) {
      // The iOS keychain keeps the credentials after an uninstall has removed the records.
      await this.dependencies.tokenStorage.clearCredentials();
      this.setState({ status: 'signedOut', endReason: null });
      return;
    }
    const store = new AccountStore(storage, storedAccount, await loadBank(storage));
    const api = new AccountApi(this.dependencies, credentials.sessionToken, error =>
      this.endSession(account, error.code === 'account_deleted' ? 'deleted' : 'expired'),
    );
    const account: Account = new Account(store, api, this.dependencies);
    store.commitChanges({ profile: storedAccount.profile });
    this.setState({ status: 'signedIn', account });
    account.syncAccount();
  }

  /** Keeps the user's records, with any queued attempt, unless the account was deleted. */
  private async endSession(account: Account, endReason: SessionEndReason): Promise<void> {
    if (account !== this.getAccount()) {
      return;
    }
    this.setState({ status: 'signedOut', endReason });
    try {
      await account.close();
      if (endReason === 'deleted') {
        await account.store.storage.removeAllRecords();
      }
      await this.dependencies.tokenStorage.clearCredentials();
    } catch {
      this.setState({ status: 'storageFailed' });
    }
    await this.dependencies.reminders.cancelReminder().catch(() => {
      // The next session replaces or cancels the reminder.
    });
  }

  private getAccount(): Account | null {
    const state = this.observable.getState();
    return state.status === 'signedIn' ? state.account : null;
  }

  private setState(state: SessionState): void {
    this.observable.setState(state, true);
  }
}
