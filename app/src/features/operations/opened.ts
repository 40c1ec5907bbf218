import { router, useLocalSearchParams } from 'expo-router';

/** The row whose panel is open. It is in the address, so that it can be passed to a colleague. */
export const useOpenId = (): string | undefined => useLocalSearchParams<{ open?: string }>().open;

export const openRow = ({ id }: { id: string }): void => router.setParams({ open: id });

export const closeRow = (): void => router.setParams({ open: undefined });

export const findTransactions = (search: string): void =>
  router.replace(`/console/admin/transactions?search=${encodeURIComponent(search)}`);
