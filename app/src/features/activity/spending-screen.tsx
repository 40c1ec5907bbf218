import { formatNaira } from '@faaji/contract/money';
import { inLagos } from '@faaji/contract/time';
import { plural } from '@faaji/contract/words';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useApi } from '../../api/client';
import { useNow } from '../../api/clock';
import type { Answer } from '../../api/transport';
import { SERVICES } from '../../core/services';
import { Amount } from '../../ui/amount';
import { BarChart } from '../../ui/bar-chart';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Card, Column, Divider, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Empty, Loaded } from '../../ui/states';
import { Heading, Text } from '../../ui/text';
import { size } from '../../ui/tokens';

export function SpendingScreen() {
  const [monthsAgo, setMonthsAgo] = useState(0);
  const month = inLagos(useNow()).minus({ months: monthsAgo });
  const spending = useApi('GET /spending', { query: { month: month.toFormat('yyyy-MM') } });
  const goEarlier = () => setMonthsAgo(monthsAgo + 1);

  return (
    <Screen title="Spending">
      <Row>
        <Heading grow variant="heading" aria-live="polite">
          {month.toFormat('LLLL yyyy')}
        </Heading>
        <IconButton icon={ChevronLeft} label="Previous month" onPress={goEarlier} />
        <Column align="center" style={{ width: size.touch }}>
          {monthsAgo > 0 ? (
            <IconButton icon={ChevronRight} label="Next month" onPress={() => setMonthsAgo(monthsAgo - 1)} />
          ) : (
            <Icon glyph={ChevronRight} colour="line" />
          )}
        </Column>
      </Row>
      <Loaded query={spending} skeleton={[340]}>
        {(spent) =>
          spent.totalKobo > 0 ? (
            <Breakdown {...spent} />
          ) : (
            <Empty
              icon={ChartBar}
              title={`Nothing spent in ${month.toFormat('LLLL')}`}
              detail="What you pay for shows here, service by service."
              action={{ label: 'See the month before', onPress: goEarlier }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

const percent = (share: number) => (share < 0.01 ? 'Under 1%' : `${Math.round(100 * share)}%`);

const Breakdown = ({ totalKobo, services }: Answer<'GET /spending'>) => (
  <Card gap={16}>
    <Column gap={4}>
      <Amount variant="display" kobo={totalKobo} koboColour="muted" />
      <Text variant="small" colour="muted">
        Spent from your wallet and cards, leaving out what was refunded.
      </Text>
    </Column>
    <Divider />
    <BarChart
      label="Spending by service"
      format={formatNaira}
      bars={services.map(({ type, spentKobo, payments }) => ({
        label: SERVICES[type].label,
        icon: SERVICES[type].icon,
        value: spentKobo,
        detail: `${percent(spentKobo / totalKobo)} · ${plural(payments, 'payment')}`,
      }))}
    />
  </Card>
);
