import type { Draw } from '@faaji/contract/api/lottery';
import { LIMITS } from '@faaji/contract/limits';
import { DRAWN_NUMBERS, FEWEST_PICKS, HIGHEST_NUMBER } from '@faaji/contract/lottery';
import { formatNaira } from '@faaji/contract/money';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Shuffle from 'lucide-react-native/icons/shuffle';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Button, IconButton } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { Card, Row, Words } from '../../ui/layout';
import { Section } from '../../ui/rows';
import { Text } from '../../ui/text';
import { Balls } from './balls';
import { PickSheet } from './pick-sheet';
import { QuickPickSheet } from './quick-pick-sheet';

interface Props {
  draw: Draw;
  entries: number[][];
  onChange: (entries: number[][]) => void;
}

/** The entries that are about to be bought, and the two ways to add to them. */
export function Slip({ draw, entries, onChange }: Props) {
  const [sheet, setSheet] = useState<'pick' | 'quickPick'>();
  // Kept here, so that closing the sheet half-way loses nothing.
  const [picked, setPicked] = useState<number[]>([]);
  const room = LIMITS.lotteryEntriesPerPayment - entries.length;

  const close = () => setSheet(undefined);
  function add(more: number[][]) {
    onChange([...entries, ...more]);
    close();
  }
  function addPicked() {
    add([picked]);
    setPicked([]);
  }

  return (
    <Section title="Your numbers">
      <Card>
        <Text variant="small" colour="muted">
          Pick {FEWEST_PICKS} to {DRAWN_NUMBERS} numbers from 1 to {HIGHEST_NUMBER}, for{' '}
          {formatNaira(draw.priceKobo)} an entry. It wins if all of them are among the {DRAWN_NUMBERS} drawn.
        </Text>
        {room > 0 ? (
          <Row wrap>
            <Words>
              <Button compact icon={Grid3x3} label="Choose" onPress={() => setSheet('pick')} />
            </Words>
            <Words>
              <Button compact icon={Shuffle} label="Quick pick" onPress={() => setSheet('quickPick')} />
            </Words>
          </Row>
        ) : (
          <Callout>That is as many entries as one payment takes.</Callout>
        )}
        {entries.map((numbers, index) => (
          <Row key={index} justify="space-between">
            <Balls label={`Entry ${index + 1}`} look="picked" numbers={numbers} />
            <IconButton
              icon={X}
              label={`Remove entry ${index + 1}`}
              onPress={() => onChange(entries.filter((entry) => entry !== numbers))}
            />
          </Row>
        ))}
      </Card>
      {sheet === 'pick' && (
        <PickSheet draw={draw} picked={picked} onChange={setPicked} onAdd={addPicked} onClose={close} />
      )}
      {sheet === 'quickPick' && <QuickPickSheet draw={draw} room={room} onAdd={add} onClose={close} />}
    </Section>
  );
}
