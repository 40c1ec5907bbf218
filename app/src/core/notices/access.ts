import { focusManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { askForNotifications, type NotificationAccess, notificationAccess } from '../../device/notifications';

export const useNotificationAccess = create<{ access?: NotificationAccess }>(() => ({}));

const note = (access: NotificationAccess) => useNotificationAccess.setState({ access });

export const askToNotify = (): Promise<void> => askForNotifications().then(note);

/** Checks now, and again each time the app returns, which may be from Settings. */
export function watchNotificationAccess(): () => void {
  const check = () => void notificationAccess().then(note);
  check();
  return focusManager.subscribe(check);
}
