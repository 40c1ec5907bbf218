import type { Draw } from '@faaji/contract/api/lottery';
import { ascending, DRAWN_NUMBERS, entryError, HIGHEST_NUMBER } from '@faaji/contract/lottery';
import { ScrollView } from 'react-native';
import { Button } from '../../ui/button';
import { Column, Divider, Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { size } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { Ball, Balls } from './balls';
import { describePrize } from './words';

const NUMBERS = Array.from({ length: HIGHEST_NUMBER }, (_, index) => index + 1);

/** Seven to a row is the most that leaves each a thumb's width on a small phone. */
const CELL = { width: '14.28%', alignItems: 'center', paddingVertical: 3 } as const;

interface Props {
  draw: Draw;
  picked: number[];
  onChange: (picked: number[]) => void;
  onAdd: () => void;
  onClose: () => void;
}

export function PickSheet({ draw, picked, onChange, onAdd, onClose }: Props) {
  const prize = describePrize(draw, picked.length);
  return (
    <Sheet title={`Pick from 1 to ${HIGHEST_NUMBER}`} scroll={false} onClose={onClose}>
      <Row justify="space-between" style={{ minHeight: size.touch, paddingHorizontal: 16, paddingBottom: 8 }}>
        <Text variant="small" colour="muted" aria-live="polite">
          {picked.length} of up to {DRAWN_NUMBERS}
        </Text>
        {picked.length > 0 && <Balls label="Picked" look="picked" numbers={picked} />}
      </Row>
      <Divider />
      <Grid picked={picked} onChange={onChange} />
      <Divider />
      <Column gap={8} padding={16} style={{ paddingTop: 8 }}>
        {!!prize && (
          <Text variant="small" colour="muted" align="center">
            {prize}
          </Text>
        )}
        <Button variant="main" label="Add entry" disabledBecause={entryError(picked)} onPress={onAdd} />
      </Column>
    </Sheet>
  );
}

const Grid = ({ picked, onChange }: Pick<Props, 'picked' | 'onChange'>) => (
  <ScrollView contentContainerStyle={{ flexDirection: 'row', flexWrap: 'wrap', padding: 12 }}>
    {NUMBERS.map((number) => {
      const checked = picked.includes(number);
      const disabled = !checked && picked.length === DRAWN_NUMBERS;
      return (
        <Touchable
          key={number}
          aria-pressed={checked}
          accessibilityState={{ selected: checked }}
          disabled={disabled}
          onPress={() =>
            onChange(checked ? picked.filter((other) => other !== number) : ascending([...picked, number]))
          }
          style={[CELL, disabled && { opacity: 0.4 }]}
        >
          <Ball number={number} look={checked ? 'picked' : 'plain'} size={42} />
        </Touchable>
      );
    })}
  </ScrollView>
);
