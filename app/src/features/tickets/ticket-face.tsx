import type { Ticket } from '@faaji/contract/api/tickets';
import { publicName } from '@faaji/contract/phone';
import { inFours } from '@faaji/contract/short-codes';
import { formatDate, formatTime } from '@faaji/contract/time';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useMe } from '../../core/session';
import { BrightScreen } from '../../device/bright-screen';
import { Adire } from '../../ui/adire';
import { Badge } from '../../ui/badge';
import { IconDisc } from '../../ui/icon';
import { Card, Column, Divider, Row } from '../../ui/layout';
import { QrCode } from '../../ui/qr-code';
import { useColumnWidth } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { useColours } from '../../ui/theme';
import { radius, size } from '../../ui/tokens';
import { fateOf, STATUS_BADGES } from './words';

const BAND_HEIGHT = 36;
const NOTCH_RADIUS = 12;
const ONE_LINE_TITLE_LENGTH = 18;
const MIN_QR_SIZE = 180;
/** What the rest of the screen takes up. The QR code gets all that is left. */
const AROUND_QR = { width: 80, height: 440 };

export function TicketFace({ ticket }: { ticket: Ticket }) {
  const me = useMe();
  const badge = STATUS_BADGES[ticket.status];
  const admits = ticket.status === 'active';
  return (
    <Card gap={0} padding={0} style={{ borderRadius: radius.sheet }}>
      <Band />
      <Column gap={12} padding={16} style={{ paddingBottom: 0 }}>
        <Column>
          <Row align="flex-start">
            <Heading variant={ticket.title.length > ONE_LINE_TITLE_LENGTH ? 'heading' : 'title'} grow>
              {ticket.title}
            </Heading>
            <Tier name={ticket.tier} />
          </Row>
          <Text colour="muted">{ticket.venue}</Text>
        </Column>
        <Row wrap justify="space-between">
          <Detail label="Date" value={formatDate(ticket.startsAt)} />
          <Detail label="Time" value={formatTime(ticket.startsAt)} />
          <Detail label="Screen" value={ticket.room?.replace(/^Screen /, '')} />
          <Detail label="Seat" value={ticket.seat} />
        </Row>
      </Column>
      <Perforation />
      <Column gap={12} padding={16} style={{ paddingTop: 0 }}>
        {admits ? <Codes ticket={ticket} /> : <Fate ticket={ticket} />}
        <Divider />
        <Row wrap justify="space-between">
          <Text variant="small" colour="muted" style={{ flexShrink: 1 }}>
            {publicName(me)}
          </Text>
          <Badge {...badge} label={admits ? `${badge.label} · admits one` : badge.label} />
        </Row>
      </Column>
    </Card>
  );
}

const Band = () => (
  <Column
    align="center"
    style={{
      margin: -1,
      overflow: 'hidden',
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: useColours().brand,
    }}
  >
    <Adire columns={Math.ceil(size.column / BAND_HEIGHT)} cell={BAND_HEIGHT} />
  </Column>
);

const Tier = ({ name }: { name: string }) => (
  <Column
    padding={4}
    style={{
      maxWidth: '40%',
      marginTop: 4,
      paddingHorizontal: 8,
      borderRadius: 6,
      backgroundColor: useColours().ink,
    }}
  >
    <Text variant="caption" strong colour="canvas">
      {name}
    </Text>
  </Column>
);

const Detail = ({ label, value }: { label: string; value?: string | null }) =>
  value ? (
    <Column accessible style={{ flexShrink: 1 }}>
      <Text variant="caption" colour="muted">
        {label}
      </Text>
      <Text variant="subheading">{value}</Text>
    </Column>
  ) : null;

/** It reaches over the card's border, so that the notches bite into the edge. */
function Perforation() {
  const { canvas, line } = useColours();
  return (
    <Column aria-hidden style={{ marginHorizontal: -1 }}>
      <Svg width="100%" height={2 * NOTCH_RADIUS + 4}>
        <Line x1="0%" x2="100%" y1="50%" y2="50%" stroke={line} strokeWidth={2} strokeDasharray="6 5" />
        <Circle cx="0%" cy="50%" r={NOTCH_RADIUS} fill={canvas} stroke={line} />
        <Circle cx="100%" cy="50%" r={NOTCH_RADIUS} fill={canvas} stroke={line} />
      </Svg>
    </Column>
  );
}

function Codes({ ticket: { qrCode, shortCode } }: { ticket: Ticket }) {
  const fitting = Math.min(
    useColumnWidth() - AROUND_QR.width,
    useWindowDimensions().height - AROUND_QR.height,
  );
  if (!qrCode || !shortCode) return null;
  return (
    <Column gap={4} align="center">
      <BrightScreen />
      <QrCode value={qrCode} label="Ticket QR code" size={Math.max(MIN_QR_SIZE, fitting)} />
      <Text strong selectable align="center" style={{ letterSpacing: 2 }}>
        {inFours(shortCode)}
      </Text>
    </Column>
  );
}

function Fate({ ticket }: { ticket: Ticket }) {
  const { icon, tone, title, detail } = fateOf(ticket);
  return (
    <Column gap={8} padding={24} align="center" aria-live="polite">
      <IconDisc glyph={icon} tone={tone} size={72} />
      <Text strong align="center">
        {title}
      </Text>
      <Text variant="small" colour="muted" align="center">
        {detail}
      </Text>
    </Column>
  );
}
