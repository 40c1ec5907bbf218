import type { DoorShow, Headcount } from '@faaji/contract/api/door';
import { formatCount } from '@faaji/contract/money';
import { useApi } from '../../api/client';
import { useNow } from '../../api/clock';
import { useStream } from '../../api/stream';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColours } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { describeShow } from './words';

/** How many are in, through all of the store's doors, as it happens. */
export function LiveHeadcount({ storeId, show }: { storeId: string; show?: DoorShow }) {
  const now = useNow();
  const params = { storeId };
  const count = useApi(
    'GET /stores/:storeId/headcount',
    { params, query: { showId: show?.id } },
    { staleTime: 0 },
  );
  useStream('GET /stores/:storeId/stream', { params }, () => count.refetch());

  return (
    <Column gap={4} justify="center" style={{ minHeight: 76, paddingHorizontal: 16, paddingTop: 8 }}>
      {count.data ? (
        <Tally {...count.data} />
      ) : (
        <Text colour="muted">{count.isFetching ? 'Counting…' : 'The count will be back shortly.'}</Text>
      )}
      <Text variant="caption" colour="muted" numberOfLines={1}>
        {show ? describeShow(show, now) : 'All shows whose doors are open'}
      </Text>
    </Column>
  );
}

function Tally({ admitted, sold }: Headcount) {
  const { good, sunken } = useColours();
  return (
    <>
      <Row align="baseline">
        <Text grow>
          <Text variant="heading">{formatCount(admitted)}</Text> of {formatCount(sold)} admitted
        </Text>
        <Text variant="small" colour="muted">
          {formatCount(sold - admitted)} to come
        </Text>
      </Row>
      <Row aria-hidden gap={0} style={{ borderRadius: radius.round, backgroundColor: sunken }}>
        <Column
          style={{ flexGrow: admitted, height: 8, borderRadius: radius.round, backgroundColor: good }}
        />
        <Column style={{ flexGrow: sold - admitted }} />
      </Row>
    </>
  );
}
