import type { Customer } from '@faaji/contract/api/account';
import { LIMITS } from '@faaji/contract/limits';
import { formatNaira } from '@faaji/contract/money';
import { formatPhone } from '@faaji/contract/phone';
import { useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useApi, usePages } from '../../../api/client';
import { ConsoleScreen } from '../../../core/console/console-screen';
import { useOpenRow } from '../../../core/console/open-row';
import type { ConsolePage } from '../../../core/console/pages';
import { Table, type TableColumn, TwoLines } from '../../../core/console/table';
import { Chip } from '../../../ui/chip';
import { SearchField } from '../../../ui/fields';
import { Row } from '../../../ui/layout';
import { useSettled } from '../../../ui/settled';
import { Empty } from '../../../ui/states';
import { CustomerPanel } from './customer-panel';
import { nameOf, States } from './states';

const FILTERS = [
  { label: 'Everyone', only: undefined },
  { label: 'Frozen', only: 'frozen' },
  { label: 'Closed and owed', only: 'owed' },
] as const;

const COLUMNS: TableColumn<Customer>[] = [
  {
    title: 'Customer',
    share: 3,
    cell: (customer) => <TwoLines title={nameOf(customer)} detail={formatPhone(customer.phone)} />,
  },
  { title: 'State', share: 3, cell: (customer) => <States customer={customer} /> },
  { title: 'Balance', share: 2, right: true, cell: ({ balanceKobo }) => formatNaira(balanceKobo) },
];

function Customers() {
  const { search: linked = '' } = useLocalSearchParams<{ search?: string }>();
  const [typed, setTyped] = useState(linked);
  const [only, setOnly] = useState<(typeof FILTERS)[number]['only']>();
  const customers = usePages('GET /admin/customers', { query: { search: useSettled(typed.trim()), only } });
  const { openId, row, onOpen, close } = useOpenRow(customers.data);
  // Lifting a freeze can take the row off this list, and its last copy would still say frozen.
  const opened = useApi('GET /admin/customers', { query: { search: openId } }, { enabled: Boolean(openId) });
  const customer = opened.data?.items.find(({ id }) => id === openId) ?? row;
  return (
    <ConsoleScreen
      title="Customers"
      subtitle="Find an account, and freeze it if it is at risk"
      panel={customer && <CustomerPanel customer={customer} onClose={close} />}
    >
      <SearchField
        label="Search by phone or name"
        maxLength={LIMITS.nameLength}
        value={typed}
        onChangeText={setTyped}
      />
      <Row wrap>
        {FILTERS.map((filter) => (
          <Chip
            key={filter.label}
            label={filter.label}
            selected={filter.only === only}
            onPress={() => setOnly(filter.only)}
          />
        ))}
      </Row>
      <Table
        query={customers}
        columns={COLUMNS}
        openId={openId}
        onOpen={onOpen}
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
