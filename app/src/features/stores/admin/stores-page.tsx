import type { StoreProfile } from '@faaji/contract/api/stores';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import { usePages } from '../../../api/client';
import { ConsoleScreen } from '../../../core/console/console-screen';
import { useOpenRow } from '../../../core/console/open-row';
import { useStoreSearch } from '../../../core/console/store-search';
import { Table, type TableColumn, TwoLines } from '../../../core/console/table';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { Empty } from '../../../ui/states';
import { KIND_NAMES } from '../words';
import { NewStoreForm } from './new-store-form';
import { StorePanel } from './store-panel';

const NEW = { id: 'new' };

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

export function StoresPage() {
  const { search, box } = useStoreSearch();
  const stores = usePages('GET /admin/stores', { query: { search } });
  const { openId, onOpen, close } = useOpenRow();
  const panel =
    openId === NEW.id ? (
      <NewStoreForm onAdded={onOpen} onClose={close} />
    ) : openId ? (
      <StorePanel key={openId} storeId={openId} onClose={close} />
    ) : null;
  return (
    <ConsoleScreen
      title="Stores"
      actions={
        <Button
          compact
          variant={panel ? 'plain' : 'main'}
          icon={Plus}
          label="New store"
          onPress={() => onOpen(NEW)}
        />
      }
      panel={panel}
    >
      {box}
      <Table
        query={stores}
        columns={COLUMNS}
        openId={openId}
        onOpen={onOpen}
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
