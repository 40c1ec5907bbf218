import type { Biller, Plan } from '@faaji/contract/api/bills';
import { formatNaira } from '@faaji/contract/money';
import { valueOf } from '@faaji/contract/parsed';
import { useForm } from '@tanstack/react-form';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useChange } from '../../../api/client';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { Checkbox } from '../../../ui/choice';
import { Field } from '../../../ui/field';
import { bind } from '../../../ui/form';
import { Icon } from '../../../ui/icon';
import { Item, ItemCard, Section } from '../../../ui/rows';
import { Sheet } from '../../../ui/sheet';
import { INPUTS, parsePrice, Save } from './form-parts';

export function Plans({ biller }: { biller: Biller }) {
  const [open, setOpen] = useState<{ plan?: Plan }>();
  return (
    <Section
      title="Plans"
      action={<Button compact variant="link" icon={Plus} label="Add plan" onPress={() => setOpen({})} />}
    >
      <ItemCard>
        {biller.plans.length === 0 && (
          <Item title="No plans yet" subtitle="Add one, so that customers can pay." />
        )}
        {biller.plans.map((plan) => (
          <Item
            key={plan.id}
            title={plan.name}
            subtitle={`${formatNaira(plan.priceKobo)} · ${plan.code}`}
            after={
              plan.onSale ? (
                <Icon glyph={Pencil} size={16} colour="muted" />
              ) : (
                <Badge tone="muted" label="Withdrawn" />
              )
            }
            onPress={() => setOpen({ plan })}
          />
        ))}
      </ItemCard>
      {open && <PlanSheet billerId={biller.id} plan={open.plan} onClose={() => setOpen(undefined)} />}
    </Section>
  );
}

function PlanSheet({ billerId, plan, onClose }: { billerId: string; plan?: Plan; onClose: () => void }) {
  const adding = useChange('POST /admin/billers/:id/plans', onClose);
  const editing = useChange('PUT /admin/plans/:id', onClose);
  const saving = plan ? editing : adding;
  const form = useForm({
    defaultValues: {
      name: plan?.name ?? '',
      code: plan?.code ?? '',
      price: plan ? formatNaira(plan.priceKobo) : '',
      onSale: plan?.onSale ?? true,
      reason: '',
    },
    onSubmit: ({ value: { price, ...rest } }) =>
      saving.mutate({
        params: { id: plan?.id ?? billerId },
        body: { ...rest, priceKobo: valueOf(parsePrice(price)) },
      }),
  });
  return (
    <Sheet title={plan ? 'Edit plan' : 'New plan'} onClose={onClose}>
      {(['name', 'code', 'price', 'reason'] as const).map((name) => (
        <form.Field key={name} name={name} validators={INPUTS[name].validators}>
          {(field) => <Field {...INPUTS[name].props} {...bind(field)} />}
        </form.Field>
      ))}
      <form.Field name="onSale">
        {(field) => (
          <Checkbox label="On sale to customers" value={field.state.value} onChange={field.handleChange} />
        )}
      </form.Field>
      <Save label="Save plan" saving={saving} onPress={() => form.handleSubmit()} />
    </Sheet>
  );
}
