import type { Payment, Source } from '@faaji/contract/api/payments';
import { useState } from 'react';
import { refreshAll, useApi } from '../../api/client';
import { useAddCard } from './cards';

/** What the customer can pay a quote with, and which of it they have chosen. It loads beside the quote. */
export function useFunds(quote: Payment | undefined) {
  const wallet = useApi('GET /wallet', {});
  const cards = useApi('GET /cards', {});
  const [prefersCard, setPrefersCard] = useState(false);
  const [cardId, setCardId] = useState<string>();

  function chooseCard({ id }: { id: string }) {
    setCardId(id);
    setPrefersCard(true);
  }
  const adding = useAddCard(chooseCard);

  function describe() {
    if (!quote || !wallet.data || !cards.data) return undefined;
    const { balanceKobo } = wallet.data;
    const { items } = cards.data;
    const card = items.find(({ id }) => id === cardId) ?? items[0];
    const byWallet: Source | undefined = balanceKobo >= quote.totalKobo ? { type: 'wallet' } : undefined;
    const byCard: Source | undefined = card && { type: 'card', cardId: card.id };
    // A card never stands in for a short wallet unless it is chosen.
    const source = prefersCard || !quote.sources.includes('wallet') ? byCard : byWallet;
    const chooseWallet = () => setPrefersCard(false);
    return { balanceKobo, cards: items, card, source, adding, chooseCard, chooseWallet };
  }

  return {
    data: describe(),
    error: wallet.error ?? cards.error,
    isPaused: wallet.isPaused || cards.isPaused,
    refetch: refreshAll,
  };
}

export type Funds = NonNullable<ReturnType<typeof useFunds>['data']>;
