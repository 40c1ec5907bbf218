import type { QueuedFlag } from '@faaji/contract/api/flags';
import { formatCount, formatNaira } from '@faaji/contract/money';
import { formatWhen, SECOND_MS } from '@faaji/contract/time';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import { useApi, usePages } from '../../../api/client';
import { serverNow } from '../../../api/clock';
import { ConsoleScreen } from '../../../core/console/console-screen';
import { useFilter } from '../../../core/console/filters';
import { useOpenRow } from '../../../core/console/open-row';
import type { ConsolePage } from '../../../core/console/pages';
import { Table, type TableColumn, TwoLines } from '../../../core/console/table';
import { SERVICES } from '../../../core/services';
import { Badge } from '../../../ui/badge';
import { SearchField } from '../../../ui/fields';
import { Column } from '../../../ui/layout';
import { Empty, Loaded } from '../../../ui/states';
import { BooksCard, useLastCheck } from './books-card';
import { CasePanel } from './case-panel';
import { FlagReason } from './flag-reason';
import { findTransactions, PAYMENT_SEARCH } from './payment-search';

const KEPT_CURRENT = { refetchInterval: 30 * SECOND_MS };

const COLUMNS: TableColumn<QueuedFlag>[] = [
  { title: 'Why it was flagged', share: 2.25, cell: (flag) => <FlagReason flag={flag} /> },
  {
    title: 'Customer',
    cell: (flag) => <TwoLines title={flag.customer} detail={SERVICES[flag.kind].label} />,
  },
  {
    title: 'Amount',
    right: true,
    cell: (flag) => (
      <TwoLines title={formatNaira(flag.totalKobo)} detail={formatWhen(flag.createdAt, serverNow())} />
    ),
  },
];

const NONE = {
  open: (
    <Empty
      icon={Check}
      tone="good"
      title="Nothing to review"
      detail="A stuck or unusual payment will show here."
    />
  ),
  resolved: (
    <Empty icon={Flag} title="None resolved yet" detail="Each flag is kept here with how it ended." />
  ),
};

const useCounts = () => useApi('GET /admin/flags/counts', {}, KEPT_CURRENT).data;

function OpenCount() {
  const open = useCounts()?.open;
  return open ? <Badge label={formatCount(open)} /> : null;
}

function Flags() {
  const counts = useCounts();
  const [status, chips] = useFilter([
    { label: counts ? `To review · ${formatCount(counts.open)}` : 'To review', value: 'open' },
    {
      label: counts ? `Resolved · ${formatCount(counts.resolvedToday)} today` : 'Resolved',
      value: 'resolved',
    },
  ]);
  const flags = usePages('GET /admin/flags', { query: { status } }, KEPT_CURRENT);
  const { row, close } = useOpenRow(flags.data);
  const lastCheck = useLastCheck();
  return (
    <ConsoleScreen
      title="Flagged transactions"
      subtitle="A flag blocks nothing by itself"
      actions={
        <Column style={{ width: 270 }}>
          <SearchField
            {...PAYMENT_SEARCH}
            onSubmitEditing={({ nativeEvent }) => findTransactions(nativeEvent.text)}
          />
        </Column>
      }
      panel={row && <CasePanel key={row.id} id={row.paymentId} flagId={row.id} onClose={close} />}
    >
      {chips}
      <Table query={flags} columns={COLUMNS} empty={NONE[status]} opens />
      <Loaded query={lastCheck} skeleton={[200]}>
        {(books) => <BooksCard books={books} />}
      </Loaded>
    </ConsoleScreen>
  );
}

export const flagsPage: ConsolePage = {
  slug: 'flags',
  label: 'Flagged',
  icon: Flag,
  place: 'admin',
  Page: Flags,
  Count: OpenCount,
};
