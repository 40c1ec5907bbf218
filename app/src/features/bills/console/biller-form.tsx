import type { Biller } from '@faaji/contract/api/bills';
import { BILL_RANGE, BILL_SERVICES } from '@faaji/contract/bills';
import { LIMITS } from '@faaji/contract/limits';
import { parseNaira, typedNaira } from '@faaji/contract/money';
import { valueOf } from '@faaji/contract/parsed';
import { parseProviderCode } from '@faaji/contract/plans';
import { useForm, useStore } from '@tanstack/react-form';
import { useChange } from '../../../api/client';
import { ProviderCodeField } from '../../../core/console/plan-form';
import { ReasonField, reasonGiven } from '../../../core/console/reason-field';
import { SaveButton } from '../../../core/console/save-button';
import { Checkbox, Choice } from '../../../ui/choice';
import { Field } from '../../../ui/field';
import { AmountField } from '../../../ui/fields';
import { bind, checkedBy, required } from '../../../ui/form';
import { SERVICE_LOOKS } from '../services';

const parseAmount = (typed: string) => parseNaira(typed, BILL_RANGE);

const BLANK = { name: '', code: '', area: '', service: 'prepaid', onSale: true, ...BILL_RANGE } as const;

function valuesOf({ name, code, area, service, onSale, minKobo, maxKobo }: Pick<Biller, keyof typeof BLANK>) {
  return {
    name,
    code,
    area,
    service,
    onSale,
    min: typedNaira(minKobo),
    max: typedNaira(maxKobo),
    reason: '',
  };
}

export function BillerForm({ biller, onSaved }: { biller?: Biller; onSaved: () => void }) {
  const adding = useChange('POST /admin/billers', onSaved);
  const editing = useChange('PUT /admin/billers/:id', onSaved);
  const form = useForm({
    defaultValues: valuesOf(biller ?? BLANK),
    onSubmit({ value: { min, max, ...rest } }) {
      const range =
        rest.service === 'internet'
          ? BILL_RANGE
          : { minKobo: valueOf(parseAmount(min)), maxKobo: valueOf(parseAmount(max)) };
      const body = { ...rest, ...range };
      if (biller) editing.mutate({ params: { id: biller.id }, body });
      else adding.mutate({ body });
    },
  });
  const { service, onSale } = useStore(form.store, ({ values }) => values);

  return (
    <>
      <Choice
        label="Service"
        options={BILL_SERVICES}
        nameOf={(option) => SERVICE_LOOKS[option].label}
        value={service}
        onChange={(option) => form.setFieldValue('service', option)}
      />
      <form.Field name="name" validators={required('Enter a name.')}>
        {(field) => <Field label="Name" maxLength={LIMITS.nameLength} {...bind(field)} />}
      </form.Field>
      <form.Field name="area">
        {(field) => <Field label="Area served" maxLength={LIMITS.nameLength} {...bind(field)} />}
      </form.Field>
      <form.Field name="code" validators={checkedBy(parseProviderCode)}>
        {(field) => <ProviderCodeField {...bind(field)} />}
      </form.Field>
      {service !== 'internet' && (
        <>
          <form.Field name="min" validators={checkedBy(parseAmount)}>
            {(field) => <AmountField label="Smallest amount" {...bind(field)} />}
          </form.Field>
          <form.Field name="max" validators={checkedBy(parseAmount)}>
            {(field) => <AmountField label="Largest amount" {...bind(field)} />}
          </form.Field>
        </>
      )}
      <Checkbox
        label="On sale to customers"
        value={onSale}
        onChange={(value) => form.setFieldValue('onSale', value)}
      />
      <form.Field name="reason" validators={reasonGiven}>
        {(field) => <ReasonField {...bind(field)} />}
      </form.Field>
      <SaveButton label="Save biller" form={form} saving={biller ? editing : adding} />
    </>
  );
}
