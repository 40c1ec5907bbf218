import type { ActivityType, Payment } from '@faaji/contract/api/payments';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clover from 'lucide-react-native/icons/clover';
import Film from 'lucide-react-native/icons/film';
import Heart from 'lucide-react-native/icons/heart';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';
import Soup from 'lucide-react-native/icons/soup';
import Sparkle from 'lucide-react-native/icons/sparkle';
import Store from 'lucide-react-native/icons/store';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Zap from 'lucide-react-native/icons/zap';
import type { Glyph } from '../ui/icon';

interface Service {
  label: string;
  icon: Glyph;
  /** Where its tile on Home leads. Without one it has no tile. */
  href?: string;
  /** The main action on the receipt of a payment that succeeded. */
  next?: (payment: Payment) => { label: string; href: string };
}

/** Everything that can appear in Activity, in the order of Home's tiles and Activity's filters. */
export const SERVICES: Record<ActivityType, Service> = {
  fund: { label: 'Funding', icon: Plus },
  movie: {
    label: 'Movies',
    icon: Film,
    href: '/movies',
    next: () => ({ label: 'View tickets', href: '/tickets' }),
  },
  event: { label: 'Events', icon: CalendarDays },
  food: { label: 'Food', icon: Soup },
  airtime: { label: 'Airtime', icon: SmartphoneNfc },
  bill: { label: 'Bills', icon: Zap },
  send: { label: 'Send', icon: Send },
  donate: { label: 'Donate', icon: Heart },
  instore: { label: 'Pay in store', icon: Store },
  lottery: { label: 'Lottery', icon: Clover },
  receive: { label: 'Received', icon: ArrowDownLeft },
  reward: { label: 'Rewards', icon: Sparkle },
  reversal: { label: 'Refunds', icon: Undo2 },
};

export const ACTIVITY_TYPES = Object.keys(SERVICES).filter((key): key is ActivityType => key in SERVICES);
