import type { Biller } from '@faaji/contract/api/bills';
import { BILL_RANGE, BILL_SERVICES } from '@faaji/contract/bills';
import { formatNaira } from '@faaji/contract/money';
import { valueOf } from '@faaji/contract/parsed';
import { useForm, useStore } from '@tanstack/react-form';
import { useChange } from '../../../api/client';
import { Checkbox, Choice } from '../../../ui/choice';
import { Field } from '../../../ui/field';
import { bind } from '../../../ui/form';
import { SERVICE_LOOKS } from '../services';
import { INPUTS, parsePrice, Save } from './form-parts';

const BLANK = { name: '', code: '', area: '', service: 'prepaid', onSale: true, ...BILL_RANGE } as const;

function valuesOf({ name, code, area, service, onSale, minKobo, maxKobo }: Pick<Biller, keyof typeof BLANK>) {
  return {
    name,
    code,
    area,
    service,
    onSale,
    min: formatNaira(minKobo),
    max: formatNaira(maxKobo),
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
          : { minKobo: valueOf(parsePrice(min)), maxKobo: valueOf(parsePrice(max)) };
      const body = { ...rest, ...range };
      if (biller) editing.mutate({ params: { id: biller.id }, body });
      else adding.mutate({ body });
    },
  });
  const { service, onSale } = useStore(form.store, ({ values }) => values);

  const textField = (name: Exclude<keyof typeof INPUTS, 'price'>) => (
    <form.Field key={name} name={name} validators={INPUTS[name].validators}>
      {(field) => <Field {...INPUTS[name].props} {...bind(field)} />}
    </form.Field>
  );

  return (
    <>
      <Choice
        label="Service"
        options={BILL_SERVICES}
        nameOf={(option) => SERVICE_LOOKS[option].label}
        value={service}
        onChange={(option) => form.setFieldValue('service', option)}
      />
      {(['name', 'code', 'area'] as const).map(textField)}
      {service !== 'internet' && (['min', 'max'] as const).map(textField)}
      <Checkbox
        label="On sale to customers"
        value={onSale}
        onChange={(value) => form.setFieldValue('onSale', value)}
      />
      {textField('reason')}
      <Save label="Save biller" saving={biller ? editing : adding} onPress={() => form.handleSubmit()} />
    </>
  );
}
