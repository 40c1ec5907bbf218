import type { AirtimeRule } from '@faaji/contract/api/airtime';
import { useLocalSearchParams } from 'expo-router';
import { apiQuery, queryClient, useApi } from '../../../api/client';

/** The rule that the route names. */
export function useRule() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const params = { id };
  return { params, query: useApi('GET /airtime-rules/:id', { params }) };
}

/** Shows a change's answer without waiting for another request. */
export const keepRule = (rule: AirtimeRule): void =>
  void queryClient.setQueryData(
    apiQuery('GET /airtime-rules/:id', { params: { id: rule.id } }).queryKey,
    rule,
  );
