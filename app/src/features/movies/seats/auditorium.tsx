import { memo, useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useColours } from '../../../ui/theme';
import { size } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { type ArrowKeys, useArrowKeys } from './arrow-keys';
import { type FloorPlan, type PlacedSeat, SCREEN_HEIGHT } from './floor-plan';
import { SeatDrawing, type SeatState } from './seat';

interface Props {
  plan: FloorPlan;
  selected: string[];
  taken: ReadonlySet<string>;
  /** The box office's own seats, which it can choose in order to release them. */
  blocked?: ReadonlySet<string>;
  /** Must keep its identity, or a tap redraws every seat. */
  onToggle: (name: string) => void;
}

/** The screen and its seats. */
export function Auditorium({ plan, selected, taken, blocked, onToggle }: Props) {
  function stateOf({ name }: PlacedSeat): SeatState {
    if (selected.includes(name)) return 'selected';
    if (blocked?.has(name)) return 'blocked';
    return taken.has(name) ? 'taken' : 'free';
  }
  const { groupProps, seatProps } = useArrowKeys(plan.seats.filter((seat) => stateOf(seat) !== 'taken'));
  return (
    <Column
      role="group"
      aria-label="Seats, from the screen back"
      {...groupProps}
      style={{ width: plan.width, height: plan.height }}
    >
      <CinemaScreen width={plan.width} />
      {plan.seats.map((seat) => (
        <SeatButton
          key={seat.name}
          seat={seat}
          state={stateOf(seat)}
          {...seatProps(seat)}
          onToggle={onToggle}
        />
      ))}
    </Column>
  );
}

interface SeatProps extends ArrowKeys, Pick<Props, 'onToggle'> {
  seat: PlacedSeat;
  state: SeatState;
}

const SeatButton = memo(({ seat, state, tabStop, views, onFocus, onToggle }: SeatProps) => (
  <Touchable
    ref={(view) => void views.set(seat.name, view)}
    aria-label={`${seat.name}, row ${seat.row}, seat ${seat.number}, ${seat.wheelchair ? 'wheelchair place, ' : ''}${state}`}
    disabled={state === 'taken'}
    tabIndex={tabStop ? 0 : -1}
    onFocus={() => onFocus(seat.name)}
    onPress={() => onToggle(seat.name)}
    style={{ position: 'absolute', left: seat.left, top: seat.top, alignItems: 'center' }}
  >
    <SeatDrawing state={state} size={size.touch - 8} name={seat.name} wheelchair={seat.wheelchair} />
  </Touchable>
));

export function CinemaScreen({ width }: { width: number }) {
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
