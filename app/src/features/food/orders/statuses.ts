import type { Order } from '@faaji/contract/api/food';
import type { OrderStatus } from '@faaji/contract/food';
import Bike from 'lucide-react-native/icons/bike';
import Clock from 'lucide-react-native/icons/clock';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import PackageCheck from 'lucide-react-native/icons/package-check';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import X from 'lucide-react-native/icons/x';
import type { Glyph } from '../../../ui/icon';
import type { Tone } from '../../../ui/tokens';

export const ORDER_STATUSES: Record<OrderStatus, { label: string; icon: Glyph; tone: Tone }> = {
  placed: { label: 'Placed', icon: Clock, tone: 'wait' },
  accepted: { label: 'Accepted', icon: ThumbsUp, tone: 'link' },
  preparing: { label: 'Being prepared', icon: CookingPot, tone: 'link' },
  dispatched: { label: 'On its way', icon: Bike, tone: 'link' },
  delivered: { label: 'Delivered', icon: PackageCheck, tone: 'good' },
  cancelled: { label: 'Cancelled', icon: X, tone: 'bad' },
};

/** The start of its reference, which is what the store's and the admin's searches match. */
export const orderNumber = ({ reference }: Order): string => `Order ${reference.slice(0, 4)}`;
