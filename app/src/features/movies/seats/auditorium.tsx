import { memo } from 'react';
import { Column } from '../../../ui/layout';
import { size } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { type ArrowKeys, useArrowKeys } from './arrow-keys';
import type { FloorPlan, PlacedSeat } from './floor-plan';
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
