import type { AirtimeRule } from '@faaji/contract/api/airtime';
import { formatNaira } from '@faaji/contract/money';
import { formatPhone } from '@faaji/contract/phone';
import type { Frequency, Schedule } from '@faaji/contract/schedules';
import { formatDate, formatTime, inLagos } from '@faaji/contract/time';
import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { serverNow } from '../../../api/clock';
import type { Glyph } from '../../../ui/icon';
import type { Tone } from '../../../ui/tokens';

const SHORTEST_MONTH_DAYS = 28;

export const RULE_STATUSES: Record<AirtimeRule['status'], { label: string; tone: Tone; icon: Glyph }> = {
  active: { label: 'Active', tone: 'good', icon: Check },
  paused: { label: 'Paused', tone: 'muted', icon: Pause },
  failed: { label: 'Failed', tone: 'bad', icon: TriangleAlert },
};

export const FREQUENCY_NAMES: Record<Frequency, string> = {
  daily: 'Daily',
  weekly: 'Weekly',
  monthly: 'Monthly',
};

export const describeRecharge = ({ amountKobo, phone }: { amountKobo: number; phone: string }): string =>
  `${formatNaira(amountKobo)} to ${formatPhone(phone)}`;

/** `Every Friday at 8:00 am` */
export function describeSchedule({ frequency, startsAt }: Schedule): string {
  const { day, weekdayLong } = inLagos(startsAt);
  const days = {
    daily: 'Every day',
    weekly: `Every ${weekdayLong}`,
    monthly: `Day ${day} of every month${day > SHORTEST_MONTH_DAYS ? ' (or its last day)' : ''}`,
  };
  return `${days[frequency]} at ${formatTime(startsAt)}`;
}

/** Names a start that is still ahead, since a browser's date field may put the month first. */
export const describeNewSchedule = (schedule: Schedule): string =>
  describeSchedule(schedule) +
  (inLagos(schedule.startsAt).toMillis() > serverNow() ? `, starting ${formatDate(schedule.startsAt)}` : '');
