import type { Payment } from '@faaji/contract/api/payments';
import { formatNaira } from '@faaji/contract/money';
import { plural } from '@faaji/contract/words';
import Sparkle from 'lucide-react-native/icons/sparkle';
import type { PropsWithChildren } from 'react';
import { Amount } from '../../ui/amount';
import { Icon, IconDisc } from '../../ui/icon';
import { Card, Column, Divider, Row } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { Fact } from '../../ui/rows';
import { Text } from '../../ui/text';
import { SERVICES } from '../services';

/** What makes up a total. */
export const Lines = ({ payment }: { payment: Payment }) =>
  [...payment.lines, { label: 'Fee', amountKobo: payment.feeKobo }].map(({ label, amountKobo }, index) => (
    <Fact key={index} label={label} value={formatNaira(amountKobo)} />
  ));

/** What a payment is for. Its title may be a person's name. */
export function Subject({ payment, children }: PropsWithChildren<{ payment: Payment }>) {
  const { kind, imageUrl, title, subtitle } = payment;
  const { icon } = SERVICES[kind];
  return (
    <Row gap={12}>
      {imageUrl ? (
        <Picture url={imageUrl} width={44} height={66} corner={8} placeholder={icon} />
      ) : (
        <IconDisc glyph={icon} />
      )}
      <Column grow>
        <Text strong>{title}</Text>
        <Text variant="caption" colour="muted">
          {subtitle}
        </Text>
        {children}
      </Column>
    </Row>
  );
}

/** `brief` leaves out the lines, for a screen that shows them further down. */
export function Summary({ quote, brief }: { quote: Payment; brief?: boolean }) {
  return (
    <Card gap={8} style={{ paddingVertical: 12 }}>
      <Subject payment={quote}>
        {quote.facts.map(({ label, value }) => (
          <Text key={label} variant="caption" colour="muted">
            {label}: {value}
          </Text>
        ))}
      </Subject>
      {!brief && (
        <Column>
          <Lines payment={quote} />
        </Column>
      )}
      <Divider />
      <Row wrap justify="space-between">
        <Column>
          <Text strong>Total</Text>
          {quote.points > 0 && (
            <Row gap={4}>
              <Icon glyph={Sparkle} size={12} colour="good" />
              <Text variant="caption" strong colour="good">
                You earn {plural(quote.points, 'point')}
              </Text>
            </Row>
          )}
        </Column>
        <Amount variant={brief ? 'heading' : 'title'} kobo={quote.totalKobo} />
      </Row>
    </Card>
  );
}
