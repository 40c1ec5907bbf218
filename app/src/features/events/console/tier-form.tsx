import type { OwnEvent, OwnTier } from '@faaji/contract/api/events';
import { parseCapacity, TIER_PRICE_RANGE } from '@faaji/contract/events';
import { LIMITS } from '@faaji/contract/limits';
import { formatCount, parseNaira, typedNaira } from '@faaji/contract/money';
import { valueOf } from '@faaji/contract/parsed';
import { useForm } from '@tanstack/react-form';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useChange } from '../../../api/client';
import { OfferedBox } from '../../../core/console/offered-box';
import { Panel } from '../../../core/console/panel';
import { SaveButton } from '../../../core/console/save-button';
import { Field } from '../../../ui/field';
import { AmountField } from '../../../ui/fields';
import { bind, checkedBy, required } from '../../../ui/form';

const parsePrice = (typed: string) => parseNaira(typed, TIER_PRICE_RANGE);

const valuesOf = (tier?: OwnTier) => ({
  id: tier?.id ?? randomUUID(),
  name: tier?.name ?? '',
  perks: tier?.perks ?? '',
  price: tier ? typedNaira(tier.priceKobo) : '',
  capacity: tier ? formatCount(tier.capacity) : '',
  withdrawn: tier?.withdrawn ?? false,
});

interface Props {
  event: OwnEvent;
  /** Left out for a new one. */
  tier?: OwnTier;
  onSaved: () => void;
  onClose: () => void;
}

export function TierForm({ event, tier, onSaved, onClose }: Props) {
  const [defaultValues] = useState(() => valuesOf(tier));
  const save = useChange('PUT /stores/:storeId/events/:eventId/tiers/:tierId', onSaved);
  const form = useForm({
    defaultValues,
    onSubmit: ({ value: { id, price, capacity, ...rest } }) =>
      save.mutate({
        params: { storeId: event.storeId, eventId: event.id, tierId: id },
        body: { ...rest, priceKobo: valueOf(parsePrice(price)), capacity: valueOf(parseCapacity(capacity)) },
      }),
  });

  const footer = <SaveButton label="Save tier" form={form} saving={save} />;
  return (
    <Panel title={tier ? 'Edit tier' : 'New tier'} onClose={onClose} footer={footer}>
      <form.Field name="name" validators={required('Enter a name.')}>
        {(field) => (
          <Field
            label="Name"
            placeholder="Regular, VIP, Table seat"
            maxLength={LIMITS.nameLength}
            {...bind(field)}
          />
        )}
      </form.Field>
      <form.Field name="perks">
        {(field) => (
          <Field label="What it includes (optional)" maxLength={LIMITS.noteLength} {...bind(field)} />
        )}
      </form.Field>
      <form.Field name="price" validators={checkedBy(parsePrice)}>
        {(field) => <AmountField label="Price" {...bind(field)} />}
      </form.Field>
      <form.Field name="capacity" validators={checkedBy(parseCapacity)}>
        {(field) => (
          <Field
            label="Number of tickets"
            inputMode="numeric"
            hint="In all, counting any already sold."
            {...bind(field)}
          />
        )}
      </form.Field>
      <form.Field name="withdrawn">{(field) => <OfferedBox label="On sale" field={field} />}</form.Field>
    </Panel>
  );
}
