import type { AirtimeRule, AirtimeRun } from '@faaji/contract/api/airtime';
import { formatNaira } from '@faaji/contract/money';
import { formatWhen } from '@faaji/contract/time';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { usePages } from '../../../api/client';
import { serverNow } from '../../../api/clock';
import { STATUSES } from '../../../core/checkout/statuses';
import { Badge } from '../../../ui/badge';
import { Callout } from '../../../ui/callout';
import { PagedList } from '../../../ui/paged-list';
import { Item } from '../../../ui/rows';
import { Screen } from '../../../ui/screen';
import { Empty, Loaded } from '../../../ui/states';
import { Heading } from '../../../ui/text';
import { DeleteRule, RuleActions } from './rule-actions';
import { RuleCard } from './rule-card';
import { useRule } from './use-rule';

export function RuleScreen() {
  const { params, query } = useRule();
  const runs = usePages('GET /airtime-rules/:id/runs', { params });
  return (
    <Screen
      title="Auto-recharge"
      scroll={!query.data}
      action={query.data && <DeleteRule rule={query.data} />}
      footer={query.data && <RuleActions rule={query.data} />}
    >
      <Loaded query={query} skeleton={[160, 72, 72]}>
        {(rule) => (
          <PagedList
            joined
            query={runs}
            header={<Overview rule={rule} />}
            renderItem={(run) => <RunRow run={run} />}
            empty={
              <Empty
                icon={Clock}
                tone="muted"
                title="None yet"
                detail="Each one will be here, with its receipt."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

const Overview = ({ rule }: { rule: AirtimeRule }) => (
  <>
    <RuleCard rule={rule} />
    {rule.status === 'failed' &&
      (rule.nextRunAt ? (
        <Callout tone="wait">You have funded your wallet, so we will try once more.</Callout>
      ) : (
        <Callout tone="bad">{rule.failure} Fund your wallet, or resume, and we will try again.</Callout>
      ))}
    <Heading>Past recharges</Heading>
  </>
);

function RunRow({ run: { amountKobo, ranAt, status, paymentId } }: { run: AirtimeRun }) {
  const note = status === 'reversed' ? 'Back in wallet' : !paymentId && 'Not charged';
  return (
    <Item
      title={formatNaira(amountKobo)}
      subtitle={[formatWhen(ranAt, serverNow()), note].filter(Boolean).join('\n')}
      after={<Badge {...STATUSES[status]} />}
      onPress={paymentId ? () => router.push(`/payments/${paymentId}`) : undefined}
    />
  );
}
