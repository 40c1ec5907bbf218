import type { Notice } from '@faaji/contract/api/notices';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { refreshAll } from '../../api/client';
import { useStream } from '../../api/stream';
import { showToast } from '../../ui/toast';

const readNotice: (data: string) => Notice = JSON.parse;

/** Keeps every screen current, and shows each notice as it arrives. */
export function useLiveNotices(): void {
  useStream('GET /stream', {}, ({ event, data }) => {
    if (event === 'ready') return;
    if (event === 'changed') return void refreshAll();
    const { title, body, link } = readNotice(data);
    showToast({ icon: Bell, title, detail: body, onPress: () => router.push(link) });
  });
}
