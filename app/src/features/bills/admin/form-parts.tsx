import { BILL_RANGE, parseProviderCode } from '@faaji/contract/bills';
import { LIMITS } from '@faaji/contract/limits';
import { parseNaira } from '@faaji/contract/money';
import type { Parsed } from '@faaji/contract/parsed';
import { useOfflineReason } from '../../../api/connection';
import { Button } from '../../../ui/button';
import { Failure } from '../../../ui/callout';
import type { FieldProps } from '../../../ui/field';
import { checkedBy } from '../../../ui/form';

export const parsePrice = (typed: string): Parsed<number> => parseNaira(typed, BILL_RANGE);

const filled = (error: string) => (value: string) => (value.trim() ? { value } : { error });

const input = (props: FieldProps, parse: (typed: string) => Parsed<unknown> = (value) => ({ value })) => ({
  props,
  validators: checkedBy(parse),
});

/** The text fields of the biller's form and the plan's. */
export const INPUTS = {
  name: input({ label: 'Name', maxLength: LIMITS.nameLength }, filled('Enter a name.')),
  code: input(
    { label: 'Code', hint: 'Exactly as the provider spells it.', autoCapitalize: 'none' },
    parseProviderCode,
  ),
  area: input({ label: 'Area served', maxLength: LIMITS.nameLength }),
  min: input({ label: 'Smallest amount', inputMode: 'decimal' }, parsePrice),
  max: input({ label: 'Largest amount', inputMode: 'decimal' }, parsePrice),
  price: input({ label: 'Price', placeholder: '₦', inputMode: 'decimal' }, parsePrice),
  reason: input(
    { label: 'Reason', hint: 'Kept in the audit log.', maxLength: LIMITS.noteLength },
    filled('Give a reason.'),
  ),
};

interface SaveProps {
  label: string;
  saving: { isPending: boolean; error: Error | null };
  onPress: () => unknown;
}

export const Save = ({ saving, ...button }: SaveProps) => (
  <>
    <Failure error={saving.error} />
    <Button variant="main" busy={saving.isPending} disabledBecause={useOfflineReason()} {...button} />
  </>
);
