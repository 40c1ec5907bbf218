import type { ListedEvent } from '@faaji/contract/api/events';
import { formatNaira } from '@faaji/contract/money';
import { formatTime, inLagos } from '@faaji/contract/time';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { Badge } from '../../ui/badge';
import { BannerCard } from '../../ui/banner';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColours } from '../../ui/theme';
import { radius } from '../../ui/tokens';

export const EventCard = ({ event }: { event: ListedEvent }) => (
  <BannerCard
    imageUrl={event.imageUrl}
    placeholder={CalendarDays}
    onPress={() => router.push(`/events/${event.id}`)}
  >
    <Row gap={12} align="flex-start">
      <DateLeaf startsAt={event.startsAt} />
      <Column grow>
        <Text strong numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="small" colour="muted" numberOfLines={1}>
          {event.city} · {event.venue}
        </Text>
        <Row wrap gap={4} justify="space-between">
          <Text variant="small" colour="muted">
            {inLagos(event.startsAt).toFormat('ccc')}, {formatTime(event.startsAt)}
          </Text>
          {event.fromKobo === null ? (
            <Badge tone="muted" label="Sold out" />
          ) : (
            <Text variant="small" strong colour="link">
              From {formatNaira(event.fromKobo)}
            </Text>
          )}
        </Row>
      </Column>
    </Row>
  </BannerCard>
);

function DateLeaf({ startsAt }: { startsAt: string }) {
  const date = inLagos(startsAt);
  return (
    <Column
      align="center"
      padding={8}
      style={{ minWidth: 52, borderRadius: radius.control, backgroundColor: useColours().linkSoft }}
    >
      <Text variant="caption" strong colour="link">
        {date.toFormat('LLL')}
      </Text>
      <Text variant="heading">{date.day}</Text>
    </Column>
  );
}
