/** A Wednesday. Jest's fake timers start here, and drive the device's and the server's clock. */
export const START_TIME = '2027-01-06T12:00:00.000Z';

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the ISO timestamp `offsetMs` after the current fake time. */
export function getTimestamp(offsetMs = 0): string {
  return new Date(Date.now() + offsetMs).toISOString();
}

/** Moves the clock without running timers, as happens while an app is suspended. */
export function setTime(timestamp: string): void {
  jest.setSystemTime(new Date(timestamp));
}

/** Runs pending promise callbacks, and the timers that are due within `durationMs`. */
export function advanceTime(durationMs: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function flushPromises(): Promise<void> {
  return advanceTime(0);
}
