import type { OwnEvent, OwnTier } from '@faaji/contract/api/events';
import { formatCount } from '@faaji/contract/money';
import { serverNow } from '../../../api/clock';
import type { Tone } from '../../../ui/tokens';

/** `12 of 400` */
export function soldOf(tiers: OwnTier[]): string {
  const total = (count: 'sold' | 'capacity') =>
    formatCount(tiers.reduce((sum, tier) => sum + tier[count], 0));
  return `${total('sold')} of ${total('capacity')}`;
}

export const isOver = ({ cancelled, endsAt }: OwnEvent): boolean =>
  cancelled || Date.parse(endsAt) <= serverNow();

export function standingOf(event: OwnEvent): { label: string; tone: Tone } {
  const offered = event.tiers.filter(({ withdrawn }) => !withdrawn);
  if (event.cancelled) return { label: 'Cancelled', tone: 'bad' };
  if (isOver(event)) return { label: 'Ended', tone: 'muted' };
  if (Date.parse(event.startsAt) <= serverNow()) return { label: 'Under way', tone: 'link' };
  if (event.withdrawn) return { label: 'Withdrawn', tone: 'muted' };
  if (offered.length === 0) return { label: 'Needs a tier', tone: 'wait' };
  const soldOut = offered.every(({ remaining }) => remaining === 0);
  return soldOut ? { label: 'Sold out', tone: 'link' } : { label: 'On sale', tone: 'good' };
}
