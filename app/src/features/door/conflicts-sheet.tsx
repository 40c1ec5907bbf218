import type { Conflict } from '@faaji/contract/api/door';
import { formatCount } from '@faaji/contract/money';
import { useNow } from '../../api/clock';
import { Button } from '../../ui/button';
import { Item, ItemCard } from '../../ui/rows';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { describeConflict, describeScan, describeTicket } from './words';

const MOST_SHOWN = 20;

interface Props {
  conflicts: Conflict[];
  onDismiss: () => unknown;
  onClose: () => void;
}

export function ConflictsSheet({ conflicts, onDismiss, onClose }: Props) {
  const now = useNow();
  return (
    <Sheet title="Found after syncing" onClose={onClose}>
      <Text colour="muted">
        These guests were let in while this door was offline. Tell the manager, who has them all under Door
        report.
      </Text>
      <ItemCard>
        {conflicts.slice(0, MOST_SHOWN).map((conflict) => {
          const { title, detail } = describeConflict(conflict, now);
          return (
            <Item
              key={conflict.id}
              title={`${title}: ${describeTicket(conflict)}`}
              subtitle={`${conflict.show.title}\nLet in by ${describeScan(conflict.scan, now)}.\n${detail}`}
            />
          );
        })}
      </ItemCard>
      {conflicts.length > MOST_SHOWN && (
        <Text colour="muted">And {formatCount(conflicts.length - MOST_SHOWN)} more.</Text>
      )}
      <Button variant="main" label="Clear from this door" onPress={onDismiss} />
    </Sheet>
  );
}
