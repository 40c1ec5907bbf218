import { PLACE, type SeatMap, seatsOf } from '@faaji/contract/seats';
import { memo } from 'react';
import { Column } from '../../../../ui/layout';
import { useColours } from '../../../../ui/theme';
import { size } from '../../../../ui/tokens';
import { Touchable } from '../../../../ui/touchable';
import { type ArrowKeys, useArrowKeys } from '../../seats/arrow-keys';
import { floorPlan, type PlacedSeat } from '../../seats/floor-plan';
import { SeatDrawing } from '../../seats/seat';
import { MapFrame } from '../map-frame';
import type { Spot } from './drawing';

const SIDE = size.touch - 8;
const LEFT_BUTTON = 1;

interface Props {
  map: SeatMap;
  /** Must keep its identity, or a tap redraws every place. */
  onDraw: (spot: Spot, dragged?: boolean) => void;
}

/** Every place of a map, gaps included, laid out as customers will see it. */
export function MapGrid({ map, onDraw }: Props) {
  const plan = floorPlan(map.map((row) => row.replaceAll(PLACE.gap, PLACE.seat)));
  const seats = new Set(seatsOf(map).map(({ name }) => name));
  const { groupProps, seatProps } = useArrowKeys(plan.seats);
  return (
    <MapFrame plan={plan}>
      <Column
        role="group"
        aria-label="Seat map"
        {...groupProps}
        style={{ width: plan.width, height: plan.height }}
      >
        {plan.seats.map((seat) => (
          <Place key={seat.name} {...seat} {...seatProps(seat)} gap={!seats.has(seat.name)} onDraw={onDraw} />
        ))}
      </Column>
    </MapFrame>
  );
}

type PlaceProps = PlacedSeat & ArrowKeys & Pick<Props, 'onDraw'> & { gap: boolean };

const Place = memo(
  ({ name, wheelchair, gap, x, y, left, top, tabStop, views, onFocus, onDraw }: PlaceProps) => {
    const { edge } = useColours();
    // A finger's drag pans the map, so only a mouse paints.
    const paint = ({ nativeEvent }: { nativeEvent: { pointerType: string; buttons: number } }) =>
      nativeEvent.pointerType === 'mouse' && nativeEvent.buttons === LEFT_BUTTON && onDraw({ x, y }, true);
    return (
      <Touchable
        ref={(view) => void views.set(name, view)}
        aria-label={`${name}, ${gap ? 'gap' : wheelchair ? 'wheelchair place' : 'seat'}`}
        tabIndex={tabStop ? 0 : -1}
        onFocus={() => onFocus(name)}
        onPress={() => onDraw({ x, y })}
        onPointerEnter={paint}
        onPointerLeave={paint}
        style={{ position: 'absolute', left, top, alignItems: 'center', userSelect: 'none' }}
      >
        {gap ? (
          <Column
            style={{
              width: SIDE / 3,
              height: SIDE / 3,
              borderRadius: 3,
              borderWidth: 1,
              borderStyle: 'dashed',
              borderColor: edge,
            }}
          />
        ) : (
          <SeatDrawing state="free" size={SIDE} name={name} wheelchair={wheelchair} />
        )}
      </Touchable>
    );
  },
);
