import type { Payee } from '@faaji/contract/api/payouts';
import { formatNaira } from '@faaji/contract/money';
import Landmark from 'lucide-react-native/icons/landmark';
import { usePages } from '../../../api/client';
import { ConsoleScreen } from '../../../core/console/console-screen';
import { useOpenRow } from '../../../core/console/open-row';
import type { ConsolePage } from '../../../core/console/pages';
import { useFilter, useStoreSearch } from '../../../core/console/filters';
import { Table, type TableColumn, TwoLines } from '../../../core/console/table';
import { Amount } from '../../../ui/amount';
import { Empty } from '../../../ui/states';
import { PayoutPanel } from './payout-panel';

const COLUMNS: TableColumn<Payee>[] = [
  {
    title: 'Store',
    share: 1.25,
    cell: ({ name, area, suspended }) => (
      <TwoLines title={name} detail={suspended ? `${area} · Suspended` : area} />
    ),
  },
  { title: 'Owed', right: true, titled: true, cell: (store) => formatNaira(store.owedKobo) },
  {
    title: 'Payable now',
    right: true,
    titled: true,
    cell: (store) => <Amount variant="subheading" kobo={store.payableKobo} />,
  },
];

function Payouts() {
  const { search, box } = useStoreSearch();
  const [payable, chips] = useFilter([
    { label: 'Payable', value: true },
    { label: 'All stores', value: false },
  ]);
  const stores = usePages('GET /admin/store-balances', { query: { search, payable } });
  const { openId, row, close } = useOpenRow(stores.data);
  const empty = payable
    ? {
        title: search ? 'No payable store matches' : 'Nothing is payable',
        detail: 'Choose All stores to see what each is owed.',
      }
    : { title: 'No store matches', detail: 'Try another name, or add it on the Stores page.' };
  return (
    <ConsoleScreen
      title="Payouts"
      subtitle="Make the transfer at the bank, then record it here."
      panel={row && <PayoutPanel key={openId} store={row} onClose={close} />}
    >
      {box}
      {chips}
      <Table query={stores} columns={COLUMNS} empty={<Empty icon={Landmark} {...empty} />} opens />
    </ConsoleScreen>
  );
}

export const payoutsPage: ConsolePage = {
  slug: 'payouts',
  label: 'Payouts',
  icon: Landmark,
  place: 'admin',
  Page: Payouts,
};
