import { memo, useId, useState } from 'react';
import { Platform, type View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useColours } from '../../../ui/theme';
import { size } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { type FloorPlan, neighbour, type PlacedSeat, SCREEN_HEIGHT } from './floor-plan';
import { SeatDrawing, type SeatState } from './seat';

interface Props {
  plan: FloorPlan;
  selected: string[];
  taken: ReadonlySet<string>;
  /** Must keep its identity, or a tap redraws every seat. */
  onToggle: (name: string) => void;
}

/** The screen and its seats. In a browser they are one stop for Tab, and the arrow keys move among them. */
export function Auditorium({ plan, selected, taken, onToggle }: Props) {
  const [views] = useState(() => new Map<string, View | null>());
  const [focused, setFocused] = useState<PlacedSeat>();
  const stateOf = ({ name }: PlacedSeat) =>
    selected.includes(name) ? 'selected' : taken.has(name) ? 'taken' : 'free';
  const open = plan.seats.filter((seat) => stateOf(seat) !== 'taken');
  const current = focused && open.includes(focused) ? focused : open[0];

  const keys = Platform.OS === 'web' && {
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault: () => void }) {
      const next = current && neighbour(open, current, event.nativeEvent.key);
      if (!next) return;
      event.preventDefault();
      views.get(next.name)?.focus();
    },
  };
  return (
    <Column
      role="group"
      aria-label="Seats, from the screen back"
      {...keys}
      style={{ width: plan.width, height: plan.height }}
    >
      <CinemaScreen width={plan.width} />
      {plan.seats.map((seat) => (
        <SeatButton
          key={seat.name}
          seat={seat}
          state={stateOf(seat)}
          tabStop={!keys || seat === current}
          views={views}
          onFocus={setFocused}
          onToggle={onToggle}
        />
      ))}
    </Column>
  );
}

interface SeatProps extends Pick<Props, 'onToggle'> {
  seat: PlacedSeat;
  state: SeatState;
  tabStop: boolean;
  views: Map<string, View | null>;
  onFocus: (seat: PlacedSeat) => void;
}

const SeatButton = memo(({ seat, state, tabStop, views, onFocus, onToggle }: SeatProps) => (
  <Touchable
    ref={(view) => void views.set(seat.name, view)}
    aria-label={`Row ${seat.row}, seat ${seat.number}, ${seat.wheelchair ? 'wheelchair place, ' : ''}${state}`}
    disabled={state === 'taken'}
    tabIndex={tabStop ? 0 : -1}
    onFocus={() => onFocus(seat)}
    onPress={() => onToggle(seat.name)}
    style={{ position: 'absolute', left: seat.left, top: seat.top, alignItems: 'center' }}
  >
    <SeatDrawing state={state} size={size.touch - 8} name={seat.name} wheelchair={seat.wheelchair} />
  </Touchable>
));

function CinemaScreen({ width }: { width: number }) {
  const { link } = useColours();
  const glowId = useId();
  const curve = `M24 28 Q${width / 2} -12 ${width - 24} 28`;
  return (
    <Column aria-hidden>
      <Svg width={width} height={SCREEN_HEIGHT}>
        <Defs>
          <LinearGradient id={glowId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={link} stopOpacity={0.28} />
            <Stop offset="1" stopColor={link} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={`${curve} L${width} ${SCREEN_HEIGHT} H0 Z`} fill={`url(#${glowId})`} />
        <Path d={curve} fill="none" stroke={link} strokeWidth={4} strokeLinecap="round" />
      </Svg>
      <Text
        variant="caption"
        strong
        align="center"
        style={{ position: 'absolute', top: 28, width, letterSpacing: 4 }}
      >
        SCREEN
      </Text>
    </Column>
  );
}
