import { LIMITS } from '@faaji/contract/limits';
import { formatNaira } from '@faaji/contract/money';
import { formatTime, lagosDate } from '@faaji/contract/time';
import { plural } from '@faaji/contract/words';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { usePages } from '../../../api/client';
import { serverNow } from '../../../api/clock';
import { CancelShow } from '../../../core/console/cancel-show';
import { Badge } from '../../../ui/badge';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Item, Section } from '../../../ui/rows';
import { Loaded } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { WhenField } from '../../../ui/when-field';

/** Where an admin cancels a show whose refunds are more than its store is owed. */
export function StoreShows({ storeId }: { storeId: string }) {
  const [date, setDate] = useState(() => lagosDate(serverNow()));
  const [chosenId, setChosenId] = useState<string>();
  const query = usePages('GET /admin/stores/:storeId/attendance', {
    params: { storeId },
    query: { date, limit: LIMITS.pageItems },
  });
  return (
    <Section title="Cancel a show">
      <Text variant="small" colour="muted">
        Choose its day, then the show. Refunds beyond what the store is owed become its debt.
      </Text>
      <Row>
        <WhenField label="Day" mode="date" value={date} onChange={setDate} />
      </Row>
      {query.data?.length === 0 && <Text variant="small">Nothing starts on that day.</Text>}
      <Loaded query={query}>
        {(shows) =>
          shows.map((show) => (
            <Column key={show.id}>
              <Item
                title={show.title}
                subtitle={`${formatTime(show.startsAt)} · ${plural(show.sold, 'ticket')} · ${formatNaira(show.salesKobo)}`}
                after={
                  show.cancelled ? (
                    <Badge label="Cancelled" tone="bad" />
                  ) : (
                    <Icon glyph={ChevronDown} colour="muted" />
                  )
                }
                onPress={show.cancelled ? undefined : () => setChosenId(show.id)}
              />
              {show.id === chosenId && !show.cancelled && <CancelShow show={show} />}
            </Column>
          ))
        }
      </Loaded>
    </Section>
  );
}
