import type { OwnEvent, OwnTier } from '@faaji/contract/api/events';
import { formatCount, formatNaira } from '@faaji/contract/money';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useApi, useChange } from '../../../api/client';
import { useNow } from '../../../api/clock';
import { CancelShow } from '../../../core/console/cancel-show';
import { useWorkplace } from '../../../core/console/pages';
import { Panel } from '../../../core/console/panel';
import { Button } from '../../../ui/button';
import { Callout, Failure } from '../../../ui/callout';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Item, ItemCard } from '../../../ui/rows';
import { Loaded } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { WhenAndWhere } from '../when-and-where';
import { EventForm } from './event-form';
import { SaleStanding } from './marks';
import { TierForm } from './tier-form';

type Editing = 'details' | { tier?: OwnTier };

export function EventPanel({ eventId, onClose }: { eventId: string; onClose: () => void }) {
  const query = useApi('GET /stores/:storeId/events/:eventId', {
    params: { storeId: useWorkplace().id, eventId },
  });
  const [editing, setEditing] = useState<Editing>();
  const back = () => setEditing(undefined);

  if (query.data && editing) {
    const form = { event: query.data, onSaved: back, onClose: back };
    return editing === 'details' ? <EventForm {...form} /> : <TierForm {...form} tier={editing.tier} />;
  }
  return (
    <Panel title={query.data?.title ?? 'Event'} onClose={onClose}>
      <Loaded query={query}>{(event) => <Overview event={event} onEdit={setEditing} />}</Loaded>
    </Panel>
  );
}

interface Props {
  event: OwnEvent;
  onEdit: (editing: Editing) => void;
}

function Overview({ event, onEdit }: Props) {
  const editable = Date.parse(event.endsAt) > useNow() && !event.cancelled;
  return (
    <>
      <Row>
        <SaleStanding event={event} />
      </Row>
      <WhenAndWhere event={event} />
      {event.tiers.length > 0 && (
        <ItemCard>
          {event.tiers.map((tier) => (
            <TierItem key={tier.id} tier={tier} onEdit={editable ? () => onEdit({ tier }) : undefined} />
          ))}
        </ItemCard>
      )}
      {editable && <Actions event={event} onEdit={onEdit} />}
      {!event.cancelled && <CancelShow show={event} noun="event" />}
    </>
  );
}

function TierItem({ tier, onEdit }: { tier: OwnTier; onEdit?: () => void }) {
  const facts = [
    formatNaira(tier.priceKobo),
    `${formatCount(tier.sold)} of ${formatCount(tier.capacity)} sold`,
    tier.reserved > 0 && `${formatCount(tier.reserved)} awaiting a card`,
    tier.withdrawn && 'withdrawn',
  ];
  return (
    <Item
      title={tier.name}
      subtitle={facts.filter(Boolean).join(' · ')}
      after={onEdit && <Icon glyph={Pencil} size={16} colour="link" />}
      onPress={onEdit}
    />
  );
}

function Actions({ event, onEdit }: Props) {
  const { id: eventId, storeId, tiers, withdrawn, ...details } = event;
  const save = useChange('PUT /stores/:storeId/events/:eventId');
  const bare = tiers.length === 0;
  return (
    <Column gap={8}>
      {bare && <Callout>It goes on sale once it has a tier, such as Regular or VIP.</Callout>}
      <Button variant={bare ? 'main' : 'plain'} icon={Plus} label="Add tier" onPress={() => onEdit({})} />
      <Button icon={Pencil} label="Edit or postpone" onPress={() => onEdit('details')} />
      <Failure error={save.error} />
      <Button
        variant={withdrawn ? 'plain' : 'danger'}
        label={withdrawn ? 'Put back on sale' : 'Withdraw from sale'}
        busy={save.isPending}
        onPress={() =>
          save.mutate({ params: { storeId, eventId }, body: { ...details, withdrawn: !withdrawn } })
        }
      />
      <Text variant="caption" colour="muted" align="center">
        A withdrawn event is hidden from customers. Tickets already sold still admit.
      </Text>
    </Column>
  );
}
