import type { DoorShow, Headcount } from '@faaji/contract/api/door';
import { formatCount } from '@faaji/contract/money';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import { usePages } from '../../api/client';
import { useNow } from '../../api/clock';
import { useOnline } from '../../api/connection';
import { whenAndWhere } from '../../core/console/show-marks';
import { Badge } from '../../ui/badge';
import { PagedList } from '../../ui/paged-list';
import { Item, ItemCard } from '../../ui/rows';
import { Sheet } from '../../ui/sheet';
import { Empty } from '../../ui/states';
import type { DoorStatus } from './offline/offline-door';

const CHOSEN = <Badge icon={Check} label="Chosen" />;

interface Props {
  storeId: string;
  /** The shows that can be chosen with no network. */
  listed: DoorStatus['shows'];
  chosen: DoorShow | undefined;
  onChoose: (show: DoorShow | undefined) => void;
  onClose: () => void;
}

export function ShowSheet({ storeId, listed, chosen, onChoose, onClose }: Props) {
  const now = useNow();
  const online = useOnline();
  const shows = usePages('GET /stores/:storeId/shows', { params: { storeId } });

  const anyShow = (
    <Item
      title="Any show"
      subtitle="Every good ticket for this venue"
      after={!chosen && CHOSEN}
      onPress={() => onChoose(undefined)}
    />
  );
  const row = (show: DoorShow & Headcount) => (
    <Item
      key={show.id}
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
  );

  return (
    <Sheet title="This door admits" scroll={!online} onClose={onClose}>
      {online ? (
        <PagedList
          joined
          query={shows}
          header={<ItemCard>{anyShow}</ItemCard>}
          empty={
            <Empty
              icon={CalendarClock}
              title="No shows coming up"
              detail="They appear here once they are scheduled."
            />
          }
          renderItem={row}
        />
      ) : (
        <ItemCard>
          {anyShow}
          {listed.filter(({ cancelled, endsAt }) => !cancelled && Date.parse(endsAt) > now).map(row)}
        </ItemCard>
      )}
    </Sheet>
  );
}
