import type { ActivityEntry } from '@faaji/contract/api/activity';
import { useEffect } from 'react';
import { apiQuery, pagesQuery, queryClient, useApi } from '../../api/client';
import type { Answer } from '../../api/transport';
import { isHeld } from '../checkout/receipt/words';
import { RECENT_ACTIVITY, TOKEN_LIST } from './kept';

/** Fetches a receipt once, and again only if what became of the money has changed. */
async function keepReceipt({ id, status, held }: ActivityEntry): Promise<void> {
  const receipt = apiQuery('GET /payments/:id', { params: { id } });
  const kept = queryClient.getQueryData(receipt.queryKey);
  if (kept?.status === status && isHeld(kept) === held) return;

  const { tokens } = await queryClient.fetchQuery({ ...receipt, staleTime: 0 });
  if (tokens.length > 0) await queryClient.prefetchInfiniteQuery(pagesQuery(...TOKEN_LIST));
}

/** Puts Home's entries at the top of the Activity tab, so that offline it is never behind Home. */
function topUpActivity(recent: Answer<'GET /activity'>, updatedAt: number): void {
  const { queryKey } = pagesQuery('GET /activity', { query: {} });
  const { data: list, dataUpdatedAt = 0 } = queryClient.getQueryState(queryKey) ?? {};
  if (dataUpdatedAt >= updatedAt) return;

  const [first, ...later] = list?.pages ?? [];
  const joint = first?.items.findIndex(({ id }) => id === recent.items.at(-1)?.id) ?? -1;
  const joined = list &&
    first &&
    joint >= 0 && {
      ...list,
      pages: [{ ...first, items: [...recent.items, ...first.items.slice(joint + 1)] }, ...later],
    };
  queryClient.setQueryData(queryKey, joined || { pages: [recent], pageParams: [''] }, { updatedAt });
  void queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
}

/** Whatever Home lists under "Recent activity" opens offline. */
export function useKeepRecentActivity(): void {
  const { data, dataUpdatedAt } = useApi(...RECENT_ACTIVITY, { enabled: false });
  useEffect(() => {
    if (!data) return;
    topUpActivity(data, dataUpdatedAt);
    void Promise.allSettled(data.items.map(keepReceipt));
  }, [data, dataUpdatedAt]);
}
