export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of `entries` or none of them. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface SessionCredentials {
  userId: string;
  sessionToken: string;
}

/** Encrypted storage for the current session. */
export interface TokenStorage {
  loadCredentials(): Promise<SessionCredentials | null>;
  saveCredentials(credentials: SessionCredentials): Promise<void>;
  clearCredentials(): Promise<void>;
}
