import type { DeviceToken, Notice } from '@faaji/contract/api/notices';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

export type NotificationAccess =
  'granted' | 'unasked' | 'refused' | 'offInSettings' | 'offInBrowser' | 'unsupported';

const CHANNEL = 'notices';

Notifications.setNotificationHandler({
  async handleNotification() {
    // While it is in front, the app shows a banner of its own.
    const away = AppState.currentState !== 'active';
    return { shouldShowBanner: away, shouldPlaySound: away, shouldShowList: true, shouldSetBadge: false };
  },
});

function accessFrom(permission: Notifications.NotificationPermissionsStatus): NotificationAccess {
  if (permission.granted) return 'granted';
  if (permission.status === Notifications.PermissionStatus.UNDETERMINED) return 'unasked';
  return permission.canAskAgain ? 'refused' : 'offInSettings';
}

/** Android shows neither a notification nor its question until there is a channel. */
async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(CHANNEL, { name: 'Money, tickets and orders', importance });
}

export const notificationAccess = async (): Promise<NotificationAccess> =>
  accessFrom(await Notifications.getPermissionsAsync());

export async function askForNotifications(): Promise<NotificationAccess> {
  await openChannel();
  return accessFrom(await Notifications.requestPermissionsAsync());
}

export async function showNotification({ id, title, body, link }: Notice): Promise<void> {
  await openChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { link } },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
  });
}

export const clearNotifications = (): Promise<void> => Notifications.dismissAllNotificationsAsync();

/** Hears each tap, and the one that started the app, until the returned function is called. */
export function onNotificationTap(open: (link: string) => void): () => void {
  function hear(response: Notifications.NotificationResponse | null) {
    const link = response?.notification.request.content.data?.link;
    Notifications.clearLastNotificationResponse();
    if (typeof link === 'string') open(link);
  }
  hear(Notifications.getLastNotificationResponse());
  const taps = Notifications.addNotificationResponseReceivedListener(hear);
  return () => taps.remove();
}

/** Fails on a phone without Google's or Apple's push service. */
export async function deviceToken(): Promise<DeviceToken | undefined> {
  const token = await Notifications.getDevicePushTokenAsync();
  return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: String(token.data) };
}
