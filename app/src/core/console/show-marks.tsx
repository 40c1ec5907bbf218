import { doorsOpenAt } from '@faaji/contract/door';
import { formatCount } from '@faaji/contract/money';
import { formatWhen } from '@faaji/contract/time';
import { useNow } from '../../api/clock';
import { Badge } from '../../ui/badge';
import { Column } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';

export const whenAndWhere = (
  { startsAt, room }: { startsAt: string; room: string | null },
  now: number,
): string => [formatWhen(startsAt, now), room].filter(Boolean).join(' · ');

interface GaugeProps {
  count: number;
  of: number;
  counted?: 'sold' | 'admitted';
  /** Kept for the box office. */
  blocked?: number;
}

export const Gauge = ({ count, of, counted = 'sold', blocked = 0 }: GaugeProps) => (
  <Column gap={4} style={{ alignSelf: 'stretch' }}>
    <Text variant="caption">
      {formatCount(count)} of {formatCount(of)} {counted}
      {blocked > 0 && ` · ${formatCount(blocked)} blocked`}
    </Text>
    <ProgressBar label="How full" share={Math.min(1, (count + blocked) / Math.max(1, of))} />
  </Column>
);

interface Props {
  show: { startsAt: string; endsAt: string; cancelled?: boolean };
  /** Why its tickets cannot be bought, other than the time or a full house. */
  offSale?: string | false;
  full?: boolean;
  /** What to call a show that is still to come and has room. */
  coming?: string;
}

export function Standing({ show, offSale, full, coming = 'Upcoming' }: Props) {
  const now = new Date(useNow());
  if (show.cancelled) return <Badge label="Cancelled" tone="bad" />;
  if (now >= new Date(show.endsAt)) return <Badge label="Ended" tone="muted" />;
  if (now >= new Date(show.startsAt)) return <Badge label="Under way" />;
  if (offSale) return <Badge label={offSale} tone="muted" />;
  if (now >= doorsOpenAt(show.startsAt)) return <Badge label="Admitting" tone="wait" />;
  return full ? <Badge label="Sold out" /> : <Badge label={coming} tone="good" />;
}
