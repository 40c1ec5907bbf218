import type { House } from '@faaji/contract/api/cinema-shapes';
import { formatSeats } from '@faaji/contract/seats';
import { formatDateTime } from '@faaji/contract/time';
import { plural } from '@faaji/contract/words';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useCallback, useMemo, useState } from 'react';
import { useApi, useChange } from '../../../../api/client';
import { useNow } from '../../../../api/clock';
import { ConsoleScreen } from '../../../../core/console/console-screen';
import { useWorkplace } from '../../../../core/console/pages';
import { Button } from '../../../../ui/button';
import { Failure } from '../../../../ui/callout';
import { Card, Row } from '../../../../ui/layout';
import { Loaded } from '../../../../ui/states';
import { Text } from '../../../../ui/text';
import { size } from '../../../../ui/tokens';
import { Auditorium } from '../../seats/auditorium';
import { floorPlan } from '../../seats/floor-plan';
import { Legend } from '../../seats/seat';
import { useFollowSeats } from '../../seats/use-seating';
import { MapFrame } from '../map-frame';
import { SeatGauge } from './marks';

export function BoxOffice({ showtimeId, onClose }: { showtimeId: string; onClose: () => void }) {
  const params = { storeId: useWorkplace().id, showtimeId };
  const query = useApi('GET /stores/:storeId/showtimes/:showtimeId', { params });
  const [show, now] = [query.data, useNow()];
  const onSale = show && !show.cancelled && !show.movieWithdrawn && Date.parse(show.startsAt) > now;
  return (
    <ConsoleScreen
      title="Box office"
      subtitle={show && [show.title, formatDateTime(show.startsAt), show.screen].join(' · ')}
      actions={<Button compact icon={ChevronLeft} label="Back to the showtime" onPress={onClose} />}
    >
      {onSale && <FollowHolds id={showtimeId} onChange={query.refetch} />}
      <Loaded query={query} skeleton={[400]}>
        {(house) => <Seats house={house} />}
      </Loaded>
    </ConsoleScreen>
  );
}

/** The store's own stream tells of sales, but not of seats that customers are still choosing. */
function FollowHolds({ id, onChange }: { id: string; onChange: () => Promise<unknown> }) {
  useFollowSeats(id, onChange);
  return null;
}

function Seats({ house }: { house: House }) {
  const params = { storeId: useWorkplace().id, showtimeId: house.id };
  const plan = useMemo(() => floorPlan(house.seatMap), [house.seatMap]);
  const [tapped, setTapped] = useState<string[]>([]);
  const toggle = useCallback(
    (name: string) =>
      setTapped((seats) => (seats.includes(name) ? seats.filter((seat) => seat !== name) : [...seats, name])),
    [],
  );
  const block = useChange('POST /stores/:storeId/showtimes/:showtimeId/block', () => setTapped([]));
  const release = useChange('POST /stores/:storeId/showtimes/:showtimeId/release', () => setTapped([]));

  const blocked = new Set(house.taken.filter(({ state }) => state === 'blocked').map(({ seat }) => seat));
  const taken = new Set(house.taken.map(({ seat }) => seat).filter((seat) => !blocked.has(seat)));
  const selected = tapped.filter((seat) => !taken.has(seat));
  const actions = [
    { verb: 'Block', change: block, seats: selected.filter((seat) => !blocked.has(seat)) },
    { verb: 'Release', change: release, seats: selected.filter((seat) => blocked.has(seat)) },
  ].filter(({ seats }) => seats.length > 0);

  return (
    <Card>
      <Failure error={block.error ?? release.error} />
      <Row style={{ minHeight: size.touch }}>
        <Text variant="small" grow numberOfLines={2}>
          {selected.length > 0
            ? formatSeats(selected)
            : 'Choose free seats to block them, or blocked ones to release them.'}
        </Text>
        {actions.map(({ verb, change, seats }, index) => (
          <Button
            key={verb}
            compact
            variant={index === 0 ? 'main' : 'plain'}
            label={`${verb} ${plural(seats.length, 'seat')}`}
            busy={change.isPending}
            onPress={() => change.mutate({ params, body: { seats } })}
          />
        ))}
      </Row>
      <MapFrame plan={plan}>
        <Auditorium plan={plan} selected={selected} taken={taken} blocked={blocked} onToggle={toggle} />
      </MapFrame>
      <Legend boxOffice />
      <SeatGauge show={house} />
    </Card>
  );
}
