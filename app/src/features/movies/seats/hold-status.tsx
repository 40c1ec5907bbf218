import type { Hold } from '@faaji/contract/api/movies';
import { HOLD_MS } from '@faaji/contract/seats';
import { formatCountdown, MINUTE_MS, SECOND_MS } from '@faaji/contract/time';
import Clock from 'lucide-react-native/icons/clock';
import { useNow } from '../../../api/clock';
import { Icon } from '../../../ui/icon';
import { Card, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { radius, size } from '../../../ui/tokens';

/** Keeps its height with or without a hold, so the first tap does not move the seats. */
export const HoldStatus = ({ hold }: { hold: Hold | null }) => (
  <Card padding={0} style={{ marginHorizontal: 16, marginBottom: 8, borderRadius: radius.control }}>
    <Row style={{ minHeight: size.touch, paddingHorizontal: 12 }}>
      <Icon glyph={Clock} size={18} colour={hold ? 'wait' : 'muted'} />
      <Text variant="small" colour={hold ? 'ink' : 'muted'} grow>
        {hold ? 'Your seats are on hold' : `We hold your seats for ${HOLD_MS / MINUTE_MS} minutes`}
      </Text>
      {hold && <Countdown key={hold.id} until={hold.expiresAt} />}
    </Row>
  </Card>
);

function Countdown({ until }: { until: string }) {
  const leftMs = Date.parse(until) - useNow(SECOND_MS);
  return (
    <Text role="timer" variant="caption" colour="wait">
      <Text strong colour="wait" style={{ fontVariant: ['tabular-nums'] }}>
        {formatCountdown(leftMs)}
      </Text>{' '}
      left
    </Text>
  );
}
