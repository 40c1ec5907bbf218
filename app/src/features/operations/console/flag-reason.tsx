import type { Flag } from '@faaji/contract/api/flags';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Pictured } from '../../../core/console/table';
import { type Glyph, IconDisc } from '../../../ui/icon';
import type { Tone } from '../../../ui/tokens';

/** Red where money is in the wrong place, and amber where it only may be. */
const REASONS: Record<Flag['reason'], { title: string; glyph: Glyph; tone: Tone }> = {
  stuck: { title: 'Pending too long', glyph: Hourglass, tone: 'bad' },
  late_success: { title: 'Delivered after its refund', glyph: TriangleAlert, tone: 'bad' },
  large_debit: { title: 'Large debit', glyph: Banknote, tone: 'wait' },
  passed_on: { title: 'Funded, then sent on', glyph: Send, tone: 'wait' },
  shared_card: { title: 'Shared card', glyph: CreditCard, tone: 'wait' },
  after_pin_reset: { title: 'Just after a PIN reset', glyph: KeyRound, tone: 'wait' },
};

export function FlagReason({ flag: { reason, detail, resolution } }: { flag: Flag }) {
  const { title, glyph, tone } = REASONS[reason];
  return (
    <Pictured title={title} detail={resolution ? `Resolved: ${resolution}` : detail}>
      <IconDisc glyph={glyph} tone={resolution ? 'muted' : tone} size={32} />
    </Pictured>
  );
}
