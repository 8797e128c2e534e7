import type { ProfileUpdate } from '../../domain/models';
import { AccountStore } from '../account/AccountStore';
import { AccountApi } from '../api/AccountApi';
import { serializeRuns } from '../serializeRuns';
import type { Preferences } from '../storage/accountRecords';

export class ProfileSync {
  constructor(
    private readonly store: AccountStore,
    private readonly api: AccountApi,
  ) {}

  /** Sends the pending preferences, if there are any, and stores the server's profile. */
  readonly syncProfile = serializeRuns(async () => {
    const { profile: profileBeforeRequest, pendingPreferences } = this.store.state;
    const profile = pendingPreferences
      ? await this.api.updateProfile(pendingPreferences)
      : await this.api.getProfile();
    // A change made during the request is newer than this response.
    if (this.store.state.profile === profileBeforeRequest) {
      this.store.commitChanges({ profile, pendingPreferences: null });
    }
  });

  /** Applies a change that the server must accept first. */
  async updateProfile(update: ProfileUpdate): Promise<void> {
    const profile = await this.api.updateProfile(update);
    this.store.commitChanges({ profile: { ...profile, ...this.store.state.pendingPreferences } });
  }

  /** Applies `preferences` at once, also offline. */
  updatePreferences(preferences: Preferences): void {
    const { profile, pendingPreferences } = this.store.state;
    this.store.commitChanges({
      profile: { ...profile, ...preferences },
      pendingPreferences: { ...pendingPreferences, ...preferences },
    });
    this.syncProfile().catch(() => {
      // `pendingPreferences` is sent again by the next synchronization.
    });
  }
}
