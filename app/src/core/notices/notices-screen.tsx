import type { Notice } from '@faaji/contract/api/notices';
import { formatWhen } from '@faaji/contract/time';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useState } from 'react';
import { useChange, usePages } from '../../api/client';
import { useNow } from '../../api/clock';
import { Badge } from '../../ui/badge';
import { IconDisc } from '../../ui/icon';
import { PagedList } from '../../ui/paged-list';
import { Item } from '../../ui/rows';
import { Screen } from '../../ui/screen';
import { Empty } from '../../ui/states';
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

function NoticeRow({ notice: { title, body, link, read, createdAt }, now }: { notice: Notice; now: number }) {
  // It keeps its mark for this visit, though opening the list has marked it read.
  const [isNew] = useState(!read);
  return (
    <Item
      title={title}
      wholeTitle
      subtitle={`${body}\n${formatWhen(createdAt, now)}`}
      before={<IconDisc glyph={Bell} tone={isNew ? 'link' : 'muted'} />}
      after={isNew && <Badge label="New" />}
      onPress={() => router.push(link)}
    />
  );
}
