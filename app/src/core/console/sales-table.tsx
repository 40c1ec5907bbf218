import type { Sale } from '@faaji/contract/api/sales';
import { formatWhen } from '@faaji/contract/time';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { usePages } from '../../api/client';
import { serverNow } from '../../api/clock';
import { Amount } from '../../ui/amount';
import { Badge } from '../../ui/badge';
import { Section } from '../../ui/rows';
import { Empty } from '../../ui/states';
import { STATUSES } from '../checkout/statuses';
import { useSearch } from './filters';
import { useOpenRow } from './open-row';
import { useWorkplace } from './pages';
import { Table, type TableColumn, TwoLines } from './table';

const COLUMNS: TableColumn<Sale>[] = [
  {
    title: 'From',
    share: 1.5,
    cell: (sale) => <TwoLines title={sale.customer} detail={formatWhen(sale.createdAt, serverNow())} />,
  },
  {
    title: 'For',
    share: 2,
    // Only tickets have a title of their own. Any other payment's is the store's name.
    cell: ({ kind, title, subtitle }) =>
      kind === 'movie' || kind === 'event' ? <TwoLines title={title} detail={subtitle} /> : subtitle,
  },
  { title: 'Reference', share: 1.25, titled: true, cell: (sale) => sale.reference },
  { title: 'Status', share: 1.25, cell: (sale) => <Badge {...STATUSES[sale.status]} /> },
  {
    title: 'Amount',
    share: 1.25,
    right: true,
    cell: (sale) => <Amount variant="subheading" kobo={sale.amountKobo} />,
  },
];

const BESIDE_PANEL = COLUMNS.filter(({ title }) => title !== 'Reference');
const useColumns = () => (useOpenRow().openId ? BESIDE_PANEL : COLUMNS);

interface Props {
  /** Shown until the first payment. */
  empty: ReactNode;
}

/** A store's payments as they land, with a search box. A row opens `SalePanel`. */
export function SalesTable({ empty }: Props) {
  const { search, box, clear } = useSearch({
    label: 'Search payments',
    placeholder: 'Name, phone or reference',
  });
  const params = { storeId: useWorkplace().id };
  const sales = usePages('GET /stores/:storeId/sales', { params, query: { search } });

  const noMatch = (
    <Empty
      icon={Search}
      title="No payment matches"
      detail="Try a name, a whole phone number, or the reference on the receipt."
      action={{ label: 'Show all payments', onPress: clear }}
    />
  );
  return (
    <>
      {box}
      <Table query={sales} columns={useColumns()} empty={search ? noMatch : empty} opens />
    </>
  );
}

export function LatestSales() {
  const sales = usePages('GET /stores/:storeId/sales', {
    params: { storeId: useWorkplace().id },
    query: { limit: 5 },
  });
  const columns = useColumns();
  if (sales.data?.length === 0) return null;
  return (
    <Section title="Latest payments">
      <Table query={sales} columns={columns} empty={null} opens />
    </Section>
  );
}
