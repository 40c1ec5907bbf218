import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import { usePages } from '../../../api/client';
import { Badge } from '../../../ui/badge';
import { IconDisc } from '../../../ui/icon';
import { CHEVRON } from '../../../ui/menu-item';
import { Item, ItemCard } from '../../../ui/rows';
import { RULE_STATUSES } from './words';

export function RulesLink() {
  const rules = usePages('GET /airtime-rules', {}).data ?? [];
  const failed = rules.some(({ status }) => status === 'failed');
  return (
    <ItemCard>
      <Item
        title="Auto-recharge"
        subtitle={rules.length > 0 ? 'See and change yours' : 'Daily, weekly or monthly'}
        before={<IconDisc glyph={Repeat} />}
        after={failed ? <Badge {...RULE_STATUSES.failed} /> : CHEVRON}
        onPress={() => router.push('/airtime/rules')}
      />
    </ItemCard>
  );
}
