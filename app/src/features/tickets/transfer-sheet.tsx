import type { Ticket } from '@faaji/contract/api/tickets';
import { formatPhone } from '@faaji/contract/phone';
import { PIN_LENGTH } from '@faaji/contract/pin';
import { useForm } from '@tanstack/react-form';
import { router } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useChange } from '../../api/client';
import { useOfflineReason } from '../../api/connection';
import { isUncertain } from '../../api/errors';
import type { Answer } from '../../api/transport';
import { Button } from '../../ui/button';
import { Failure } from '../../ui/callout';
import { IconDisc } from '../../ui/icon';
import { PinPad } from '../../ui/pin-pad';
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
  const offlineReason = useOfflineReason();
  const transfer = useChange('POST /tickets/:id/transfer', (transferred) => {
    keepTicket(transferred);
    onClose();
    router.dismissTo(`/tickets/${id}`);
  });
  const form = useForm({
    defaultValues: { pin: '' },
    onSubmit: ({ value: { pin }, formApi }) =>
      transfer.mutate(
        { params: { id }, body: { phone, pin } },
        // After a lost reply the PIN stays, since asking again is safe.
        { onError: (error) => isUncertain(error) || formApi.reset() },
      ),
  });

  return (
    <Sheet title={seat ? `Send seat ${seat} to` : 'Send this ticket to'} onClose={onClose}>
      <ItemCard>
        {name ? (
          <Item
            title={name}
            subtitle={`${formatPhone(phone)} · Can’t be undone`}
            before={<IconDisc glyph={UserCheck} tone="good" />}
          />
        ) : (
          <Item
            title={formatPhone(phone)}
            subtitle="No account yet. We’ll text them."
            before={<IconDisc glyph={MessageSquare} tone="wait" />}
          />
        )}
      </ItemCard>
      <Failure error={transfer.error} />
      <form.Field name="pin">
        {({ state: { value }, handleChange }) => (
          <>
            <PinPad value={value} onChange={handleChange} />
            <Button
              variant="main"
              label="Transfer ticket"
              busy={transfer.isPending}
              disabledBecause={offlineReason || (value.length < PIN_LENGTH && 'Enter your PIN to transfer.')}
              onPress={() => form.handleSubmit()}
            />
          </>
        )}
      </form.Field>
    </Sheet>
  );
}
