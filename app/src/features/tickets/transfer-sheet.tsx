import type { Ticket } from '@faaji/contract/api/tickets';
import { formatPhone } from '@faaji/contract/phone';
import { router } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useChange } from '../../api/client';
import type { Answer } from '../../api/transport';
import { Avatar } from '../../core/avatar';
import { PinForm } from '../../core/pin/pin-form';
import { useRestrictions } from '../../core/restrictions/use-restrictions';
import { IconDisc } from '../../ui/icon';
import { Item, ItemCard } from '../../ui/rows';
import { Sheet } from '../../ui/sheet';
import { keepTicket } from './upcoming';

interface Props {
  ticket: Ticket;
  recipient: Answer<'GET /recipients'>;
  onClose: () => void;
}

/** Shows whose number it is, then takes the PIN. */
export function TransferSheet({ ticket: { id, seat }, recipient: { name, phone }, onClose }: Props) {
  const { whyNotTransfer } = useRestrictions();
  const transfer = useChange('POST /tickets/:id/transfer', keepTicket);
  function onSuccess() {
    onClose();
    router.dismissTo(`/tickets/${id}`);
  }

  return (
    <Sheet title={seat ? `Send seat ${seat} to` : 'Send this ticket to'} onClose={onClose}>
      <ItemCard>
        {name ? (
          <Item
            title={name}
            subtitle={`${formatPhone(phone)} · Can’t be undone`}
            before={<Avatar name={name} />}
          />
        ) : (
          <Item
            title={formatPhone(phone)}
            subtitle="No account yet. We’ll text them."
            before={<IconDisc glyph={MessageSquare} tone="wait" />}
          />
        )}
      </ItemCard>
      <PinForm
        label="Transfer ticket"
        disabledBecause={whyNotTransfer()}
        onSubmit={(pin) => transfer.mutateAsync({ params: { id }, body: { phone, pin } }, { onSuccess })}
      />
    </Sheet>
  );
}
