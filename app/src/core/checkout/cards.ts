import type { Card } from '@faaji/contract/api/wallet';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { serverUrl } from '../../api/address';
import { api, apiQuery, queryClient } from '../../api/client';
import { cardForm } from '../../device/card-form';
import { showToast } from '../../ui/toast';

export const cardName = ({ brand, last4 }: Card): string => `${brand} ending ${last4}`;

async function fillInCardForm(): Promise<string> {
  const { id, url } = await api('POST /card-setups', { body: { returnUrl: cardForm.returnUrl() } });
  await cardForm.open(serverUrl(url));
  return id;
}

async function saveCard(filledId?: string): Promise<Card> {
  const id = filledId ?? (await fillInCardForm());
  const card = await api('POST /card-setups/:id/finish', { params: { id } });
  // A first load of the list may be under way, and would not be repeated.
  const cards = apiQuery('GET /cards', {});
  await queryClient.cancelQueries(cards);
  await queryClient.invalidateQueries(cards);
  return card;
}

/** Adds a card at the gateway. Where the form returns by a link to this screen, it carries on from there. */
export function useAddCard(onAdded?: (card: Card) => void) {
  const { cardSetupId } = useLocalSearchParams<{ cardSetupId?: string }>();
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: saveCard,
    onSuccess(card) {
      showToast({ title: 'Card saved' });
      onAdded?.(card);
    },
  });

  useEffect(() => {
    if (cardSetupId) mutate(cardSetupId, { onSettled: () => router.setParams({ cardSetupId: undefined }) });
  }, [cardSetupId, mutate]);

  return { start: () => mutate(undefined), isPending, error, reset };
}
