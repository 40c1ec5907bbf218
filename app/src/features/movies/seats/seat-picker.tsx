import type { Seating } from '@faaji/contract/api/movies';
import { useMachine } from '@xstate/react';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { checkOut } from '../../../core/checkout/check-out';
import { CheckoutButton } from '../../../core/checkout/checkout-button';
import { Callout } from '../../../ui/callout';
import { Row } from '../../../ui/layout';
import { FixedText } from '../../../ui/text';
import { Auditorium } from './auditorium';
import { Basket, ChosenSeats, Total } from './basket';
import { BestSeats } from './best-seats';
import { floorPlan, middleOf } from './floor-plan';
import { holdMachine } from './hold-machine';
import { HoldStatus } from './hold-status';
import { Legend } from './seat';
import { Viewport, type ViewportHandle } from './viewport';

export function SeatPicker({ seating }: { seating: Seating }) {
  const [state, send, actor] = useMachine(holdMachine, { input: seating });
  const { hold, seats, problem } = state.context;
  const saved = state.matches('saved');
  useEffect(() => {
    if (saved) send({ type: 'loaded', hold: seating.hold });
  }, [send, saved, seating.hold]);

  const plan = useMemo(() => floorPlan(seating.seatMap), [seating.seatMap]);
  const taken = new Set(seating.taken);
  const viewport = useRef<ViewportHandle>(null);
  const hint = seating.seatsLeft > 0 ? 'Tap a seat to choose it.' : 'Sold out. Go back for another showtime.';

  const toggle = useCallback(
    (name: string) => {
      const chosen = new Set(actor.getSnapshot().context.seats);
      if (!chosen.delete(name)) chosen.add(name);
      actor.send({ type: 'choose', seats: [...chosen] });
    },
    [actor],
  );
  function takeBest(best: string[]) {
    send({ type: 'choose', seats: best });
    viewport.current?.centreOn(middleOf(plan, best));
  }

  return (
    <FixedText>
      <HoldStatus hold={hold} />
      <Viewport ref={viewport} width={plan.width} height={plan.height} start={middleOf(plan, seats)}>
        <Auditorium plan={plan} selected={seats} taken={taken} onToggle={toggle} />
      </Viewport>
      <Legend />
      <Basket>
        {problem ? <Callout tone="bad">{problem}</Callout> : null}
        <Row>
          {seats.length > 0 && <ChosenSeats seats={seats} onRemove={toggle} />}
          <BestSeats seats={plan.seats} taken={taken} compact={seats.length > 0} onFound={takeBest} />
        </Row>
        <Total count={seats.length} priceKobo={seating.priceKobo} />
        <CheckoutButton
          busy={!saved}
          disabledBecause={seats.length === 0 && hint}
          onPress={() => hold && checkOut({ kind: 'movie', holdId: hold.id })}
        />
      </Basket>
    </FixedText>
  );
}
