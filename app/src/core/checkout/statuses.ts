import type { Payment } from '@faaji/contract/api/payments';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { Glyph } from '../../ui/icon';
import type { Tone } from '../../ui/tokens';

export const STATUSES: Record<Payment['status'] | 'held', { label: string; tone: Tone; icon: Glyph }> = {
  quoted: { label: 'Not paid', tone: 'muted', icon: Info },
  pending: { label: 'Pending', tone: 'wait', icon: Clock },
  held: { label: 'Not claimed yet', tone: 'wait', icon: Clock },
  success: { label: 'Successful', tone: 'good', icon: Check },
  failed: { label: 'Failed', tone: 'bad', icon: TriangleAlert },
  reversed: { label: 'Reversed', tone: 'link', icon: Undo2 },
};
