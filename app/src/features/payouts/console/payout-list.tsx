import type { Payout } from '@faaji/contract/api/payouts';
import { formatNaira } from '@faaji/contract/money';
import { formatWhen } from '@faaji/contract/time';
import Landmark from 'lucide-react-native/icons/landmark';
import { serverNow } from '../../../api/clock';
import { Table, type TableColumn, TwoLines } from '../../../core/console/table';
import { Section } from '../../../ui/rows';
import { Empty, type Loadable } from '../../../ui/states';

const COLUMNS: TableColumn<Payout>[] = [
  {
    title: 'Bank reference',
    cell: (payout) => (
      <TwoLines title={payout.bankReference} detail={formatWhen(payout.createdAt, serverNow())} />
    ),
  },
  { title: 'Amount', right: true, cell: (payout) => formatNaira(payout.amountKobo) },
];

export const PayoutList = ({ query }: { query: Loadable<Payout[]> }) => (
  <Section title="All payouts">
    <Table
      query={query}
      columns={COLUMNS}
      empty={
        <Empty icon={Landmark} title="No payouts yet" detail="Each shows here with its bank reference." />
      }
    />
  </Section>
);
