import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ComponentProps, useState } from 'react';
import { Button } from '../../ui/button';
import { useLeave } from './unsaved';

const NEW = 'new';

const onOpen = ({ id }: { id: string }) => router.setParams({ open: id });
const close = () => router.setParams({ open: undefined });

/** Which of a page's rows is open. It is kept in the address, so it survives a reload. */
export function useOpenRow<Item extends { id: string }>(rows: Item[] = []) {
  const openId = useLocalSearchParams<{ open?: string }>().open;
  const listed = rows.find(({ id }) => id === openId);
  // A search that hides the row must not take its form away.
  const [lastListed, setLastListed] = useState(listed);
  if (listed && listed !== lastListed) setLastListed(listed);
  const row = lastListed?.id === openId ? lastListed : undefined;
  return { openId, row, isNew: openId === NEW, onOpen, close };
}

/** Opens a panel that is not a row's, by an `id` of the page's choosing. */
export function OpenButton({
  id,
  ...button
}: { id: string } & Omit<ComponentProps<typeof Button>, 'onPress'>) {
  const { openId } = useOpenRow();
  const leave = useLeave();
  return <Button compact {...button} onPress={() => id !== openId && leave(() => onOpen({ id }))} />;
}

/** The page's main action, until a panel opens with its own. */
export const AddButton = ({ label }: { label: string }) => (
  <OpenButton id={NEW} variant={useOpenRow().openId ? 'plain' : 'main'} icon={Plus} label={label} />
);
