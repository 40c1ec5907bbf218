import { LIMITS } from '@faaji/contract/limits';
import { bestTogether, type Seat } from '@faaji/contract/seats';
import { plural } from '@faaji/contract/words';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { Button, IconButton } from '../../../ui/button';
import { Callout } from '../../../ui/callout';
import { Chip } from '../../../ui/chip';
import { Column, Row } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';

const COUNTS = Array.from({ length: LIMITS.seatsPerHold }, (_, index) => index + 1);

interface Props {
  seats: Seat[];
  taken: ReadonlySet<string>;
  compact: boolean;
  onFound: (names: string[]) => void;
}

export function BestSeats({ seats, taken, compact, onFound }: Props) {
  const [asking, setAsking] = useState<{ noRoomFor?: number }>();
  function find(count: number) {
    const best = bestTogether(seats, taken, count);
    setAsking(best ? undefined : { noRoomFor: count });
    if (best) onFound(best.map(({ name }) => name));
  }
  const Opener = compact ? IconButton : Chip;
  return (
    <>
      <Opener icon={Sparkles} label="Best seats together" onPress={() => setAsking({})} />
      {asking && (
        <Sheet title="How many seats?" onClose={() => setAsking(undefined)}>
          <Text colour="muted">We pick them side by side, where the view is best.</Text>
          {asking.noRoomFor ? (
            <Callout tone="bad">
              No row has room for {asking.noRoomFor} together. Try fewer, or pick from the map.
            </Callout>
          ) : null}
          <Row wrap>
            {COUNTS.map((count) => (
              <Column key={count} style={{ flexGrow: 1, minWidth: '17%' }}>
                <Button
                  label={String(count)}
                  aria-label={plural(count, 'seat')}
                  onPress={() => find(count)}
                />
              </Column>
            ))}
          </Row>
        </Sheet>
      )}
    </>
  );
}
