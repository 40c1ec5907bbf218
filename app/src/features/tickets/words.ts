import type { Ticket } from '@faaji/contract/api/tickets';
import { formatPhone } from '@faaji/contract/phone';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Send from 'lucide-react-native/icons/send';
import Undo from 'lucide-react-native/icons/undo-2';
import type { Glyph } from '../../ui/icon';
import type { Tone } from '../../ui/tokens';

export const STATUS_BADGES: Record<Ticket['status'], { label: string; tone: Tone; icon: Glyph }> = {
  active: { label: 'Active', tone: 'good', icon: Check },
  transferred: { label: 'Transferred', tone: 'link', icon: Send },
  used: { label: 'Used', tone: 'muted', icon: CheckCheck },
  expired: { label: 'Expired', tone: 'muted', icon: Clock },
  refunded: { label: 'Refunded', tone: 'wait', icon: Undo },
};

/** `Seat F7 · Screen 2 · IMAX` */
export const placeOf = ({ seat, room, tier }: Ticket): string =>
  [seat && `Seat ${seat}`, room, tier].filter(Boolean).join(' · ');

/** What became of a ticket that no longer admits. */
export function fateOf({ status, transferredTo: to }: Ticket): {
  icon: Glyph;
  tone: Tone;
  title: string;
  detail: string;
} {
  const { icon, tone } = STATUS_BADGES[status];
  const fate = (title: string, detail: string) => ({ icon, tone, title, detail });
  if (to?.waiting) {
    const detail = 'We texted them. It is theirs once they sign in, and until then you can take it back.';
    return { icon: Hourglass, tone: 'wait', title: `Waiting for ${formatPhone(to.phone)}`, detail };
  }
  if (to?.name) return fate(`Sent to ${to.name}`, 'They have a new QR code, and yours no longer admits.');
  if (to) return fate(`Not claimed by ${formatPhone(to.phone)}`, 'The show ended or was refunded first.');
  if (status === 'used') return fate('Scanned at the door', 'A ticket admits only once.');
  if (status === 'refunded')
    return fate('No longer admits', 'The money went back to the wallet of whoever paid.');
  return fate('The show has ended', 'This ticket was not used.');
}

export function whyNotTransferable({ status, startsAt }: Ticket, now: number): string | false {
  if (status !== 'active') return `This ticket is ${status}.`;
  return Date.parse(startsAt) <= now && 'Transfers closed when the show started.';
}
