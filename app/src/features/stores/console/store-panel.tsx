import type { StoreProfile } from '@faaji/contract/api/stores';
import { VENUES } from '@faaji/contract/stores';
import { useState } from 'react';
import { useApi, useChange } from '../../../api/client';
import { Avatar } from '../../../core/avatar';
import { Panel } from '../../../core/console/panel';
import { WhySheet } from '../../../core/console/why-sheet';
import { Button } from '../../../ui/button';
import { Column } from '../../../ui/layout';
import { Fact, Item, ItemCard, Section } from '../../../ui/rows';
import { Loaded } from '../../../ui/states';
import { OwnerSheet } from './owner-sheet';
import { StoreShows } from './store-shows';
import { KIND_NAMES, linesOf } from './words';

export function StorePanel({ storeId, onClose }: { storeId: string; onClose: () => void }) {
  const query = useApi('GET /admin/stores/:storeId', { params: { storeId } });
  const [handingOver, setHandingOver] = useState(false);
  return (
    <Panel title={query.data?.name ?? 'Store'} onClose={onClose}>
      <Loaded query={query}>
        {({ staff, ...store }) => (
          <>
            <Column gap={8}>
              <Fact label="Kind" value={KIND_NAMES[store.kind]} />
              <Fact label="Where" value={`${store.area}, ${store.city}`} />
              {store.code ? <Fact label="Store code" value={store.code} /> : null}
              <Fact label="People" value={String(staff.length)} />
            </Column>
            <Section
              title="Owner"
              action={
                <Button compact variant="link" label="Change owner" onPress={() => setHandingOver(true)} />
              }
            >
              <ItemCard>
                {staff
                  .filter(({ role }) => role === 'owner')
                  .map((owner) => (
                    <Item
                      key={owner.phone}
                      title={linesOf(owner).title}
                      subtitle={linesOf(owner).detail}
                      before={<Avatar name={owner.name} />}
                    />
                  ))}
              </ItemCard>
            </Section>
            <Suspension {...store} />
            {VENUES.includes(store.kind) && <StoreShows storeId={storeId} />}
          </>
        )}
      </Loaded>
      {handingOver && <OwnerSheet storeId={storeId} onClose={() => setHandingOver(false)} />}
    </Panel>
  );
}

const SUSPENDING = {
  verb: 'Suspend',
  detail:
    'It disappears from the app and sells nothing. Tickets already sold still admit, and it keeps what it is owed.',
};
const RESTORING = { verb: 'Restore', detail: 'Customers can find it and pay it again at once.' };

function Suspension({ id: storeId, name, suspended }: StoreProfile) {
  // What was asked for stays put, even if another admin acts while the question is open.
  const [wanted, setWanted] = useState<{ suspended: boolean }>();
  const close = () => setWanted(undefined);
  const change = useChange('PUT /admin/stores/:storeId/suspension', close);
  const { verb, detail } = (wanted?.suspended ?? !suspended) ? SUSPENDING : RESTORING;
  return (
    <>
      <Button
        variant={suspended ? 'plain' : 'danger'}
        label={`${verb} this store`}
        onPress={() => setWanted({ suspended: !suspended })}
      />
      {wanted && (
        <WhySheet
          title={`${verb} ${name}?`}
          detail={detail}
          confirmLabel={verb}
          progress={change}
          onConfirm={(reason) => change.mutate({ params: { storeId }, body: { ...wanted, reason } })}
          onClose={close}
        />
      )}
    </>
  );
}
