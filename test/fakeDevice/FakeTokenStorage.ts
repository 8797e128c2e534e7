import type { SessionCredentials, TokenStorage } from '../../src/platform/storage';

export class FakeTokenStorage implements TokenStorage {
  credentials: SessionCredentials | null = null;

  async loadCredentials(): Promise<SessionCredentials | null> {
    return this.credentials;
  }

  async saveCredentials(credentials: SessionCredentials): Promise<void> {
    this.credentials = credentials;
  }

  async clearCredentials(): Promise<void> {
    this.credentials = null;
  }
}
