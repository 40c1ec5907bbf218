import type { Ticket } from '@faaji/contract/api/tickets';
import { router, useLocalSearchParams } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Send from 'lucide-react-native/icons/send';
import Undo from 'lucide-react-native/icons/undo-2';
import { useChange } from '../../api/client';
import { useNow } from '../../api/clock';
import { useOfflineReason } from '../../api/connection';
import { Button, IconButton } from '../../ui/button';
import { Failure } from '../../ui/callout';
import { Column } from '../../ui/layout';
import { goBack, Screen } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { showToast } from '../../ui/toast';
import { partyOf } from './order';
import { TicketFace } from './ticket-face';
import { keepTicket, useTicket, useUpcomingTickets } from './upcoming';
import { whyNotTransferable } from './words';

export function TicketScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTicket(id);
  const upcoming = useUpcomingTickets().data ?? [];
  const party = query.data ? partyOf(query.data, upcoming) : [];
  const position = party.findIndex((ticket) => ticket.id === id) + 1;
  const next = position > 0 && party.length > 1 ? party[position % party.length] : undefined;

  return (
    <Screen
      title={next ? `Ticket ${position} of ${party.length}` : 'Ticket'}
      onClose={goBack}
      action={
        next && (
          <IconButton
            icon={ChevronRight}
            label="Next ticket"
            onPress={() => router.setParams({ id: next.id })}
          />
        )
      }
      offlineNote={query.data?.status === 'active' ? 'This ticket still scans.' : undefined}
    >
      <Loaded query={query} skeleton={[160, 340]}>
        {(ticket) => <TicketFace ticket={ticket} />}
      </Loaded>
      {query.data && <Actions key={id} ticket={query.data} />}
    </Screen>
  );
}

/** Not the screen's footer, which would cover the QR code on a small phone. */
function Actions({ ticket }: { ticket: Ticket }) {
  const offlineReason = useOfflineReason();
  const now = useNow();
  const takeBack = useChange('POST /tickets/:id/take-back', (mine) => {
    keepTicket(mine);
    showToast({ title: 'The ticket is yours again', detail: 'It has a new QR code.' });
  });

  return (
    <Column gap={8} style={{ marginTop: 'auto' }}>
      <Failure error={takeBack.error} />
      {ticket.transferredTo?.waiting && (
        <Button
          icon={Undo}
          label="Take it back"
          busy={takeBack.isPending}
          disabledBecause={offlineReason}
          onPress={() => takeBack.mutate({ params: { id: ticket.id } })}
        />
      )}
      {ticket.status === 'active' && (
        <Button
          icon={Send}
          label="Transfer to a friend"
          disabledBecause={
            whyNotTransferable(ticket, now) ||
            (offlineReason && 'To transfer, reconnect before the show starts.')
          }
          onPress={() => router.push(`/tickets/${ticket.id}/transfer`)}
        />
      )}
    </Column>
  );
}
