const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 120_000;

/** Schedules retries with exponential backoff. */
export class RetryTimer {
  private delayMs = INITIAL_DELAY_MS;
  private timeout: ReturnType<typeof setTimeout> | undefined;
  private isDisposed = false;

  constructor(private readonly onRetry: () => void) {}

  scheduleRetry(): void {
    clearTimeout(this.timeout);
    if (!this.isDisposed) {
      this.timeout = setTimeout(this.onRetry, this.delayMs);
      this.delayMs = Math.min(2 * this.delayMs, MAX_DELAY_MS);
    }
  }

  resetBackoff(): void {
    clearTimeout(this.timeout);
    this.delayMs = INITIAL_DELAY_MS;
  }

  dispose(): void {
    clearTimeout(this.timeout);
    this.isDisposed = true;
  }
}
