import type { Sale } from '@faaji/contract/api/sales';
import { LIMITS } from '@faaji/contract/limits';
import { formatWhen } from '@faaji/contract/time';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { usePages } from '../../api/client';
import { serverNow } from '../../api/clock';
import { Amount } from '../../ui/amount';
import { Badge } from '../../ui/badge';
import { SearchField } from '../../ui/fields';
import { useSettled } from '../../ui/settled';
import { Empty } from '../../ui/states';
import { STATUSES } from '../checkout/statuses';
import { useLiveStore } from './live-store';
import { useOpenRow } from './open-row';
import { useWorkplace } from './pages';
import { Table, type TableColumn, TwoLines } from './table';

const COLUMNS: TableColumn<Sale>[] = [
  {
    title: 'From',
    share: 1.5,
    cell: (sale) => <TwoLines title={sale.customer} detail={formatWhen(sale.createdAt, serverNow())} />,
  },
  { title: 'For', share: 2, cell: (sale) => <TwoLines title={sale.title} detail={sale.subtitle} /> },
  { title: 'Reference', share: 1.25, cell: (sale) => sale.reference },
  { title: 'Status', share: 1.25, cell: (sale) => <Badge {...STATUSES[sale.status]} /> },
  {
    title: 'Amount',
    share: 1.25,
    right: true,
    cell: (sale) => <Amount variant="subheading" kobo={sale.amountKobo} />,
  },
];

const BESIDE_PANEL = COLUMNS.filter(({ title }) => title !== 'Reference');

interface Props {
  /** Shown until the first payment. */
  empty: ReactNode;
}

/** A store's payments as they land, with a search box. It keeps the rest of its page current, and a row opens `SalePanel`. */
export function SalesTable({ empty }: Props) {
  const { openId, onOpen } = useOpenRow();
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim());
  const params = { storeId: useWorkplace().id };
  const sales = usePages('GET /stores/:storeId/sales', { params, query: { search } });
  useLiveStore();

  const noMatch = (
    <Empty
      icon={Search}
      title="No payment matches"
      detail="Try a name, a whole phone number, or the reference on the receipt."
      action={{ label: 'Show all payments', onPress: () => setTyped('') }}
    />
  );
  return (
    <>
      <SearchField
        label="Search payments"
        placeholder="Name, number or reference"
        maxLength={LIMITS.nameLength}
        value={typed}
        onChangeText={setTyped}
      />
      <Table
        query={sales}
        columns={openId ? BESIDE_PANEL : COLUMNS}
        empty={search ? noMatch : empty}
        openId={openId}
        onOpen={onOpen}
      />
    </>
  );
}
