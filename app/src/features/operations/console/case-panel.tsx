import type { PaymentCase } from '@faaji/contract/api/support';
import { formatNaira } from '@faaji/contract/money';
import { formatPhone } from '@faaji/contract/phone';
import { inFours } from '@faaji/contract/short-codes';
import { plural } from '@faaji/contract/words';
import User from 'lucide-react-native/icons/user';
import { useApi } from '../../../api/client';
import { Steps } from '../../../core/checkout/receipt/timeline';
import { paidAt, standing } from '../../../core/checkout/receipt/words';
import { goToPage } from '../../../core/console/pages';
import { Panel } from '../../../core/console/panel';
import { Amount } from '../../../ui/amount';
import { Badge } from '../../../ui/badge';
import { Button } from '../../../ui/button';
import { Column, Divider, Row } from '../../../ui/layout';
import { Fact, Section } from '../../../ui/rows';
import { Loaded } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { Decision } from './decision';
import { FlagReason } from './flag-reason';

/** One payment as support sees it. `flagId` is the flag that led here. */
export function CasePanel({ id, flagId, onClose }: { id: string; flagId?: string; onClose: () => void }) {
  const found = useApi('GET /admin/payments/:id', { params: { id } }, { staleTime: 0 });
  return (
    <Panel title={found.data?.reference ?? 'Payment'} onClose={onClose}>
      <Loaded query={found} skeleton={[96, 200, 160]}>
        {(payment) => (
          <>
            <Headline payment={payment} />
            {payment.flags.map((flag) => (
              <FlagReason key={flag.id} flag={flag} />
            ))}
            <Divider />
            <Section title="Money timeline">
              <Steps timeline={payment.timeline} />
              <Decision payment={payment} flagId={flagId} />
            </Section>
            <Details payment={payment} />
          </>
        )}
      </Loaded>
    </Panel>
  );
}

const Headline = ({ payment }: { payment: PaymentCase }) => (
  <Column>
    <Row wrap justify="space-between">
      <Amount variant="display" kobo={payment.totalKobo} />
      <Badge {...standing(payment)} />
    </Row>
    <Text strong>{payment.customer}</Text>
    <Text variant="small" colour="muted">
      {payment.title} · {payment.subtitle}
    </Text>
  </Column>
);

function Details({ payment }: { payment: PaymentCase }) {
  const { userId, phone, balanceKobo, facts, tokens, feeKobo, paidWith, attempts, externalRef } = payment;
  return (
    <Section title="Details">
      <Fact label="Phone" value={formatPhone(phone) || 'Erased'} />
      <Fact label="Balance now" value={formatNaira(balanceKobo)} />
      <Fact label="Made" value={paidAt(payment)} />
      {!!paidWith && <Fact label="Source" value={paidWith} />}
      {feeKobo > 0 && <Fact label="Fee" value={formatNaira(feeKobo)} />}
      {facts.map((fact) => (
        <Fact key={fact.label} {...fact} />
      ))}
      {tokens.map((token) => (
        <Fact key={token} label="Token" value={inFours(token)} />
      ))}
      {attempts > 0 && <Fact label="Provider asked again" value={plural(attempts, 'time')} />}
      {!!externalRef && <Fact label="Provider’s reference" value={externalRef} />}
      <Button
        compact
        icon={User}
        label="Open this customer"
        onPress={() => goToPage('admin', 'customers', { open: userId })}
      />
    </Section>
  );
}
