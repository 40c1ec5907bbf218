import type { OwnShowtime } from '@faaji/contract/api/cinema-shapes';
import { doorsOpenAt } from '@faaji/contract/door';
import { formatCount } from '@faaji/contract/money';
import { useNow } from '../../../../api/clock';
import { Badge } from '../../../../ui/badge';
import { Column } from '../../../../ui/layout';
import { ProgressBar } from '../../../../ui/progress-bar';
import { Text } from '../../../../ui/text';
import type { Tone } from '../../../../ui/tokens';

function standingOf(show: OwnShowtime, now: number): { label: string; tone: Tone } {
  if (show.cancelled) return { label: 'Cancelled', tone: 'bad' };
  if (Date.parse(show.endsAt) <= now) return { label: 'Ended', tone: 'muted' };
  if (Date.parse(show.startsAt) <= now) return { label: 'Showing', tone: 'link' };
  if (show.filmWithdrawn) return { label: 'Film withdrawn', tone: 'muted' };
  if (show.sold + show.blocked >= show.capacity) return { label: 'Sold out', tone: 'link' };
  const admitting = doorsOpenAt(show.startsAt).getTime() <= now;
  return admitting ? { label: 'Admitting', tone: 'wait' } : { label: 'On sale', tone: 'good' };
}

export const Standing = ({ show }: { show: OwnShowtime }) => <Badge {...standingOf(show, useNow())} />;

export const Fullness = ({ show: { sold, blocked, capacity } }: { show: OwnShowtime }) => (
  <Column gap={4} style={{ alignSelf: 'stretch' }}>
    <Text variant="caption">
      {formatCount(sold)} of {formatCount(capacity)} sold{blocked > 0 && ` · ${formatCount(blocked)} blocked`}
    </Text>
    <ProgressBar share={(sold + blocked) / capacity} label="Seats taken" />
  </Column>
);
