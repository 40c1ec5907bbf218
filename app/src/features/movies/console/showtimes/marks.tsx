import type { OwnShowtime } from '@faaji/contract/api/cinema-shapes';
import { Gauge, Standing } from '../../../../core/console/show-marks';

export const SaleStanding = ({ show }: { show: OwnShowtime }) => (
  <Standing
    show={show}
    offSale={show.movieWithdrawn && 'Movie withdrawn'}
    full={show.sold + show.blocked >= show.capacity}
    coming="On sale"
  />
);

export const SeatGauge = ({ show }: { show: OwnShowtime }) => (
  <Gauge count={show.sold} of={show.capacity} blocked={show.blocked} />
);
