import type { Notice } from '@faaji/contract/api/notices';
import { router, usePathname } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useEffectEvent, useRef } from 'react';
import { api, refreshSoon } from '../../api/client';
import { useOnline } from '../../api/connection';
import { useStream } from '../../api/stream';
import {
  clearNotifications,
  deviceToken,
  onNotificationTap,
  showNotification,
} from '../../device/notifications';
import { showToast } from '../../ui/toast';
import { useSession } from '../session';
import { useNotificationAccess, watchNotificationAccess } from './access';
import { openInbox } from './inbox';

const open = (link: string) => router.navigate(link);

/** A receipt and an order's tracker tell their own news, which a banner would only cover. */
const isOnScreen = ({ type, link }: Notice, pathname: string) =>
  link === pathname && (type === 'payment_settled' || type === 'order_status');

function announce(notices: Notice[], more: boolean, pathname: string): void {
  const [newest] = notices;
  if (!newest) return;
  const several = {
    title: `${notices.length}${more ? '+' : ''} new notices`,
    body: `Latest: ${newest.title}`,
    link: '/notices',
  };
  const { title, body, link } = notices.length > 1 ? several : newest;
  if (!notices.every((notice) => isOnScreen(notice, pathname)))
    showToast({ icon: Bell, title, detail: body, onPress: () => open(link) });
  if (useNotificationAccess.getState().access === 'granted')
    void Promise.allSettled(notices.map(showNotification));
}

async function registerDevice(): Promise<void> {
  const body = await deviceToken();
  if (body) await api('PUT /me/device-token', { body });
}

useSession.subscribe(({ me }, before) => {
  if (before.me && !me) void clearNotifications();
});

/** Keeps every screen current, and shows each notice as it arrives. */
export function useLiveNotices(): void {
  const mayNotify = useNotificationAccess().access === 'granted';
  const online = useOnline();
  const inbox = useRef<ReturnType<typeof openInbox>>(undefined);
  const pathname = usePathname();
  const hear = useEffectEvent((notices: Notice[], more: boolean) => announce(notices, more, pathname));

  useEffect(() => watchNotificationAccess(), []);
  useEffect(() => onNotificationTap(open), []);
  useEffect(() => {
    const opened = (inbox.current = openInbox((notices, more) => hear(notices, more)));
    return () => opened.close();
  }, []);
  useEffect(() => {
    // Notices do not depend on the token, so a phone that has none loses nothing.
    if (mayNotify && online) registerDevice().catch(() => undefined);
  }, [mayNotify, online]);

  useStream('GET /stream', { inBackground: mayNotify }, async ({ event }) => {
    const hadNews = inbox.current?.check();
    // What happened before the stream opened may still be newer than the screen.
    if (event !== 'ready' || (await hadNews)) refreshSoon();
  });
}
