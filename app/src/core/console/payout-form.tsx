import type { PayoutDraft } from '@faaji/contract/api/payouts';
import { LIMITS } from '@faaji/contract/limits';
import { formatNaira, parseNaira, typedNaira } from '@faaji/contract/money';
import { valueOf } from '@faaji/contract/parsed';
import { useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { Field } from '../../ui/field';
import { AmountField } from '../../ui/fields';
import { bind, checkedBy, required } from '../../ui/form';
import { ReasonField, reasonGiven } from './reason-field';
import { type Progress, SaveButton } from './save-button';

interface Props {
  payableKobo: number;
  onSave: (payout: PayoutDraft) => void;
  /** The mutation that `onSave` starts. */
  saving: Progress;
}

/** Records a transfer that an admin has made at the bank. */
export function PayoutForm({ payableKobo, onSave, saving }: Props) {
  // The amount that went to the bank must not change under the admin's hands.
  const [defaultValues] = useState({ amount: typedNaira(payableKobo), bankReference: '', reason: '' });
  const form = useForm({
    defaultValues,
    onSubmit: ({ value: { amount, ...rest } }) =>
      onSave({ ...rest, amountKobo: valueOf(parseNaira(amount)) }),
  });
  const amountKobo = useStore(form.store, ({ values }) => parseNaira(values.amount).value);

  return (
    <>
      <form.Field name="amount" validators={checkedBy(parseNaira)}>
        {(field) => <AmountField hint={`Up to ${formatNaira(payableKobo)}`} {...bind(field)} />}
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
        saving={saving}
      />
    </>
  );
}
