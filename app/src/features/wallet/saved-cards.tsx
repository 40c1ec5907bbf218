import type { Card } from '@faaji/contract/api/wallet';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useApi, useChange } from '../../api/client';
import { useOfflineReason } from '../../api/connection';
import { cardName, useAddCard } from '../../core/checkout/cards';
import { Button, IconButton } from '../../ui/button';
import { Failure } from '../../ui/callout';
import { IconDisc } from '../../ui/icon';
import { Item, ItemCard, Section } from '../../ui/rows';
import { ConfirmSheet } from '../../ui/sheet';
import { Empty, Loaded } from '../../ui/states';

export function SavedCards() {
  const cards = useApi('GET /cards', {});
  const adding = useAddCard();
  const offline = useOfflineReason();
  const [unwanted, setUnwanted] = useState<Card>();
  return (
    <Section title="Debit cards">
      <Loaded query={cards} skeleton={[68]}>
        {({ items }) => (
          <ItemCard>
            {items.length === 0 && (
              <Empty
                icon={CreditCard}
                title="No saved cards"
                detail="Add one to fund your wallet, or to pay with it directly."
              />
            )}
            {items.map((card) => (
              <Item
                key={card.id}
                title={cardName(card)}
                subtitle={`Expires ${card.expiry}`}
                before={<IconDisc glyph={CreditCard} />}
                after={
                  <IconButton
                    icon={Trash}
                    label={`Delete ${cardName(card)}`}
                    onPress={() => setUnwanted(card)}
                  />
                }
              />
            ))}
          </ItemCard>
        )}
      </Loaded>
      <Failure error={adding.error} />
      <Button
        icon={Plus}
        label="Add card"
        busy={adding.isPending}
        disabledBecause={offline}
        onPress={adding.start}
      />
      {unwanted && <DeleteCard card={unwanted} onClose={() => setUnwanted(undefined)} />}
    </Section>
  );
}

function DeleteCard({ card, onClose }: { card: Card; onClose: () => void }) {
  const deleting = useChange('DELETE /cards/:id', onClose);
  return (
    <ConfirmSheet
      title="Delete this card?"
      detail={`To pay with ${cardName(card)} again, you will have to add it again. Your balance stays as it is.`}
      confirmLabel="Delete card"
      progress={deleting}
      onConfirm={() => deleting.mutate({ params: { id: card.id } })}
      onClose={onClose}
    />
  );
}
