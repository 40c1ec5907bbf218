import type { Payee } from '@faaji/contract/api/payouts';
import { formatNaira } from '@faaji/contract/money';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { usePages } from '../../../api/client';
import { ConsoleScreen } from '../../../core/console/console-screen';
import { useOpenRow } from '../../../core/console/open-row';
import type { ConsolePage } from '../../../core/console/pages';
import { useStoreSearch } from '../../../core/console/store-search';
import { Table, type TableColumn, TwoLines } from '../../../core/console/table';
import { Amount } from '../../../ui/amount';
import { Chip } from '../../../ui/chip';
import { Row } from '../../../ui/layout';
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
  { title: 'Owed', right: true, cell: (store) => formatNaira(store.owedKobo) },
  {
    title: 'Payable now',
    right: true,
    cell: (store) => <Amount variant="subheading" kobo={store.payableKobo} />,
  },
];

function Payouts() {
  const { search, box } = useStoreSearch();
  const [payable, setPayable] = useState(true);
  const stores = usePages('GET /admin/store-balances', { query: { search, payable } });
  const { openId, row, onOpen, close } = useOpenRow(stores.data);
  const empty = payable
    ? { title: 'Nothing is payable', action: { label: 'Show all stores', onPress: () => setPayable(false) } }
    : { title: 'No store found', detail: 'Try another name, or add it on the Stores page.' };
  return (
    <ConsoleScreen
      title="Payouts"
      subtitle="Make the transfer at the bank, then record it here."
      panel={row && <PayoutPanel key={openId} store={row} onClose={close} />}
    >
      {box}
      <Row>
        <Chip label="Payable" selected={payable} onPress={() => setPayable(true)} />
        <Chip label="All stores" selected={!payable} onPress={() => setPayable(false)} />
      </Row>
      <Table
        query={stores}
        columns={COLUMNS}
        empty={<Empty icon={Landmark} {...empty} />}
        openId={openId}
        onOpen={onOpen}
      />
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
