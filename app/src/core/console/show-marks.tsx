import { doorsOpenAt } from '@faaji/contract/door';
import { formatCount } from '@faaji/contract/money';
import { useNow } from '../../api/clock';
import { Badge } from '../../ui/badge';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';

export const Gauge = ({ label, count, of }: { label: string; count: number; of: number }) => (
  <Row style={{ alignSelf: 'stretch' }}>
    <Column grow>
      <ProgressBar label={label} share={of > 0 ? Math.min(1, count / of) : 0} />
    </Column>
    <Text variant="small" align="right" style={{ minWidth: 60 }}>
      {formatCount(count)}/{formatCount(of)}
    </Text>
  </Row>
);

interface Props {
  show: { startsAt: string; endsAt: string; cancelled?: boolean; movieWithdrawn?: boolean };
  full?: boolean;
  /** What to call a show that is still to come and has room. */
  coming?: string;
}

export function Standing({ show, full, coming = 'Upcoming' }: Props) {
  const now = new Date(useNow());
  if (show.cancelled) return <Badge label="Cancelled" tone="bad" />;
  if (now >= new Date(show.endsAt)) return <Badge label="Ended" tone="muted" />;
  if (now >= new Date(show.startsAt)) return <Badge label="Showing" />;
  if (show.movieWithdrawn) return <Badge label="Film withdrawn" tone="muted" />;
  if (now >= doorsOpenAt(show.startsAt)) return <Badge label="Admitting" tone="wait" />;
  return full ? <Badge label="Sold out" /> : <Badge label={coming} tone="good" />;
}
