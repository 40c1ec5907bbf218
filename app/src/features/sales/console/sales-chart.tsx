import type { Overview } from '@faaji/contract/api/sales';
import { formatNaira, naira } from '@faaji/contract/money';
import { formatDate, inLagos } from '@faaji/contract/time';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { Card, Column, Row } from '../../../ui/layout';
import { Empty } from '../../../ui/states';
import { Heading, Text } from '../../../ui/text';
import { useColours } from '../../../ui/theme';

const TALLEST = 128;
const ROOM_FOR_EXACT_AMOUNTS = 800;

/** `₦1.7m` or `₦940k`, for a column too narrow for every digit. */
function shortNaira(kobo: number): string {
  const rounded = Number((kobo / naira(1)).toPrecision(2));
  if (rounded >= 1e6) return `₦${rounded / 1e6}m`;
  return rounded >= 1e3 ? `₦${rounded / 1e3}k` : `₦${rounded}`;
}

/** A column for each day, under its amount. The last is today. */
export function SalesChart({ days }: Pick<Overview, 'days'>) {
  const { link, line } = useColours();
  const [width, setWidth] = useState(0);
  const format = width >= ROOM_FOR_EXACT_AMOUNTS ? formatNaira : shortNaira;
  const bestKobo = Math.max(1, ...days.map(({ salesKobo }) => salesKobo));
  const totalKobo = days.reduce((sum, { salesKobo }) => sum + salesKobo, 0);
  if (totalKobo === 0) {
    return (
      <Card>
        <Empty
          icon={ChartColumn}
          title={`No sales in the last ${days.length} days`}
          detail="Each day’s takings are charted here. Check that customers can find you, with something to pay for."
        />
      </Card>
    );
  }
  return (
    <Card onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Row wrap justify="space-between">
        <Heading>Sales by day</Heading>
        <Text variant="small" colour="muted">
          Last {days.length} days ·{' '}
          <Text variant="small" strong>
            {formatNaira(totalKobo)}
          </Text>
        </Text>
      </Row>
      <Row
        role="group"
        aria-label="Sales by day"
        gap={0}
        align="flex-end"
        style={{ minHeight: TALLEST + 44 }}
      >
        {days.map(({ day, salesKobo }, index) => {
          const isToday = index === days.length - 1;
          const words = {
            variant: 'caption',
            strong: isToday,
            colour: isToday ? 'ink' : 'muted',
            align: 'center',
          } as const;
          return (
            <Column
              key={day}
              grow
              gap={4}
              accessible
              role="img"
              aria-label={`${formatDate(day)}: ${formatNaira(salesKobo)}`}
            >
              <Text {...words}>{format(salesKobo)}</Text>
              <Column align="center" style={{ borderBottomWidth: 1, borderColor: line }}>
                <Column
                  style={{
                    width: '60%',
                    maxWidth: 64,
                    height: Math.ceil((TALLEST * salesKobo) / bestKobo),
                    borderTopLeftRadius: 6,
                    borderTopRightRadius: 6,
                    backgroundColor: link,
                    opacity: isToday ? 1 : 0.6,
                  }}
                />
              </Column>
              <Text {...words}>{isToday ? 'Today' : inLagos(day).toFormat('ccc d')}</Text>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}
