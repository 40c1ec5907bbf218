import type { DeviceToken, Notice } from '@faaji/contract/api/notices';
import type { NotificationAccess, Reminder } from './notifications';

const ACCESS = { granted: 'granted', default: 'unasked', denied: 'offInBrowser' } as const;

// Chrome on Android has the class, but refuses to construct it.
const supported = 'Notification' in window && !/Android.*Chrome/.test(navigator.userAgent);

const shown = new Set<Notification>();
let onTap: ((link: string) => void) | undefined;

export const notificationAccess = async (): Promise<NotificationAccess> =>
  supported ? ACCESS[Notification.permission] : 'unsupported';

export const askForNotifications = async (): Promise<NotificationAccess> =>
  ACCESS[await Notification.requestPermission()];

export async function showNotification({ id, title, body, link }: Notice): Promise<void> {
  // While it is in front, the app shows a banner of its own.
  if (document.hasFocus()) return;
  // With the tag, several tabs show one between them.
  const notification = new Notification(title, { body, tag: id });
  shown.add(notification);
  notification.addEventListener('close', () => shown.delete(notification));
  notification.addEventListener('click', () => {
    window.focus();
    notification.close();
    onTap?.(link);
  });
}

/** A browser cannot show anything once its page has closed. */
export const canRemind = false;

export function setReminders(_reminders: Reminder[]): void {}

export async function clearNotifications(): Promise<void> {
  for (const notification of shown) notification.close();
}

export function onNotificationTap(open: (link: string) => void): () => void {
  onTap = open;
  return () => (onTap = undefined);
}

/** A browser has no push token. */
export const deviceToken = async (): Promise<DeviceToken | undefined> => undefined;
