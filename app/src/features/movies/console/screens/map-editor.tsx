import Undo2 from 'lucide-react-native/icons/undo-2';
import { useCallback, useState } from 'react';
import { IconButton } from '../../../../ui/button';
import { Callout } from '../../../../ui/callout';
import { Choice } from '../../../../ui/choice';
import { Card, Column, Row } from '../../../../ui/layout';
import { Stepper } from '../../../../ui/stepper';
import { Text } from '../../../../ui/text';
import * as draw from './drawing';
import { MapGrid } from './map-grid';
import type { Drawing } from './use-drawing';

const WORDS: Record<draw.Tool, { name: string; hint: string }> = {
  seat: { name: 'Seat', hint: 'Choose a place to make it a seat. A mouse can drag across many.' },
  wheelchair: { name: 'Wheelchair', hint: 'Choose a place to keep it for a wheelchair.' },
  gap: { name: 'Gap', hint: 'Choose a seat to take it out. The others keep their numbers.' },
  aisle: { name: 'Aisle', hint: 'Choose a seat to open or close an aisle on its right.' },
  walkway: { name: 'Walkway', hint: 'Choose a seat to open or close a walkway behind its row.' },
};

export function MapEditor({ map, refusal, change, undo }: Drawing) {
  const [tool, setTool] = useState<draw.Tool>('aisle');
  const onDraw = useCallback(
    (spot: draw.Spot, dragged?: boolean) => {
      if (!dragged || draw.isBrush(tool)) change((current) => draw.applyTool(current, tool, spot));
    },
    [change, tool],
  );
  const sizes = [
    { label: 'Rows', thing: 'a row', count: draw.rowCount(map), add: draw.addRow, remove: draw.removeRow },
    {
      label: 'Columns',
      thing: 'a column',
      count: draw.placesAcross(map),
      add: draw.addColumn,
      remove: draw.removeColumn,
    },
  ];

  return (
    <Card>
      <Row wrap gap={16} align="flex-end">
        {sizes.map(({ label, thing, count, add, remove }) => (
          <Column key={label} gap={4} role="group" aria-label={label}>
            <Text variant="small" strong aria-hidden>
              {label}
            </Text>
            <Stepper
              count={count}
              fewer={{ label: `Remove ${thing}`, onPress: () => change(remove) }}
              more={{ label: `Add ${thing}`, onPress: () => change(add) }}
            />
          </Column>
        ))}
        <Row align="flex-end" style={{ flexGrow: 1, flexBasis: 260 }}>
          <Column grow>
            <Choice
              label="Draw"
              options={draw.TOOLS}
              value={tool}
              onChange={setTool}
              nameOf={(each) => WORDS[each].name}
            />
          </Column>
          <IconButton icon={Undo2} label="Undo" onPress={undo} />
        </Row>
      </Row>
      <Callout tone={refusal ? 'bad' : 'muted'}>{refusal ?? WORDS[tool].hint}</Callout>
      <MapGrid map={map} onDraw={onDraw} />
    </Card>
  );
}
