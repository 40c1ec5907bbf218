import type { OwnShowtime } from '@faaji/contract/api/cinema-shapes';
import { formatCount } from '@faaji/contract/money';
import { Standing } from '../../../../core/console/show-marks';
import { Column } from '../../../../ui/layout';
import { ProgressBar } from '../../../../ui/progress-bar';
import { Text } from '../../../../ui/text';

export const SaleStanding = ({ show }: { show: OwnShowtime }) => (
  <Standing show={show} full={show.sold + show.blocked >= show.capacity} coming="On sale" />
);

export const Fullness = ({ show: { sold, blocked, capacity } }: { show: OwnShowtime }) => (
  <Column gap={4} style={{ alignSelf: 'stretch' }}>
    <Text variant="caption">
      {formatCount(sold)} of {formatCount(capacity)} sold{blocked > 0 && ` · ${formatCount(blocked)} blocked`}
    </Text>
    <ProgressBar share={(sold + blocked) / capacity} label="Seats taken" />
  </Column>
);
