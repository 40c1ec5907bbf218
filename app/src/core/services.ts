import type { ActivityType, Payment } from '@faaji/contract/api/payments';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clover from 'lucide-react-native/icons/clover';
import Film from 'lucide-react-native/icons/film';
import Heart from 'lucide-react-native/icons/heart';
import Music from 'lucide-react-native/icons/music';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';
import Soup from 'lucide-react-native/icons/soup';
import Sparkle from 'lucide-react-native/icons/sparkle';
import Store from 'lucide-react-native/icons/store';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wifi from 'lucide-react-native/icons/wifi';
import Zap from 'lucide-react-native/icons/zap';
import type { Glyph } from '../ui/icon';

interface Service {
  label: string;
  icon: Glyph;
  /** Where its tile on Home leads. Without one it has no tile. */
  href?: string;
  /** The main action on the receipt of a payment that succeeded. */
  next?: (payment: Payment) => { label: string; href: string };
  /** The receipt's offer of the same again, where there is no `next`. */
  again?: string;
}

const viewTickets = () => ({ label: 'View tickets', href: '/tickets' });

/** Every service and every kind of entry, in the order of Home's tiles and Activity's filters. */
export const SERVICES: Record<ActivityType | 'music', Service> = {
  fund: { label: 'Funding', icon: Plus, again: 'Fund again' },
  movie: { label: 'Movies', icon: Film, href: '/movies', next: viewTickets },
  event: { label: 'Events', icon: CalendarDays, href: '/events', next: viewTickets },
  food: {
    label: 'Food',
    icon: Soup,
    href: '/food',
    next: ({ id }) => ({ label: 'Track order', href: `/orders/${id}` }),
  },
  airtime: { label: 'Airtime', icon: SmartphoneNfc, href: '/airtime', again: 'Buy again' },
  data: { label: 'Data', icon: Wifi, again: 'Buy again' },
  bill: { label: 'Bills', icon: Zap, href: '/bills', again: 'Buy again' },
  send: { label: 'Send', icon: Send, href: '/send', again: 'Send again' },
  donate: { label: 'Donate', icon: Heart, href: '/donate', again: 'Give again' },
  instore: { label: 'Pay in store', icon: Store, href: '/instore' },
  music: { label: 'Music', icon: Music, href: '/music' },
  lottery: {
    label: 'Lottery',
    icon: Clover,
    href: '/lottery',
    next: () => ({ label: 'View my entries', href: '/lottery/entries' }),
  },
  receive: { label: 'Received', icon: ArrowDownLeft },
  reward: { label: 'Rewards', icon: Sparkle },
  reversal: { label: 'Refunds', icon: Undo2 },
};

export const ACTIVITY_TYPES = Object.keys(SERVICES).filter((key): key is ActivityType => key !== 'music');
