import type { Customer } from '@faaji/contract/api/account';
import { formatNaira } from '@faaji/contract/money';
import { formatPhone } from '@faaji/contract/phone';
import Users from 'lucide-react-native/icons/users';
import { useApi, usePages } from '../../../api/client';
import { ConsoleScreen } from '../../../core/console/console-screen';
import { useFilter, useSearch } from '../../../core/console/filters';
import { useOpenRow } from '../../../core/console/open-row';
import type { ConsolePage } from '../../../core/console/pages';
import { Table, type TableColumn, TwoLines } from '../../../core/console/table';
import { Empty } from '../../../ui/states';
import { CustomerPanel } from './customer-panel';
import { nameOf, States } from './states';

const FILTERS = [
  { label: 'Everyone', value: undefined },
  { label: 'Frozen', value: 'frozen' },
  { label: 'Closed and owed', value: 'owed' },
] as const;

const COLUMNS: TableColumn<Customer>[] = [
  {
    title: 'Customer',
    share: 3,
    cell: (customer) => <TwoLines title={nameOf(customer)} detail={formatPhone(customer.phone)} />,
  },
  { title: 'Status', share: 3, cell: (customer) => <States customer={customer} /> },
  { title: 'Balance', share: 2, right: true, cell: ({ balanceKobo }) => formatNaira(balanceKobo) },
];

function Customers() {
  const { search, box } = useSearch({ label: 'Search by phone or name', placeholder: 'Name or phone' });
  const [only, chips] = useFilter(FILTERS);
  const customers = usePages('GET /admin/customers', { query: { search, only } });
  const { openId, row, close } = useOpenRow(customers.data);
  // Lifting a freeze can take the row off this list, and its last copy would still say frozen.
  const opened = useApi('GET /admin/customers', { query: { search: openId } }, { enabled: Boolean(openId) });
  const customer = opened.data?.items.find(({ id }) => id === openId) ?? row;
  return (
    <ConsoleScreen
      title="Customers"
      subtitle="Find an account, and freeze it if it is at risk"
      panel={customer && <CustomerPanel customer={customer} onClose={close} />}
    >
      {box}
      {chips}
      <Table
        query={customers}
        columns={COLUMNS}
        opens
        empty={
          <Empty icon={Users} title="Nobody found" detail="Try fewer letters or digits, or another filter." />
        }
      />
    </ConsoleScreen>
  );
}

export const customersPage: ConsolePage = {
  slug: 'customers',
  label: 'Customers',
  icon: Users,
  place: 'admin',
  Page: Customers,
};
