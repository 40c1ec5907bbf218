import type { Customer } from '@faaji/contract/api/account';
import { serverNow } from '../../../api/clock';
import { Badge } from '../../../ui/badge';
import { Row } from '../../../ui/layout';

export const nameOf = ({ displayName }: Customer): string => displayName ?? 'No name yet';

export function States({ customer }: { customer: Customer }) {
  const { closedAt, frozenByAdmin, frozenByCustomer, cappedUntil, pinLockedUntil } = customer;
  if (closedAt)
    return (
      <Row>
        <Badge tone="muted" label="Closed" />
      </Row>
    );
  const locked = pinLockedUntil !== null && Date.parse(pinLockedUntil) > serverNow();
  return (
    <Row wrap gap={4} style={{ maxWidth: '100%' }}>
      {!frozenByAdmin && !frozenByCustomer && <Badge tone="good" label="Active" />}
      {frozenByAdmin && <Badge tone="bad" label="Frozen by an admin" />}
      {frozenByCustomer && <Badge label="Frozen by the customer" />}
      {locked && <Badge tone="wait" label="PIN locked" />}
      {cappedUntil !== null && <Badge tone="wait" label="Spending capped" />}
    </Row>
  );
}
