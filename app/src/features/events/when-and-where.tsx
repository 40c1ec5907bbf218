import type { LiveEvent } from '@faaji/contract/api/events';
import { DAY_MS, formatDateTime, formatTime, formatWhen } from '@faaji/contract/time';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { serverNow } from '../../api/clock';
import { type Glyph, Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

export function WhenAndWhere({
  event,
}: {
  event: Pick<LiveEvent, 'startsAt' | 'endsAt' | 'venue' | 'city'>;
}) {
  const { startsAt, endsAt, venue, city } = event;
  const formatEnd = Date.parse(endsAt) - Date.parse(startsAt) < DAY_MS ? formatTime : formatDateTime;
  return (
    <Column gap={4}>
      <Line icon={Clock} words={`${formatWhen(startsAt, serverNow())} to ${formatEnd(endsAt)}`} />
      <Line icon={MapPin} words={`${venue}, ${city}`} />
    </Column>
  );
}

const Line = ({ icon, words }: { icon: Glyph; words: string }) => (
  <Row>
    <Icon glyph={icon} size={16} colour="link" />
    <Text variant="small" grow selectable>
      {words}
    </Text>
  </Row>
);
