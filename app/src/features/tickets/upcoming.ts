import type { Ticket } from '@faaji/contract/api/tickets';
import { LIMITS } from '@faaji/contract/limits';
import { useEffect } from 'react';
import { pagesQuery, queryClient, useApi, usePages } from '../../api/client';
import { useNow } from '../../api/clock';
import type { Loadable } from '../../ui/states';
import { stillAhead } from './order';

const UPCOMING = { query: { when: 'upcoming', limit: LIMITS.pageItems } } as const;

/** Every ticket whose show has not ended, soonest first. One cached query serves every screen that shows them. */
export function useUpcomingTickets() {
  const query = usePages('GET /tickets', UPCOMING);
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const now = useNow();
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return { ...query, data: data && stillAhead(data, now) };
}

/** Stays behind every screen, so that a ticket is on the phone as soon as it is bought or received. */
export function TicketKeeper(): null {
  useUpcomingTickets();
  return null;
}

/** An upcoming ticket comes from the cached list, so it opens without the network. */
export function useTicket(id: string): Loadable<Ticket> {
  const cached = useUpcomingTickets().data?.find((ticket) => ticket.id === id);
  const { data, error, isPaused, refetch } = useApi(
    'GET /tickets/:id',
    { params: { id } },
    { enabled: !cached },
  );
  return { data: cached ?? data, error, isPaused, refetch };
}

/** Puts a changed ticket in the cache at once, so that no void QR code shows if the network now drops. */
export function keepTicket(changed: Ticket): void {
  const swap = (ticket: Ticket) => (ticket.id === changed.id ? changed : ticket);
  queryClient.setQueryData(
    pagesQuery('GET /tickets', UPCOMING).queryKey,
    (list) =>
      list && { ...list, pages: list.pages.map((page) => ({ ...page, items: page.items.map(swap) })) },
  );
}
