import type { House } from '@faaji/contract/api/cinema-shapes';
import { formatNaira } from '@faaji/contract/money';
import { formatDateTime, formatTime } from '@faaji/contract/time';
import Armchair from 'lucide-react-native/icons/armchair';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useApi, useChange } from '../../../../api/client';
import { useNow } from '../../../../api/clock';
import { CancelShow } from '../../../../core/console/cancel-show';
import { useWorkplace } from '../../../../core/console/pages';
import { Panel } from '../../../../core/console/panel';
import { Button } from '../../../../ui/button';
import { Column, Row } from '../../../../ui/layout';
import { Fact } from '../../../../ui/rows';
import { ConfirmSheet } from '../../../../ui/sheet';
import { Loaded } from '../../../../ui/states';
import { EditShowtime } from './edit-showtime';
import { SaleStanding, SeatGauge } from './marks';

interface Props {
  showtimeId: string;
  onSeats: () => void;
  onSaved: (startsAt: string) => void;
  onClose: () => void;
}

export function ShowtimePanel({ showtimeId, onSeats, onSaved, onClose }: Props) {
  const query = useApi('GET /stores/:storeId/showtimes/:showtimeId', {
    params: { storeId: useWorkplace().id, showtimeId },
  });
  const [editing, setEditing] = useState(false);
  if (query.data && editing)
    return <EditShowtime show={query.data} onSaved={onSaved} onClose={() => setEditing(false)} />;

  return (
    <Panel title={query.data?.title ?? 'Showtime'} onClose={onClose}>
      <Loaded query={query}>
        {(show) => (
          <>
            <Row>
              <SaleStanding show={show} />
            </Row>
            <Column gap={8}>
              <Fact label="When" value={`${formatDateTime(show.startsAt)} to ${formatTime(show.endsAt)}`} />
              <Fact label="Showing in" value={`${show.screen} · ${show.format}`} />
              <Fact label="Price" value={formatNaira(show.priceKobo)} />
            </Column>
            <SeatGauge show={show} />
            <Actions show={show} onSeats={onSeats} onEdit={() => setEditing(true)} />
          </>
        )}
      </Loaded>
    </Panel>
  );
}

function Actions({ show, onSeats, onEdit }: { show: House; onSeats: () => void; onEdit: () => void }) {
  const now = useNow();
  const isOwner = useWorkplace().role === 'owner';
  if (show.cancelled) return null;
  const editable = isOwner && Date.parse(show.startsAt) > now;
  return (
    <Column gap={8}>
      {Date.parse(show.endsAt) > now && (
        <Button variant="main" icon={Armchair} label="Block or release seats" onPress={onSeats} />
      )}
      {editable && <Button icon={Pencil} label="Edit showtime" onPress={onEdit} />}
      {isOwner && (editable && show.sold === 0 ? <Withdraw show={show} /> : <CancelShow show={show} />)}
    </Column>
  );
}

function Withdraw({ show }: { show: House }) {
  const params = { storeId: useWorkplace().id, showtimeId: show.id };
  const [asking, setAsking] = useState(false);
  const withdraw = useChange('DELETE /stores/:storeId/showtimes/:showtimeId', () => setAsking(false));
  return (
    <>
      <Button variant="danger" label="Withdraw from sale" onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title="Withdraw this showtime?"
          detail={`Nobody has bought a ticket in the app. Its time on ${show.screen} becomes free.`}
          confirmLabel="Withdraw"
          progress={withdraw}
          onConfirm={() => withdraw.mutate({ params })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
