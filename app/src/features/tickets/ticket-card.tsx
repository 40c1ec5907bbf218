import type { Ticket } from '@faaji/contract/api/tickets';
import { router } from 'expo-router';
import TicketGlyph from 'lucide-react-native/icons/ticket';
import type { PropsWithChildren, ReactNode } from 'react';
import { Card, Column, Row } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

interface Props {
  ticket: Ticket;
  /** The lines above and below the title. */
  lead: string;
  detail: string;
  after?: ReactNode;
}

export const TicketSummary = ({ ticket, lead, detail, after }: Props) => (
  <Row gap={12}>
    <Picture url={ticket.imageUrl} width={48} height={64} corner={8} placeholder={TicketGlyph} />
    <Column grow>
      <Text variant="caption" strong colour="link">
        {lead}
      </Text>
      <Text variant="subheading" numberOfLines={2}>
        {ticket.title}
      </Text>
      <Text variant="small" colour="muted" numberOfLines={2}>
        {detail}
      </Text>
    </Column>
    {after}
  </Row>
);

/** Opens its ticket when tapped. */
export const TicketCard = ({ children, ...summary }: PropsWithChildren<Props>) => (
  <Touchable onPress={() => router.push(`/tickets/${summary.ticket.id}`)}>
    <Card padding={12}>
      <TicketSummary {...summary} />
      {children}
    </Card>
  </Touchable>
);
