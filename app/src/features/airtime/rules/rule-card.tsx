import type { AirtimeRule } from '@faaji/contract/api/airtime';
import { formatPhone } from '@faaji/contract/phone';
import { formatWhen } from '@faaji/contract/time';
import { serverNow } from '../../../api/clock';
import { Amount } from '../../../ui/amount';
import { Badge } from '../../../ui/badge';
import { Card, Column, Divider, Row } from '../../../ui/layout';
import { Fact } from '../../../ui/rows';
import { Text } from '../../../ui/text';
import { describeSchedule, RULE_STATUSES } from './words';

export function RuleCard({ rule }: { rule: AirtimeRule }) {
  const { amountKobo, phone, network, status, nextRunAt } = rule;
  const awaited = status === 'paused' ? 'After you resume' : 'After you fund your wallet';
  return (
    <Card>
      <Column gap={4}>
        <Row wrap justify="space-between">
          <Amount kobo={amountKobo} />
          <Badge {...RULE_STATUSES[status]} />
        </Row>
        <Text strong>
          {formatPhone(phone)} · {network}
        </Text>
        <Text variant="small" colour="muted">
          {describeSchedule(rule)}
        </Text>
      </Column>
      <Divider />
      <Fact
        label={status === 'failed' ? 'Next try' : 'Next recharge'}
        value={nextRunAt ? formatWhen(nextRunAt, serverNow()) : awaited}
      />
    </Card>
  );
}
