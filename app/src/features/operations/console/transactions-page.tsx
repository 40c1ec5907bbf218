import type { FoundPayment } from '@faaji/contract/api/support';
import { formatNaira } from '@faaji/contract/money';
import { formatWhen } from '@faaji/contract/time';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import { usePages } from '../../../api/client';
import { serverNow } from '../../../api/clock';
import { STATUSES } from '../../../core/checkout/statuses';
import { ConsoleScreen } from '../../../core/console/console-screen';
import { useFilter, useSearch } from '../../../core/console/filters';
import { useOpenRow } from '../../../core/console/open-row';
import type { ConsolePage } from '../../../core/console/pages';
import { Table, type TableColumn, TwoLines } from '../../../core/console/table';
import { Badge } from '../../../ui/badge';
import { Empty } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { CasePanel } from './case-panel';
import { PAYMENT_SEARCH } from './payment-search';

const UNUSUAL = (['pending', 'failed', 'reversed'] as const).map((value) => ({
  label: STATUSES[value].label,
  value,
}));

const COLUMNS: TableColumn<FoundPayment>[] = [
  {
    title: 'Customer',
    share: 1.25,
    cell: ({ customer, createdAt }) => (
      <TwoLines title={customer} detail={formatWhen(createdAt, serverNow())} />
    ),
  },
  { title: 'For', share: 1.5, cell: ({ title, reference }) => <TwoLines title={title} detail={reference} /> },
  { title: 'Status', cell: ({ status }) => <Badge {...STATUSES[status]} /> },
  {
    title: 'Amount',
    right: true,
    cell: ({ totalKobo }) => (
      <Text variant="small" strong>
        {formatNaira(totalKobo)}
      </Text>
    ),
  },
];

function Transactions() {
  const { search, box } = useSearch(PAYMENT_SEARCH);
  const [status, chips] = useFilter([{ label: 'All', value: undefined }, ...UNUSUAL]);
  const payments = usePages('GET /admin/payments', { query: { search, status } });
  const { openId, close } = useOpenRow();

  const empty =
    search || status ? (
      <Empty
        icon={Search}
        title="No transaction matches"
        detail="Choose All, and search by part of a name, a whole phone number, or the reference on a receipt."
      />
    ) : (
      <Empty icon={ReceiptText} title="No transactions yet" detail="Each shows here as soon as it is paid." />
    );

  return (
    <ConsoleScreen
      title="Transactions"
      subtitle="Find a payment, follow its money, and put it right"
      panel={openId ? <CasePanel key={openId} id={openId} onClose={close} /> : null}
    >
      {box}
      {chips}
      <Table query={payments} columns={COLUMNS} empty={empty} opens />
    </ConsoleScreen>
  );
}

export const transactionsPage: ConsolePage = {
  slug: 'transactions',
  label: 'Transactions',
  icon: ReceiptText,
  place: 'admin',
  Page: Transactions,
};
