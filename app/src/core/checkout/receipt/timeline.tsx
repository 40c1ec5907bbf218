import type { Payment, TimelineStep } from '@faaji/contract/api/payments';
import { formatDay, formatTime } from '@faaji/contract/time';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useNow } from '../../../api/clock';
import { Badge } from '../../../ui/badge';
import { type Glyph, IconDisc } from '../../../ui/icon';
import { Card, Column, Row } from '../../../ui/layout';
import { Heading, Text } from '../../../ui/text';
import { useColours } from '../../../ui/theme';
import type { Tone } from '../../../ui/tokens';
import { Balance, useBalanceHidden } from '../../balance';
import { isHeld, whereabouts } from './words';

const ARRIVED = { glyph: Check, tone: 'good', solid: true } as const;

const MARKS: Record<TimelineStep['step'], { glyph: Glyph; tone?: Tone; solid?: boolean }> = {
  debited: { glyph: ArrowUpRight },
  charging: { glyph: Landmark },
  charged: { glyph: CreditCard },
  waiting: { glyph: Clock, tone: 'wait' },
  held: { glyph: Clock, tone: 'wait' },
  asked_again: { glyph: RotateCw },
  failed: { glyph: X, tone: 'bad' },
  delivered: ARRIVED,
  refunded: ARRIVED,
  credited: ARRIVED,
  delivered_late: ARRIVED,
};

export function Timeline({ payment, balanceKobo }: { payment: Payment; balanceKobo?: number }) {
  const colours = useColours();
  const hidden = useBalanceHidden();
  // A debit's detail is the balance before and after.
  const timeline = payment.timeline.map((each) =>
    hidden && each.step === 'debited' ? { ...each, detail: 'Balance hidden' } : each,
  );
  const { glyph, tone = 'link' } = payment.status === 'pending' || isHeld(payment) ? MARKS.waiting : ARRIVED;
  return (
    <Card gap={0} padding={0} style={{ overflow: 'hidden' }}>
      <Row wrap padding={16} justify="space-between">
        <Heading>Where is my money?</Heading>
        <Badge label={whereabouts(payment)} tone={tone} icon={glyph} />
      </Row>
      <Column style={{ paddingHorizontal: 16 }}>
        <Steps timeline={timeline} />
      </Column>
      {balanceKobo !== undefined && (
        <Row wrap padding={16} justify="space-between" style={{ backgroundColor: colours[`${tone}Soft`] }}>
          <Text variant="small" strong colour={tone}>
            Balance now
          </Text>
          <Balance kobo={balanceKobo} />
        </Row>
      )}
    </Card>
  );
}

export const Steps = ({ timeline }: Pick<Payment, 'timeline'>) => (
  <Column role="list">
    {timeline.map((step, index) => (
      <Step key={index} {...step} last={index === timeline.length - 1} />
    ))}
  </Column>
);

function Step({ step, title, detail, at, last }: TimelineStep & { last: boolean }) {
  const { line } = useColours();
  const day = formatDay(at, useNow());
  return (
    <Row role="listitem" gap={12} align="stretch">
      <Column align="center">
        <IconDisc size={32} {...MARKS[step]} />
        {!last && <Column grow style={{ width: 2, backgroundColor: line }} />}
      </Column>
      <Column grow style={{ paddingBottom: 16 }}>
        <Row align="baseline">
          <Text variant="small" strong grow>
            {title}
          </Text>
          <Text variant="caption" colour="muted">
            {day === 'Today' ? formatTime(at) : `${day}, ${formatTime(at)}`}
          </Text>
        </Row>
        <Text variant="small" colour="muted">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}
