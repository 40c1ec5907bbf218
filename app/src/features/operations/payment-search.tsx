import { LIMITS } from '@faaji/contract/limits';
import type { FieldProps } from '../../ui/field';
import { SearchField } from '../../ui/fields';

export const PaymentSearch = (props: Partial<FieldProps>) => (
  <SearchField
    label="Search transactions"
    placeholder="Name, phone or reference"
    maxLength={LIMITS.nameLength}
    {...props}
  />
);
