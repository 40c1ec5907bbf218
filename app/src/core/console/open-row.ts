import { router, useLocalSearchParams } from 'expo-router';

const onOpen = ({ id }: { id: string }) => router.setParams({ open: id });
const close = () => router.setParams({ open: undefined });

/** Which of a `Table`'s rows is open. It is kept in the address, so it survives a reload. */
export const useOpenRow = () => ({ openId: useLocalSearchParams<{ open?: string }>().open, onOpen, close });
