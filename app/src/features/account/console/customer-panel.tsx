import type { Customer } from '@faaji/contract/api/account';
import { formatCount, formatNaira } from '@faaji/contract/money';
import { formatPhone } from '@faaji/contract/phone';
import { formatWhen } from '@faaji/contract/time';
import { useForm } from '@tanstack/react-form';
import { useChange } from '../../../api/client';
import { useNow } from '../../../api/clock';
import { Panel } from '../../../core/console/panel';
import { PayoutForm } from '../../../core/console/payout-form';
import { ReasonField, reasonGiven } from '../../../core/console/reason-field';
import { afterSaving, SaveButton } from '../../../core/console/save-button';
import { Callout } from '../../../ui/callout';
import { bind } from '../../../ui/form';
import { Column } from '../../../ui/layout';
import { Fact } from '../../../ui/rows';
import { showToast } from '../../../ui/toast';
import { nameOf, States } from './states';

export function CustomerPanel({ customer, onClose }: { customer: Customer; onClose: () => void }) {
  const { id, phone, balanceKobo, points, devices, closedAt } = customer;
  const now = useNow();
  const times = {
    Joined: customer.createdAt,
    'PIN last reset': customer.pinResetAt,
    'Capped until': customer.cappedUntil,
    Closed: closedAt,
  };
  return (
    <Panel title="Customer" onClose={onClose}>
      <States customer={customer} />
      <Column gap={8}>
        <Fact label="Name" value={nameOf(customer)} />
        <Fact label="Phone" value={formatPhone(phone) || 'Erased'} />
        <Fact label="Balance" value={formatNaira(balanceKobo)} />
        <Fact label="Points" value={formatCount(points)} />
        <Fact label="Devices" value={formatCount(devices)} />
        {Object.entries(times).map(
          ([label, at]) => at && <Fact key={label} label={label} value={formatWhen(at, now)} />,
        )}
        <Fact label="Id" value={id} />
      </Column>
      {closedAt ? (
        balanceKobo > 0 && <Owed key={id} customer={customer} onPaid={onClose} />
      ) : (
        <FreezeForm key={id} customer={customer} />
      )}
    </Panel>
  );
}

function Owed({ customer: { id, balanceKobo }, onPaid }: { customer: Customer; onPaid: () => void }) {
  const record = useChange('POST /admin/customers/:id/payouts', afterSaving('Payout recorded', onPaid));
  return (
    <>
      <Callout tone="wait">
        This was refunded after the account closed. Once its former holder proves who they are, pay them at
        the bank and record it here.
      </Callout>
      <PayoutForm
        payableKobo={balanceKobo}
        saving={record}
        onSave={(body) => record.mutate({ params: { id }, body })}
      />
    </>
  );
}

function FreezeForm({ customer: { id, frozenByAdmin, frozenByCustomer } }: { customer: Customer }) {
  const frozen = !frozenByAdmin;
  const saving = useChange('PUT /admin/customers/:id/freeze', () =>
    showToast({ title: frozen ? 'Account frozen' : 'Freeze lifted' }),
  );
  const form = useForm({
    defaultValues: { reason: '' },
    onSubmit: ({ value: { reason }, formApi }) =>
      saving.mutate({ params: { id }, body: { frozen, reason } }, { onSuccess: () => formApi.reset() }),
  });
  return (
    <>
      <Callout>
        A freeze stops debits and ticket transfers. The customer is told of it, but not why.
        {frozenByCustomer && ' Only they can lift their own.'}
      </Callout>
      <form.Field name="reason" validators={reasonGiven}>
        {(field) => <ReasonField {...bind(field)} />}
      </form.Field>
      <SaveButton
        variant={frozen ? 'danger' : 'main'}
        label={frozen ? 'Freeze account' : 'Unfreeze account'}
        form={form}
        saving={saving}
      />
    </>
  );
}
