import type { Member, StoreKind, StoreRole } from '@faaji/contract/api/stores';
import { formatPhone } from '@faaji/contract/phone';

export const KIND_NAMES: Record<StoreKind, string> = {
  cinema: 'Cinema',
  organiser: 'Event organiser',
  restaurant: 'Restaurant',
  retail: 'Retail store',
  charity: 'Charity',
};

export const ROLE_NAMES: Record<StoreRole, string> = { owner: 'Owner', staff: 'Staff' };

export function linesOf({ name, phone, waiting }: Member): { title: string; detail: string } {
  if (name) return { title: name, detail: formatPhone(phone) };
  return { title: formatPhone(phone), detail: waiting ? 'Invited by SMS, not signed in yet' : 'No name yet' };
}
