import type { OwnEvent } from '@faaji/contract/api/events';
import { Gauge, Standing } from '../../../core/console/show-marks';

export const totalOf = ({ tiers }: OwnEvent, count: 'sold' | 'capacity'): number =>
  tiers.reduce((sum, tier) => sum + tier[count], 0);

export const TicketGauge = ({ event }: { event: OwnEvent }) => (
  <Gauge count={totalOf(event, 'sold')} of={totalOf(event, 'capacity')} />
);

export function SaleStanding({ event }: { event: OwnEvent }) {
  const offered = event.tiers.filter(({ withdrawn }) => !withdrawn);
  return (
    <Standing
      show={event}
      offSale={event.withdrawn ? 'Withdrawn' : offered.length === 0 && 'Needs a tier'}
      full={offered.every(({ remaining }) => remaining === 0)}
      coming="On sale"
    />
  );
}
