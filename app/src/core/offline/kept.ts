import type { Route } from '@faaji/contract/api';
import { DAY_MS, HOUR_MS } from '@faaji/contract/time';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';

/** Raise this when the answer of a route below changes shape. Older caches are then thrown away. */
export const CACHE_VERSION = 1;

/** What is on sale shows at once while it is fetched again, unless it is so old that it would mislead. */
const ON_SALE = { maxAgeMs: 3 * DAY_MS };

/** What is worth having offline: how many of a route's latest answers, and how many pages of each. */
export const KEPT: { route: Route; answers: number; pages?: number; maxAgeMs?: number }[] = [
  { route: 'GET /wallet', answers: 1 },
  { route: 'GET /cards', answers: 1 },
  { route: 'GET /tickets', answers: 4, pages: 5 },
  { route: 'GET /activity', answers: 16 },
  { route: 'GET /payments/:id', answers: 30 },
  { route: 'GET /meter-tokens', answers: 1 },
  { route: 'GET /bill-accounts', answers: 1 },
  { route: 'GET /notices', answers: 2 },
  { route: 'GET /stores/:storeId/shows', answers: 3, pages: 3 },
  { route: 'GET /movies', answers: 2, ...ON_SALE },
  { route: 'GET /movies/:id', answers: 5, ...ON_SALE },
  { route: 'GET /movies/:id/schedule', answers: 5, maxAgeMs: HOUR_MS },
  { route: 'GET /events', answers: 2, ...ON_SALE },
  { route: 'GET /event-cities', answers: 1, ...ON_SALE },
  { route: 'GET /restaurants', answers: 2, ...ON_SALE },
  { route: 'GET /stores', answers: 3, ...ON_SALE },
  { route: 'GET /billers', answers: 1, ...ON_SALE },
];

export const RECENT_ACTIVITY = ['GET /activity', { query: { limit: 4 } }] as const;
export const TOKEN_LIST = ['GET /meter-tokens', { query: { limit: 10 } }] as const;

type Saved = DehydratedState['queries'][number];

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

const firstPages = (data: unknown, count: number) =>
  isPaged(data) ? { pages: data.pages.slice(0, count), pageParams: data.pageParams.slice(0, count) } : data;

/** The last good answer, with no trace of a refetch that failed. It is checked again when it is next shown. */
const lastGood = (query: Saved, pages: number): Saved => ({
  ...query,
  state: {
    ...query.state,
    data: firstPages(query.state.data, pages),
    status: 'success',
    error: null,
    fetchFailureCount: 0,
    fetchFailureReason: null,
    fetchMeta: null,
    isInvalidated: true,
  },
});

export const worthKeeping = (queries: Saved[]): Saved[] =>
  KEPT.flatMap(({ route, answers, pages = 1 }) =>
    queries
      .filter(({ queryKey }) => queryKey[0] === route)
      .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
      .slice(0, answers)
      .map((query) => lastGood(query, pages)),
  );

export const stillWorthShowing = (queries: Saved[], nowMs: number): Saved[] =>
  queries.filter(({ queryKey, state }) =>
    KEPT.some(
      ({ route, maxAgeMs = Infinity }) => route === queryKey[0] && nowMs - state.dataUpdatedAt <= maxAgeMs,
    ),
  );
