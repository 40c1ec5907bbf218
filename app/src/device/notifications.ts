import type { DeviceToken, Notice } from '@faaji/contract/api/notices';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { takeTurns } from './turns';

export type NotificationAccess =
  'granted' | 'unasked' | 'refused' | 'offInSettings' | 'offInBrowser' | 'unsupported';

/** `inMs` counts from now, so a phone whose clock is wrong still reminds on time. */
export type Reminder = Pick<Notice, 'id' | 'title' | 'body' | 'link'> & { inMs: number };

const CHANNEL = 'notices';
const REMINDER = 'reminder:';
/** iOS keeps no more than this. */
const MOST_REMINDERS = 64;

const inTurn = takeTurns();

Notifications.setNotificationHandler({
  async handleNotification() {
    // While it is in front, the app shows a banner of its own.
    const away = AppState.currentState !== 'active';
    return { shouldShowBanner: away, shouldPlaySound: away, shouldShowList: true, shouldSetBadge: false };
  },
});

/** `status` is no guide: Android says `denied` before it has ever asked. */
function accessFrom(
  { granted, canAskAgain }: Notifications.NotificationPermissionsStatus,
  ifAskable: 'unasked' | 'refused',
): NotificationAccess {
  if (granted) return 'granted';
  return canAskAgain ? ifAskable : 'offInSettings';
}

/** Android shows neither a notification nor its question until there is a channel. */
async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(CHANNEL, { name: 'Money, tickets and orders', importance });
}

export const notificationAccess = async (): Promise<NotificationAccess> =>
  accessFrom(await Notifications.getPermissionsAsync(), 'unasked');

export async function askForNotifications(): Promise<NotificationAccess> {
  await openChannel();
  return accessFrom(await Notifications.requestPermissionsAsync(), 'refused');
}

export async function showNotification({ id, title, body, link }: Notice): Promise<void> {
  await openChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { link }, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
  });
}

export const canRemind: boolean = true;

/** Replaces the reminders that the phone holds with these, soonest first. They need no network to show. */
export const setReminders = (reminders: Reminder[]): void =>
  inTurn(async () => {
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (identifier.startsWith(REMINDER)) await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    await openChannel();
    for (const { id, title, body, link, inMs } of reminders.slice(0, MOST_REMINDERS)) {
      await Notifications.scheduleNotificationAsync({
        identifier: REMINDER + id,
        content: { title, body, data: { link }, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: Date.now() + inMs,
          channelId: CHANNEL,
        },
      });
    }
  });

/** Those that are showing, and those still to come. */
export async function clearNotifications(): Promise<void> {
  setReminders([]);
  await Notifications.dismissAllNotificationsAsync();
}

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
