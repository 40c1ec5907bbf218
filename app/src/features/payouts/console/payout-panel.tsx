import type { Payee } from '@faaji/contract/api/payouts';
import { LIMITS } from '@faaji/contract/limits';
import { formatNaira, parseNaira, typedNaira } from '@faaji/contract/money';
import { valueOf } from '@faaji/contract/parsed';
import { useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useChange, usePages } from '../../../api/client';
import { Panel } from '../../../core/console/panel';
import { ReasonField, reasonGiven } from '../../../core/console/reason-field';
import { SaveButton } from '../../../core/console/save-button';
import { Callout } from '../../../ui/callout';
import { Field } from '../../../ui/field';
import { AmountField } from '../../../ui/fields';
import { bind, checkedBy, required } from '../../../ui/form';
import { showToast } from '../../../ui/toast';
import { PayoutList } from './payout-list';

interface Props {
  store: Payee;
  onClose: () => void;
}

export function PayoutPanel({ store, onClose }: Props) {
  const payouts = usePages('GET /admin/stores/:storeId/payouts', { params: { storeId: store.id } });
  return (
    <Panel title={store.name} onClose={onClose}>
      {store.payableKobo > 0 ? (
        <PayoutForm store={store} onClose={onClose} />
      ) : (
        <Callout>
          {store.owedKobo < 0
            ? `This store owes ${formatNaira(-store.owedKobo)}, which comes off its next sales.`
            : 'Nothing is payable now. A sale is payable the next day, and a ticket the day after its show.'}
        </Callout>
      )}
      <PayoutList query={payouts} />
    </Panel>
  );
}

function PayoutForm({ store, onClose }: Props) {
  const parseAmount = (typed: string) => parseNaira(typed, { minKobo: 1, maxKobo: store.payableKobo });
  const record = useChange('POST /admin/stores/:storeId/payouts', ({ amountKobo }) => {
    showToast({ title: 'Payout recorded', detail: `${formatNaira(amountKobo)} to ${store.name}` });
    onClose();
  });
  // The amount that went to the bank must not change under the admin's hands.
  const [defaultValues] = useState({ amount: typedNaira(store.payableKobo), bankReference: '', reason: '' });
  const form = useForm({
    defaultValues,
    onSubmit: ({ value: { amount, ...rest } }) =>
      record.mutate({
        params: { storeId: store.id },
        body: { ...rest, amountKobo: valueOf(parseAmount(amount)) },
      }),
  });
  const amountKobo = useStore(form.store, ({ values }) => parseNaira(values.amount).value);

  return (
    <>
      {store.suspended && <Callout tone="wait">This store is suspended.</Callout>}
      <form.Field name="amount" validators={checkedBy(parseAmount)}>
        {(field) => <AmountField hint={`Up to ${formatNaira(store.payableKobo)}`} {...bind(field)} />}
      </form.Field>
      <form.Field name="bankReference" validators={required('Enter the bank’s reference.')}>
        {(field) => (
          <Field
            label="Bank reference"
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={LIMITS.nameLength}
            {...bind(field)}
          />
        )}
      </form.Field>
      <form.Field name="reason" validators={reasonGiven}>
        {(field) => <ReasonField {...bind(field)} />}
      </form.Field>
      <SaveButton
        label={amountKobo ? `Record ${formatNaira(amountKobo)}` : 'Record payout'}
        form={form}
        saving={record}
      />
    </>
  );
}
