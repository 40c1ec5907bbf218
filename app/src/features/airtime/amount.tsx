import { parseNaira } from '@faaji/contract/money';
import { AIRTIME_RANGE } from '@faaji/contract/networks';
import type { FieldProps } from '../../ui/field';
import { AmountField } from '../../ui/fields';

const QUICK_NAIRA = [100, 200, 500, 1000, 2000, 5000];

export const parseAirtime = (typed: string) => parseNaira(typed, AIRTIME_RANGE);

export const AirtimeAmount = (field: Partial<FieldProps>) => (
  <AmountField {...field} range={AIRTIME_RANGE} quickNaira={QUICK_NAIRA} />
);
