import type { Schedule, Showtime } from '@faaji/contract/api/movies';
import { LIMITS } from '@faaji/contract/limits';
import { formatNaira } from '@faaji/contract/money';
import { formatDay, formatTime, inLagos, lagosDate } from '@faaji/contract/time';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useNow } from '../../api/clock';
import { Rail } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { useColours } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const TILE = { alignItems: 'center', padding: 8, borderRadius: radius.control, borderWidth: 1 } as const;

interface DaysProps {
  dates: string[];
  chosen: string;
  onChoose: (date: string) => void;
}

export function Days({ dates, chosen, onChoose }: DaysProps) {
  const { link, line, surface } = useColours();
  const now = useNow();
  return (
    <Rail>
      {dates.map((date) => {
        const selected = date === chosen;
        const weekday = date === lagosDate(now) ? 'Today' : inLagos(date).toFormat('ccc');
        const name = `${weekday} ${inLagos(date).toFormat('d LLL')}`;
        const day = formatDay(date, now);
        return (
          <Touchable
            key={date}
            aria-label={day.startsWith(weekday) ? name : `${day}, ${name}`}
            aria-pressed={selected}
            accessibilityState={{ selected }}
            onPress={() => onChoose(date)}
            style={[
              TILE,
              {
                minWidth: 54,
                borderColor: selected ? link : line,
                backgroundColor: selected ? link : surface,
              },
            ]}
          >
            <Text variant="caption" strong={selected} colour={selected ? 'canvas' : 'muted'}>
              {weekday}
            </Text>
            <Text variant="subheading" colour={selected ? 'canvas' : 'ink'}>
              {inLagos(date).day}
            </Text>
          </Touchable>
        );
      })}
    </Rail>
  );
}

interface CinemaProps {
  cinema: Schedule['cinemas'][number];
  chosenId: string | undefined;
  onChoose: (id: string) => void;
}

export const CinemaTimes = ({ cinema, chosenId, onChoose }: CinemaProps) => (
  <Column gap={8} role="group" aria-label={cinema.name}>
    <Row gap={4}>
      <Heading grow>{cinema.name}</Heading>
      <Icon glyph={MapPin} size={14} colour="muted" />
      <Text variant="small" colour="muted" style={{ maxWidth: '40%' }}>
        {cinema.area}
      </Text>
    </Row>
    <Row wrap align="stretch">
      {cinema.showtimes.map((showtime) => (
        <Time
          key={showtime.id}
          showtime={showtime}
          selected={showtime.id === chosenId}
          onPress={() => onChoose(showtime.id)}
        />
      ))}
    </Row>
  </Column>
);

function Time({
  showtime,
  selected,
  onPress,
}: {
  showtime: Showtime;
  selected: boolean;
  onPress: () => void;
}) {
  const { edge, surface, link, linkSoft, line } = useColours();
  const { startsAt, format, priceKobo, seatsLeft } = showtime;
  const soldOut = seatsLeft <= 0;
  const fewLeft = !soldOut && seatsLeft < LIMITS.seatsPerHold;
  return (
    <Touchable
      disabled={soldOut}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={onPress}
      style={[
        TILE,
        { minWidth: '31.6%' },
        soldOut ? { borderColor: line } : { borderColor: edge, backgroundColor: surface },
        selected && { borderColor: link, backgroundColor: linkSoft, boxShadow: `0 0 0 1px ${link}` },
      ]}
    >
      <Row gap={4}>
        {selected && <Icon glyph={Check} size={14} colour="link" />}
        <Text
          variant="small"
          strong
          colour={soldOut ? 'muted' : 'ink'}
          style={soldOut && { textDecorationLine: 'line-through' }}
        >
          {formatTime(startsAt)}
        </Text>
      </Row>
      <Text variant="caption" colour={fewLeft ? 'wait' : 'muted'}>
        {fewLeft ? `${format} · ${seatsLeft} left` : format}
      </Text>
      <Text variant="caption" colour="muted">
        {soldOut ? 'Sold out' : formatNaira(priceKobo)}
      </Text>
    </Touchable>
  );
}
