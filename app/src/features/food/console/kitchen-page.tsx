import type { KitchenOrder } from '@faaji/contract/api/food';
import { ACCEPT_WITHIN_MINUTES, type OrderStatus } from '@faaji/contract/food';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import { useState } from 'react';
import { ConsoleScreen } from '../../../core/console/console-screen';
import { useFilter } from '../../../core/console/filters';
import { type ConsolePage, useIsWide } from '../../../core/console/pages';
import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { Loaded } from '../../../ui/states';
import { Heading, Text } from '../../../ui/text';
import { useColours } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';
import { Finished } from './finished';
import { OrderCard } from './order-card';
import { OrderBell, useOrders, WaitingCount } from './orders';
import { RefuseSheet } from './refuse-sheet';

function Kitchen() {
  const [live, chips] = useFilter([
    { label: 'Under way', value: true },
    { label: 'Finished', value: false },
  ]);
  return (
    <ConsoleScreen
      title="Kitchen"
      subtitle={`A bell rings until each order is accepted. After ${ACCEPT_WITHIN_MINUTES} minutes, it is refunded.`}
      actions={chips}
    >
      {live ? <Board /> : <Finished />}
    </ConsoleScreen>
  );
}

const LANES: { title: string; statuses: OrderStatus[]; empty: string }[] = [
  { title: 'New', statuses: ['placed'], empty: 'Orders appear here the moment they are paid.' },
  { title: 'In the kitchen', statuses: ['accepted', 'preparing'], empty: 'Nothing to prepare.' },
  { title: 'With the rider', statuses: ['dispatched'], empty: 'Nothing on the road.' },
];

function Board() {
  const orders = useOrders(true);
  const [refusing, setRefusing] = useState<KitchenOrder>();
  const wide = useIsWide();
  const { sunken } = useColours();

  function lane({ title, statuses, empty }: (typeof LANES)[number], all: KitchenOrder[]) {
    const queue = all.filter(({ status }) => statuses.includes(status));
    // The longest wait goes on top, so a new order never moves a button from under a finger.
    queue.reverse();
    return (
      <Column
        key={title}
        role="group"
        aria-label={title}
        grow={wide}
        gap={12}
        padding={12}
        style={{ borderRadius: radius.sheet, backgroundColor: sunken }}
      >
        <Heading style={{ paddingHorizontal: 4 }}>
          {title} · {queue.length}
        </Heading>
        {queue.map((order) => (
          <OrderCard key={order.id} order={order} onCancel={() => setRefusing(order)} />
        ))}
        {queue.length === 0 && (
          <Text variant="small" colour="muted" style={{ padding: 4 }}>
            {empty}
          </Text>
        )}
      </Column>
    );
  }

  return (
    <>
      <Loaded query={orders} skeleton={[240]}>
        {(all) => (
          <Column gap={12} style={wide && { flexDirection: 'row' }}>
            {LANES.map((each) => lane(each, all))}
          </Column>
        )}
      </Loaded>
      {orders.hasNextPage && (
        <Button label="Show older orders" busy={orders.isFetchingNextPage} onPress={orders.fetchNextPage} />
      )}
      {refusing && <RefuseSheet order={refusing} onClose={() => setRefusing(undefined)} />}
    </>
  );
}

export const kitchenPage: ConsolePage = {
  slug: 'kitchen',
  label: 'Kitchen',
  icon: ChefHat,
  place: ['restaurant'],
  Page: Kitchen,
  Count: WaitingCount,
  Alarm: OrderBell,
};
