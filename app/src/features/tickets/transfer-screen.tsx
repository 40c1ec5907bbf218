import { parseOtherPhone } from '@faaji/contract/phone';
import { formatWhen } from '@faaji/contract/time';
import { useForm } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { Keyboard } from 'react-native';
import { api } from '../../api/client';
import { useNow } from '../../api/clock';
import { useOfflineReason } from '../../api/connection';
import { ContactField } from '../../core/contacts/contact-field';
import { useRestrictions } from '../../core/restrictions/use-restrictions';
import { useMe } from '../../core/session';
import { Button } from '../../ui/button';
import { Callout, Failure } from '../../ui/callout';
import { bind, checkedBy } from '../../ui/form';
import { Card } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Loaded } from '../../ui/states';
import { TicketSummary } from './ticket-card';
import { TransferSheet } from './transfer-sheet';
import { useTicket } from './upcoming';
import { placeOf, whyNotTransferable } from './words';

export function TransferScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTicket(id);
  const me = useMe();
  const now = useNow();
  const offlineReason = useOfflineReason();
  const { whyNotTransfer } = useRestrictions();
  const disabledBecause =
    (query.data && whyNotTransferable(query.data, now)) || whyNotTransfer() || offlineReason;

  const lookUp = useMutation({ mutationFn: (phone: string) => api('GET /recipients', { query: { phone } }) });
  const form = useForm({
    defaultValues: { phone: '' },
    onSubmit({ value }) {
      Keyboard.dismiss();
      if (!disabledBecause) lookUp.mutate(value.phone);
    },
  });

  const parseFriend = (typed: string) => parseOtherPhone(typed, me.phone);

  return (
    <Screen
      title="Transfer ticket"
      footer={
        query.data && (
          <Button
            variant="main"
            label="Review transfer"
            busy={lookUp.isPending}
            disabledBecause={disabledBecause}
            onPress={() => form.handleSubmit()}
          />
        )
      }
    >
      <Loaded query={query} skeleton={[90, 76]}>
        {(ticket) => (
          <>
            <Card padding={12}>
              <TicketSummary
                ticket={ticket}
                lead={formatWhen(ticket.startsAt, now)}
                detail={placeOf(ticket)}
              />
            </Card>
            <form.Field name="phone" validators={checkedBy(parseFriend)}>
              {(field) => <ContactField {...bind(field)} label="Friend’s phone number" />}
            </form.Field>
            <Failure error={lookUp.error} />
            <Callout>
              Your friend gets a new QR code, and yours stops working. They don’t need an account yet.
            </Callout>
            {lookUp.data && <TransferSheet ticket={ticket} recipient={lookUp.data} onClose={lookUp.reset} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
