import type { FoundPayment } from '@faaji/contract/api/support';
import { formatNaira } from '@faaji/contract/money';
import { formatWhen } from '@faaji/contract/time';
import { useLocalSearchParams } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { usePages } from '../../../api/client';
import { serverNow } from '../../../api/clock';
import { STATUSES } from '../../../core/checkout/statuses';
import { ConsoleScreen } from '../../../core/console/console-screen';
import { useOpenRow } from '../../../core/console/open-row';
import type { ConsolePage } from '../../../core/console/pages';
import { Table, type TableColumn, TwoLines } from '../../../core/console/table';
import { Badge } from '../../../ui/badge';
import { Chip } from '../../../ui/chip';
import { Row } from '../../../ui/layout';
import { useSettled } from '../../../ui/settled';
import { Empty } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { CasePanel } from './case-panel';
import { PaymentSearch } from './payment-search';

const FILTERS = [undefined, 'pending', 'failed', 'reversed'] as const;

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
  const [typed, setTyped] = useState(useLocalSearchParams<{ search?: string }>().search ?? '');
  const [status, setStatus] = useState<(typeof FILTERS)[number]>();
  const search = useSettled(typed.trim());
  const payments = usePages('GET /admin/payments', { query: { search, status } });
  const { openId, onOpen, close } = useOpenRow();

  function showAll() {
    setTyped('');
    setStatus(undefined);
  }
  const empty =
    search || status ? (
      <Empty
        icon={Search}
        title="No transaction matches"
        detail="Search by part of a name, a whole phone number, or the reference on a receipt."
        action={{ label: 'Show all', onPress: showAll }}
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
      <PaymentSearch value={typed} onChangeText={setTyped} />
      <Row wrap>
        {FILTERS.map((filter) => (
          <Chip
            key={filter ?? 'all'}
            label={filter ? STATUSES[filter].label : 'All'}
            selected={filter === status}
            onPress={() => setStatus(filter)}
          />
        ))}
      </Row>
      <Table query={payments} columns={COLUMNS} empty={empty} openId={openId} onOpen={onOpen} />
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
