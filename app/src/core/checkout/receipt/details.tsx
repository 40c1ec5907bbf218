import type { Payment } from '@faaji/contract/api/payments';
import { formatNaira } from '@faaji/contract/money';
import { plural } from '@faaji/contract/words';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import { Button } from '../../../ui/button';
import { Card, Divider, Row } from '../../../ui/layout';
import { Fact } from '../../../ui/rows';
import { Text } from '../../../ui/text';
import { copy } from '../../share';
import { Lines, Subject } from '../summary';

export function Details({ payment }: { payment: Payment }) {
  const { status, facts, lines, totalKobo, paidWith, points, reference, causeId } = payment;
  return (
    <Card gap={8} style={{ paddingBottom: 4 }}>
      <Subject payment={payment} />
      {facts.map((fact) => (
        <Fact key={fact.label} {...fact} />
      ))}
      <Divider />
      {lines.length > 0 && <Lines payment={payment} />}
      <Fact label="Total" value={formatNaira(totalKobo)} />
      {!!paidWith && <Fact label={status === 'failed' ? 'Tried with' : 'Paid with'} value={paidWith} />}
      {status === 'success' && points > 0 && (
        <Fact label="Points earned" value={`+${plural(points, 'point')}`} colour="good" />
      )}
      <Row wrap justify="space-between" style={{ marginTop: -8 }}>
        <Text variant="small" colour="muted">
          Reference
        </Text>
        <Button
          compact
          variant="link"
          icon={Copy}
          label={reference}
          aria-label={`Copy reference ${reference}`}
          onPress={() => copy('Reference', reference)}
        />
      </Row>
      {!!causeId && (
        <Button
          compact
          variant="link"
          label="See the original payment"
          onPress={() => router.push(`/payments/${causeId}`)}
        />
      )}
    </Card>
  );
}
