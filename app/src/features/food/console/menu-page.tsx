import type { MenuItem } from '@faaji/contract/api/food';
import { formatNaira } from '@faaji/contract/money';
import BookOpen from 'lucide-react-native/icons/book-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Soup from 'lucide-react-native/icons/soup';
import { useApi, useChange } from '../../../api/client';
import { ConsoleScreen } from '../../../core/console/console-screen';
import { AddButton, OpenButton, useOpenRow } from '../../../core/console/open-row';
import { type ConsolePage, useIsWide, useWorkplace } from '../../../core/console/pages';
import { useLeave } from '../../../core/console/unsaved';
import { Badge } from '../../../ui/badge';
import { IconButton } from '../../../ui/button';
import { Checkbox } from '../../../ui/choice';
import { Row } from '../../../ui/layout';
import { Picture } from '../../../ui/picture';
import { Item, ItemCard, Section } from '../../../ui/rows';
import { Empty, Loaded } from '../../../ui/states';
import { toastFailure } from '../marks';
import { ItemPanel } from './item-panel';
import { SectionsPanel } from './sections-panel';

const SECTIONS = 'sections';

function Menu() {
  const { id: storeId, role } = useWorkplace();
  const menu = useApi('GET /stores/:storeId/menu', { params: { storeId } });
  const sections = menu.data?.sections ?? [];
  const { openId, row, isNew, onOpen, close } = useOpenRow(sections.flatMap(({ items }) => items));
  const leave = useLeave();
  const isOwner = role === 'owner';

  const shared = { storeId, sections, onClose: close };
  const panel =
    openId === SECTIONS ? (
      <SectionsPanel {...shared} />
    ) : (
      (row || isNew) && <ItemPanel key={openId} {...shared} item={row} />
    );
  const actions = isOwner && (
    <>
      {sections.length > 0 && <OpenButton id={SECTIONS} label="Edit sections" />}
      <AddButton label="Add item" />
    </>
  );
  const list = sections.map(({ id, name, items }) => (
    <Section key={id} title={name}>
      <ItemCard>
        {items.map((item) => (
          <ItemRow
            key={item.id}
            storeId={storeId}
            item={item}
            onEdit={isOwner ? () => item.id !== openId && leave(() => onOpen(item)) : undefined}
          />
        ))}
      </ItemCard>
    </Section>
  ));
  const empty = (
    <Empty
      icon={Soup}
      title="Nothing on the menu yet"
      detail={
        isOwner ? 'Add an item, and customers can order it at once.' : 'The store’s owner adds the items.'
      }
    />
  );

  return (
    <ConsoleScreen
      title="Menu"
      subtitle="Customers see a sold-out item, but cannot order it."
      actions={actions}
      panel={isOwner && menu.data && panel}
    >
      <Loaded query={menu}>{() => (list.length > 0 ? list : empty)}</Loaded>
    </ConsoleScreen>
  );
}

function ItemRow({ storeId, item, onEdit }: { storeId: string; item: MenuItem; onEdit?: () => void }) {
  const change = useChange('PUT /stores/:storeId/menu/items/:id/sold-out');
  const { soldOut } = change.isPending ? change.variables.body : item;
  const toggle = () =>
    change.mutate(
      { params: { storeId, id: item.id }, body: { soldOut: !soldOut } },
      { onError: toastFailure },
    );
  return (
    <Item
      title={item.name}
      subtitle={formatNaira(item.priceKobo)}
      before={useIsWide() && <Picture url={item.imageUrl} width={48} height={48} placeholder={Soup} />}
      after={
        <Row gap={16} role="group" aria-label={item.name}>
          {item.withdrawn ? (
            <Badge label="Withdrawn" tone="muted" />
          ) : (
            <Checkbox label="Sold out" value={soldOut} onChange={toggle} />
          )}
          {onEdit && <IconButton icon={Pencil} label={`Edit ${item.name}`} onPress={onEdit} />}
        </Row>
      }
    />
  );
}

export const menuPage: ConsolePage = {
  slug: 'menu',
  label: 'Menu',
  icon: BookOpen,
  place: ['restaurant'],
  Page: Menu,
};
