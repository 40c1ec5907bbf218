import type { Plan, PlanChange } from '@faaji/contract/api/plans';
import { LIMITS } from '@faaji/contract/limits';
import { parseNaira, typedNaira } from '@faaji/contract/money';
import { valueOf } from '@faaji/contract/parsed';
import { parseProviderCode, PLAN_RANGE } from '@faaji/contract/plans';
import { useForm } from '@tanstack/react-form';
import { Badge } from '../../ui/badge';
import { Checkbox } from '../../ui/choice';
import { Field, type FieldProps } from '../../ui/field';
import { AmountField } from '../../ui/fields';
import { bind, checkedBy, required } from '../../ui/form';
import { ReasonField, reasonGiven } from './reason-field';
import { type Progress, SaveButton } from './save-button';

const parsePrice = (typed: string) => parseNaira(typed, PLAN_RANGE);

export const OnSaleBadge = ({ onSale }: { onSale: boolean }) => (
  <Badge tone={onSale ? 'good' : 'muted'} label={onSale ? 'On sale' : 'Withdrawn'} />
);

export const ProviderCodeField = (props: Partial<FieldProps>) => (
  <Field label="Code" hint="Exactly as the provider spells it." autoCapitalize="none" {...props} />
);

interface Props {
  plan?: Plan;
  onSave: (change: PlanChange) => void;
  /** The mutation that `onSave` starts. */
  saving: Progress;
}

export function PlanForm({ plan, onSave, saving }: Props) {
  const form = useForm({
    defaultValues: {
      name: plan?.name ?? '',
      code: plan?.code ?? '',
      price: plan ? typedNaira(plan.priceKobo) : '',
      onSale: plan?.onSale ?? true,
      reason: '',
    },
    onSubmit: ({ value: { price, ...rest } }) => onSave({ ...rest, priceKobo: valueOf(parsePrice(price)) }),
  });
  return (
    <>
      <form.Field name="name" validators={required('Enter a name.')}>
        {(field) => <Field label="Name" maxLength={LIMITS.nameLength} {...bind(field)} />}
      </form.Field>
      <form.Field name="code" validators={checkedBy(parseProviderCode)}>
        {(field) => <ProviderCodeField {...bind(field)} />}
      </form.Field>
      <form.Field name="price" validators={checkedBy(parsePrice)}>
        {(field) => <AmountField label="Price" {...bind(field)} />}
      </form.Field>
      <form.Field name="onSale">
        {(field) => (
          <Checkbox label="On sale to customers" value={field.state.value} onChange={field.handleChange} />
        )}
      </form.Field>
      <form.Field name="reason" validators={reasonGiven}>
        {(field) => <ReasonField {...bind(field)} />}
      </form.Field>
      <SaveButton label="Save plan" form={form} saving={saving} />
    </>
  );
}
