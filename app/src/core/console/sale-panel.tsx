import type { SaleDetail } from '@faaji/contract/api/sales';
import { formatNaira } from '@faaji/contract/money';
import { formatDay, formatWhen } from '@faaji/contract/time';
import { plural } from '@faaji/contract/words';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useApi, useChange } from '../../api/client';
import { serverNow } from '../../api/clock';
import { Amount } from '../../ui/amount';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { Column, Divider, Row } from '../../ui/layout';
import { Fact } from '../../ui/rows';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { STATUSES } from '../checkout/statuses';
import { useOpenRow } from './open-row';
import { useWorkplace } from './pages';
import { Panel } from './panel';
import { WhySheet } from './why-sheet';

/** The details of the row that is open in a `SalesTable`, if one is. */
export function SalePanel() {
  const { openId, close } = useOpenRow();
  return openId ? (
    <Panel title="Payment" onClose={close}>
      <Sale key={openId} id={openId} />
    </Panel>
  ) : null;
}

function Sale({ id }: { id: string }) {
  const { id: storeId, role } = useWorkplace();
  return (
    <Loaded query={useApi('GET /stores/:storeId/sales/:id', { params: { storeId, id } })}>
      {(sale) => (
        <>
          <Row wrap justify="space-between">
            <Amount variant="title" kobo={sale.amountKobo} />
            <Badge {...STATUSES[sale.status]} />
          </Row>
          <Column>
            <Text strong>{sale.title}</Text>
            <Text variant="small" colour="muted">
              {sale.subtitle}
            </Text>
          </Column>
          {sale.refund && (
            <Callout>
              {sale.refund.title} ({formatWhen(sale.refund.at, serverNow())}): {sale.refund.detail}
            </Callout>
          )}
          <Facts {...sale} />
          {role === 'owner' && sale.status === 'success' && <Refund {...sale} />}
        </>
      )}
    </Loaded>
  );
}

const usedIn = (tickets: SaleDetail['tickets']) => tickets.filter(({ used }) => used).length;

const Facts = ({ lines, facts, tickets, payableAt, ...sale }: SaleDetail) => (
  <Column gap={8}>
    {lines.map(({ label, amountKobo }, index) => (
      <Fact key={index} label={label} value={formatNaira(amountKobo)} />
    ))}
    <Divider />
    <Fact label="Customer" value={sale.customer} />
    <Fact label="When" value={formatWhen(sale.createdAt, serverNow())} />
    <Fact label="Reference" value={sale.reference} />
    {facts.map((fact) => (
      <Fact key={fact.label} {...fact} />
    ))}
    {tickets.length > 0 && <Fact label="Admitted" value={`${usedIn(tickets)} of ${tickets.length}`} />}
    {sale.status === 'success' && !!payableAt && (
      <>
        <Fact label="Rewards you pay for" value={plural(sale.points, 'point')} />
        <Fact label="Payable from" value={formatDay(payableAt, serverNow())} />
      </>
    )}
  </Column>
);

function Refund({ id, customer, totalKobo, tickets }: SaleDetail) {
  const storeId = useWorkplace().id;
  const [asking, setAsking] = useState(false);
  const refund = useChange('POST /stores/:storeId/sales/:id/refund', () => setAsking(false));
  const consequences = [
    `The money goes back to the wallet of ${customer}.`,
    tickets.length > 0 && 'Its tickets stop working, whoever holds them.',
    usedIn(tickets) > 0 && `${plural(usedIn(tickets), 'person has', 'people have')} already been admitted.`,
    'This can’t be undone.',
  ];
  return (
    <>
      <Button variant="danger" icon={Undo2} label="Refund this payment" onPress={() => setAsking(true)} />
      {asking && (
        <WhySheet
          title="Refund this payment?"
          detail={consequences.filter(Boolean).join(' ')}
          hint="The customer sees this on their receipt."
          confirmLabel={`Refund ${formatNaira(totalKobo)}`}
          progress={refund}
          onConfirm={(reason) => refund.mutate({ params: { storeId, id }, body: { reason } })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
