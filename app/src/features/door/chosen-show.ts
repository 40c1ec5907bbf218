import type { DoorShow } from '@faaji/contract/api/door';
import { useNow } from '../../api/clock';
import { remembered } from '../../device/storage';

const useChoices = remembered<Record<string, DoorShow | undefined>>('door-shows', {});

/** The show that this device's door is set to, until that show ends. */
export function useChosenShow(storeId: string) {
  const now = useNow();
  const show = useChoices((choices) => choices[storeId]);
  const choose = (chosen: DoorShow | undefined) => void useChoices.setState({ [storeId]: chosen });
  return [show && Date.parse(show.endsAt) > now ? show : undefined, choose] as const;
}
