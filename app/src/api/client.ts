import type { Route } from '@faaji/contract/api';
import {
  infiniteQueryOptions,
  QueryClient,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { createContext, use, useMemo } from 'react';
import { isUncertain } from './errors';
import { withToken } from './tokens';
import { type Answer, type Input, send } from './transport';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: 30_000, retry: (failures, error) => isUncertain(error) && failures < 2 },
    // Offline, a change fails at once. It is never queued to fire later.
    mutations: { networkMode: 'always' },
  },
});

/** Calls an endpoint as the signed-in person. */
export const api = <R extends Route>(route: R, input: Input<R>): Promise<Answer<R>> =>
  withToken((token) => send(route, input, token));

/** Marks everything as out of date. The screen in front reloads now, and the others when they return. */
export function refreshAll(): Promise<void> {
  for (const query of queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' })) {
    // The library restarts only a reload that is being watched. Any other read may be older than the change.
    if (query.isActive() && query.state.data !== undefined) continue;
    query.promise?.then(
      () =>
        queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true }, { cancelRefetch: false }),
      () => undefined,
    );
  }
  return queryClient.invalidateQueries();
}

const GATHER_MS = 250;
let gathering: ReturnType<typeof setTimeout> | undefined;

/** A payment's answer and the stream tell of the same change a moment apart. One reload serves both. */
export function refreshSoon(): void {
  gathering ??= setTimeout(() => {
    gathering = undefined;
    void refreshAll();
  }, GATHER_MS);
}

type Options<Data> = Pick<
  UseQueryOptions<Data>,
  'enabled' | 'refetchInterval' | 'staleTime' | 'placeholderData'
>;

/** False for what reads in the background, behind every screen. */
export const OnScreen = createContext(false);

/** A screen follows its answers only while it is in front. */
function useWatching() {
  const onScreen = use(OnScreen);
  return { subscribed: useIsFocused(), meta: useMemo(() => ({ onScreen }), [onScreen]) };
}

export const apiQuery = <R extends Route>(route: R, input: Input<R>) =>
  queryOptions<Answer<R>>({
    queryKey: [route, input],
    queryFn: () => api(route, input),
  });

export function useApi<R extends Route>(route: R, input: Input<R>, options?: Options<Answer<R>>) {
  return useQuery({ ...apiQuery(route, input), ...options, ...useWatching() });
}

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
type ListRoute = { [R in Route]: Answer<R> extends Page<unknown> ? R : never }[Route];
type ItemOf<R extends Route> = Answer<R> extends Page<infer Item> ? Item : never;

const allItems = <Item>({ pages }: { pages: Page<Item>[] }) => pages.flatMap((page) => page.items);

export const pagesQuery = <R extends ListRoute>(route: R, input: Input<R>) =>
  infiniteQueryOptions({
    queryKey: [route, input, 'pages'],
    queryFn: ({ pageParam: cursor }) =>
      // oxlint-disable-next-line typescript/no-unsafe-type-assertion -- every ListRoute answers with a page
      api(route, { ...input, query: { ...input.query, cursor } }) as Promise<Page<ItemOf<R>>>,
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: allItems<ItemOf<R>>,
  });

/** A list endpoint's items, a page at a time. */
export function usePages<R extends ListRoute>(
  route: R,
  input: Input<R>,
  options?: { enabled?: boolean; refetchInterval?: number },
) {
  return useInfiniteQuery({ ...pagesQuery(route, input), ...options, ...useWatching() });
}

/** A change, after which every screen shows its effect. */
export function useChange<R extends Route>(route: R, onSuccess?: (answer: Answer<R>) => unknown) {
  return useMutation({
    mutationFn: (input: Input<R>) => api(route, input),
    onSuccess: (answer) => onSuccess?.(answer),
    // A refusal often means that the screen was out of date.
    onSettled: () => void refreshAll(),
  });
}
