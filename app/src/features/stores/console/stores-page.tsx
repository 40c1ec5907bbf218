import type { StoreProfile } from '@faaji/contract/api/stores';
import Store from 'lucide-react-native/icons/store';
import { usePages } from '../../../api/client';
import { ConsoleScreen } from '../../../core/console/console-screen';
import { AddButton, useOpenRow } from '../../../core/console/open-row';
import type { ConsolePage } from '../../../core/console/pages';
import { useStoreSearch } from '../../../core/console/filters';
import { Table, type TableColumn, TwoLines } from '../../../core/console/table';
import { Badge } from '../../../ui/badge';
import { Empty } from '../../../ui/states';
import { NewStoreForm } from './new-store-form';
import { StorePanel } from './store-panel';
import { KIND_NAMES } from './words';

const COLUMNS: TableColumn<StoreProfile>[] = [
  {
    title: 'Store',
    share: 2,
    cell: ({ name, area, city }) => <TwoLines title={name} detail={`${area}, ${city}`} />,
  },
  { title: 'Kind', cell: ({ kind }) => KIND_NAMES[kind] },
  {
    title: 'Status',
    right: true,
    cell: ({ suspended }) =>
      suspended ? <Badge label="Suspended" tone="bad" /> : <Badge label="Trading" tone="good" />,
  },
];

function Stores() {
  const { search, box } = useStoreSearch();
  const stores = usePages('GET /admin/stores', { query: { search } });
  const { openId, isNew, onOpen, close } = useOpenRow();
  const panel = isNew ? (
    <NewStoreForm onAdded={onOpen} onClose={close} />
  ) : openId ? (
    <StorePanel key={openId} storeId={openId} onClose={close} />
  ) : null;
  return (
    <ConsoleScreen
      title="Stores"
      subtitle="Every cinema, organiser, restaurant, shop and charity"
      actions={<AddButton label="Add store" />}
      panel={panel}
    >
      {box}
      <Table
        query={stores}
        columns={COLUMNS}
        opens
        empty={
          <Empty
            icon={Store}
            title={search ? 'No store matches' : 'No stores yet'}
            detail="Add a store with its owner’s number, and they do the rest."
          />
        }
      />
    </ConsoleScreen>
  );
}

export const storesPage: ConsolePage = {
  slug: 'stores',
  label: 'Stores',
  icon: Store,
  place: 'admin',
  Page: Stores,
};
