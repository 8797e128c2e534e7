import type { Unsubscribe } from './monitors';

export interface LinkHandler {
  /** Returns the link that launched the app. */
  getInitialUrl(): Promise<string | null>;
  /** Calls `listener` with each link that opens the running app. */
  subscribe(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}
