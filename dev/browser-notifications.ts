import type {
  LocalNotification,
  NotificationPermission,
  NotificationService,
} from '../src/device/notification-service';
import { showBrowserConfirmation } from './browser-confirmation';

// setTimeout fires at once for a longer delay.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

const tapListeners = new Set<(data: unknown) => void>();
const timeoutIds: number[] = [];

async function getPermission(): Promise<NotificationPermission> {
  const permission = 'Notification' in window ? Notification.permission : 'denied';
  return permission === 'default' ? 'undetermined' : permission;
}

function showNotification({ id, title, body, url }: LocalNotification): void {
  new Notification(title, { body, tag: id }).addEventListener('click', () => {
    window.focus();
    tapListeners.forEach((listener) => listener({ url }));
  });
}

async function replaceSchedule(notifications: LocalNotification[]): Promise<void> {
  timeoutIds.splice(0).forEach((timeoutId) => window.clearTimeout(timeoutId));
  for (const notification of notifications) {
    const delayMs = notification.triggerAt.getTime() - Date.now();
    if (delayMs > 0 && delayMs <= MAX_TIMEOUT_MS) {
      timeoutIds.push(window.setTimeout(() => showNotification(notification), delayMs));
    }
  }
}

/** Shows reminders as browser notifications while the tab is open. It receives no push messages. */
export const browserNotifications: NotificationService = {
  getPermission,
  requestPermission: () => Notification.requestPermission().then(getPermission),
  openSystemSettings: async () => {
    await showBrowserConfirmation({
      title: 'Allow notifications',
      message: 'In the preview, allow them in the site settings beside the address bar.',
      confirmLabel: 'OK',
    });
  },
  getPushToken: async () => null,
  replaceSchedule,
  clearNotifications: () => replaceSchedule([]),
  addReceivedListener: () => () => undefined,
  addTapListener: (listener) => {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
