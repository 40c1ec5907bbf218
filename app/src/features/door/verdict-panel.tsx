import type { Verdict } from '@faaji/contract/api/door';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useNow } from '../../api/clock';
import { whenAndWhere } from '../../core/console/show-marks';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { useColours } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import type { Ruling } from './words';

const GLYPHS = { good: Check, wait: Clock, bad: X };

interface Props {
  ruling: Ruling;
  ticket?: Verdict['ticket'];
  note?: string;
}

/** A block of colour with a mark and two words, to be read at arm's length. */
export function VerdictPanel({ ruling: { tone, title, order }, ticket, note }: Props) {
  const colours = useColours();
  return (
    <Column
      role="alert"
      gap={12}
      padding={16}
      justify="center"
      style={{ flexGrow: 1, backgroundColor: colours[tone] }}
    >
      <Row gap={12}>
        <Column padding={12} style={{ borderRadius: radius.round, backgroundColor: colours.canvas }}>
          <Icon glyph={GLYPHS[tone]} size={28} colour={tone} />
        </Column>
        <Column grow>
          <Heading variant="display" colour="canvas">
            {title}
          </Heading>
          <Text strong colour="canvas">
            {order}
          </Text>
        </Column>
      </Row>
      <Column style={{ height: 1, opacity: 0.2, backgroundColor: colours.canvas }} />
      {ticket && <TicketFacts {...ticket} />}
      {note ? (
        <Text variant="small" strong colour="canvas">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

function TicketFacts({ show, seat, tier }: NonNullable<Verdict['ticket']>) {
  const now = useNow();
  return (
    <Row gap={16} align="flex-start">
      <Column grow>
        <Text variant="small" colour="canvas">
          {whenAndWhere(show, now)}
        </Text>
        <Text variant="heading" colour="canvas" numberOfLines={2}>
          {show.title}
        </Text>
      </Column>
      <Column style={{ maxWidth: '45%' }}>
        <Text variant="small" colour="canvas" align="right">
          {seat ? `${tier} seat` : 'Ticket'}
        </Text>
        <Text variant="heading" colour="canvas" align="right">
          {seat ?? tier}
        </Text>
      </Column>
    </Row>
  );
}
