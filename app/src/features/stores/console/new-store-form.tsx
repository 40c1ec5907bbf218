import type { Store, StoreKind } from '@faaji/contract/api/stores';
import { DELIVERY_CITY } from '@faaji/contract/food';
import { LIMITS } from '@faaji/contract/limits';
import { parsePhone } from '@faaji/contract/phone';
import { STORE_KINDS } from '@faaji/contract/stores';
import { useForm } from '@tanstack/react-form';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useChange } from '../../../api/client';
import { Panel } from '../../../core/console/panel';
import { ReasonField, reasonGiven } from '../../../core/console/reason-field';
import { SaveButton } from '../../../core/console/save-button';
import { Choice } from '../../../ui/choice';
import { Field } from '../../../ui/field';
import { PhoneField } from '../../../ui/fields';
import { bind, checkedBy, required } from '../../../ui/form';
import { KIND_NAMES } from './words';

export function NewStoreForm({ onAdded, onClose }: { onAdded: (store: Store) => void; onClose: () => void }) {
  const [id] = useState(() => randomUUID());
  const [kind, setKind] = useState<StoreKind>('cinema');
  const add = useChange('POST /admin/stores', onAdded);
  const form = useForm({
    defaultValues: { name: '', city: '', area: '', ownerPhone: '', reason: '' },
    onSubmit: ({ value }) => add.mutate({ body: { ...value, id, kind } }),
  });
  const cityHint = kind === 'restaurant' ? `Food is delivered in ${DELIVERY_CITY} only.` : undefined;
  const footer = <SaveButton label="Save store" form={form} saving={add} />;
  return (
    <Panel title="New store" onClose={onClose} footer={footer}>
      <Choice
        label="Kind"
        options={STORE_KINDS}
        nameOf={(option) => KIND_NAMES[option]}
        value={kind}
        onChange={setKind}
      />
      <form.Field name="name" validators={required('Enter a name.')}>
        {(field) => <Field label="Store name" maxLength={LIMITS.nameLength} {...bind(field)} />}
      </form.Field>
      <form.Field name="city" validators={required('Enter a city.')}>
        {(field) => <Field label="City" hint={cityHint} maxLength={LIMITS.nameLength} {...bind(field)} />}
      </form.Field>
      <form.Field name="area" validators={required('Enter an area.')}>
        {(field) => (
          <Field
            label="Area"
            placeholder="Lekki, Wuse, Bodija"
            maxLength={LIMITS.nameLength}
            {...bind(field)}
          />
        )}
      </form.Field>
      <form.Field name="ownerPhone" validators={checkedBy(parsePhone)}>
        {(field) => <PhoneField label="Owner’s phone number" {...bind(field)} />}
      </form.Field>
      <form.Field name="reason" validators={reasonGiven}>
        {(field) => <ReasonField {...bind(field)} />}
      </form.Field>
    </Panel>
  );
}
