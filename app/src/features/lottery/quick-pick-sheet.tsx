import type { Draw } from '@faaji/contract/api/lottery';
import { FEWEST_PICKS, pickNumbers } from '@faaji/contract/lottery';
import { useState } from 'react';
import { Button } from '../../ui/button';
import { Choice } from '../../ui/choice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { countEntries, describePrize } from './words';

const COUNTS = [1, 2, 5, 10, 20];

interface Props {
  draw: Draw;
  /** How many more entries one payment can take. */
  room: number;
  onAdd: (entries: number[][]) => void;
  onClose: () => void;
}

export function QuickPickSheet({ draw, room, onAdd, onClose }: Props) {
  const sizes = draw.prizes.map((prize) => prize.picks);
  const [picks, setPicks] = useState(sizes[0] ?? FEWEST_PICKS);
  const [count, setCount] = useState(1);
  return (
    <Sheet title="Quick pick" onClose={onClose}>
      <Choice label="Numbers in each entry" options={sizes} value={picks} onChange={setPicks} />
      <Text variant="small" colour="muted">
        {describePrize(draw, picks)}
      </Text>
      <Choice
        label="How many entries"
        options={COUNTS.filter((offered) => offered <= room)}
        value={count}
        onChange={setCount}
      />
      <Button
        variant="main"
        label={`Add ${countEntries(count)}`}
        onPress={() => onAdd(Array.from({ length: count }, () => pickNumbers(picks)))}
      />
    </Sheet>
  );
}
