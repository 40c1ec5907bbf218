import type { DrawResult } from '@faaji/contract/api/lottery';
import { formatDay, formatTime } from '@faaji/contract/time';
import Clock from 'lucide-react-native/icons/clock';
import { useNow } from '../../api/clock';
import { Badge } from '../../ui/badge';
import { Row, Words } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Balls } from './balls';

export function ResultRow({ draw: { name, drawsAt, numbers } }: { draw: DrawResult }) {
  const now = useNow();
  const awaited = Date.parse(drawsAt) > now ? `Draws at ${formatTime(drawsAt)}` : 'Result on its way';
  return (
    <Row wrap style={{ paddingVertical: 12 }}>
      <Words>
        <Text strong>{formatDay(drawsAt, now)}</Text>
        <Text variant="caption" colour="muted">
          {name}
        </Text>
      </Words>
      {numbers ? (
        <Balls label="Drawn" look="drawn" numbers={numbers} />
      ) : (
        <Badge tone="wait" icon={Clock} label={awaited} />
      )}
    </Row>
  );
}
