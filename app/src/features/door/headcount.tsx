import type { DoorShow, Headcount } from '@faaji/contract/api/door';
import { addHeadcounts, doorsOpenAt } from '@faaji/contract/door';
import { formatCount } from '@faaji/contract/money';
import { queryClient, useApi } from '../../api/client';
import { useNow } from '../../api/clock';
import { useOnline } from '../../api/connection';
import { useStream } from '../../api/stream';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import type { DoorStatus } from './offline/offline-door';
import { describeShow } from './words';

export const recount = (): void =>
  void queryClient.invalidateQueries({ queryKey: ['GET /stores/:storeId/headcount'] });

interface Props {
  storeId: string;
  show?: DoorShow;
  listed: DoorStatus['shows'];
}

function countListed({ listed, show }: Props, now: number): Headcount | undefined {
  const counted = listed.filter(({ id, startsAt, endsAt, cancelled }) =>
    show ? id === show.id : !cancelled && doorsOpenAt(startsAt).getTime() <= now && now < Date.parse(endsAt),
  );
  return counted.length > 0 ? addHeadcounts(counted) : undefined;
}

/** How many are in, through all of the store's doors, as it happens. Offline, as far as this door knows. */
export function LiveHeadcount(props: Props) {
  const { storeId, show } = props;
  const now = useNow();
  const params = { storeId };
  const count = useApi(
    'GET /stores/:storeId/headcount',
    { params, query: { showId: show?.id } },
    { staleTime: 0 },
  );
  useStream('GET /stores/:storeId/stream', { params }, () => count.refetch());
  const tally = (useOnline() && count.data) || countListed(props, now);

  return (
    <Column gap={4} justify="center" style={{ minHeight: 76, paddingHorizontal: 16, paddingTop: 8 }}>
      {tally ? (
        <Tally {...tally} />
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
      <ProgressBar label="Guests in" share={admitted / Math.max(1, sold)} />
    </>
  );
}
