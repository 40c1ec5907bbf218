import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect } from 'react';
import { useChange, usePages } from '../../api/client';
import { useNow } from '../../api/clock';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { Empty } from '../../ui/states';
import { NoticeRow } from './notice-row';
import { NotifyOffer } from './notify-offer';

export function NoticesScreen() {
  const notices = usePages('GET /notices', {});
  const now = useNow();
  const { mutate: markRead } = useChange('POST /notices/read');
  const unreadId = notices.data?.find(({ read }) => !read)?.id;
  useEffect(() => {
    if (unreadId) markRead({});
  }, [unreadId, markRead]);

  return (
    <Screen title="Notices" scroll={false}>
      <PagedList
        joined
        query={notices}
        header={<NotifyOffer reason="Get a notification when money or a ticket arrives." />}
        renderItem={(notice) => <NoticeRow notice={notice} now={now} />}
        empty={
          <Empty
            icon={Bell}
            title="No notices yet"
            detail="When a ticket or money arrives, or a slow payment settles, you will see it here."
            action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
          />
        }
      />
    </Screen>
  );
}
