import type { DoorShow } from '@faaji/contract/api/door';
import { formatCount } from '@faaji/contract/money';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import { usePages } from '../../api/client';
import { useNow } from '../../api/clock';
import { Badge } from '../../ui/badge';
import { PagedList } from '../../ui/paged-list';
import { Item, ItemCard } from '../../ui/rows';
import { Sheet } from '../../ui/sheet';
import { Empty } from '../../ui/states';
import { whenAndWhere } from './words';

const CHOSEN = <Badge icon={Check} label="Chosen" />;

interface Props {
  storeId: string;
  chosen: DoorShow | undefined;
  onChoose: (show: DoorShow | undefined) => void;
  onClose: () => void;
}

export function ShowSheet({ storeId, chosen, onChoose, onClose }: Props) {
  const now = useNow();
  const shows = usePages('GET /stores/:storeId/shows', { params: { storeId } });
  return (
    <Sheet title="This door admits" scroll={false} onClose={onClose}>
      <PagedList
        joined
        query={shows}
        header={
          <ItemCard>
            <Item
              title="Any show"
              subtitle="Every good ticket for this venue"
              after={!chosen && CHOSEN}
              onPress={() => onChoose(undefined)}
            />
          </ItemCard>
        }
        empty={
          <Empty
            icon={CalendarClock}
            title="No shows coming up"
            detail="They appear here once they are scheduled."
          />
        }
        renderItem={(show) => (
          <Item
            title={show.title}
            subtitle={whenAndWhere(show, now)}
            after={
              show.id === chosen?.id ? (
                CHOSEN
              ) : (
                <Badge tone="muted" label={`${formatCount(show.admitted)} of ${formatCount(show.sold)} in`} />
              )
            }
            onPress={() => onChoose(show)}
          />
        )}
      />
    </Sheet>
  );
}
