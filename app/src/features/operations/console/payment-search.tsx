import { LIMITS } from '@faaji/contract/limits';
import { router } from 'expo-router';
import type { FieldProps } from '../../../ui/field';
import { SearchField } from '../../../ui/fields';

export const PaymentSearch = (props: Partial<FieldProps>) => (
  <SearchField
    label="Search transactions"
    placeholder="Name, phone or reference"
    maxLength={LIMITS.nameLength}
    {...props}
  />
);

export const findTransactions = (search: string): void =>
  router.replace(`/console/admin/transactions?search=${encodeURIComponent(search)}`);
