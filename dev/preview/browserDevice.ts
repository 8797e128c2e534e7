import type { LinkHandler } from '../../src/platform/links';
import type { NetworkMonitor } from '../../src/platform/monitors';
import type { ReminderScheduler } from '../../src/platform/reminders';

export const browserNetwork: NetworkMonitor = {
  isOnline: () => navigator.onLine,
  subscribe(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), {
        signal: controller.signal,
      });
    }
    return () => controller.abort();
  },
};

/** Opening the preview at `/auth/link?token=...` acts as the sign-in link. */
export const browserLinks: LinkHandler = {
  getInitialUrl: async () => window.location.href,
  subscribe: () => () => {},
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  openSystemSettings: async () => console.info('A phone opens its system settings here.'),
};

/** Logs the reminder that a phone would schedule. */
export function createConsoleReminders(isPermitted: boolean): ReminderScheduler {
  return {
    hasPermission: async () => isPermitted,
    requestPermission: async () => isPermitted,
    scheduleReminder: async reminder => console.info('Scheduled the daily reminder', reminder),
    cancelReminder: async () => {},
  };
}
