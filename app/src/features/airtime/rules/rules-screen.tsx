import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { usePages } from '../../../api/client';
import { Button } from '../../../ui/button';
import { PagedList } from '../../../ui/paged-list';
import { Screen } from '../../../ui/screen';
import { Empty } from '../../../ui/states';
import { Touchable } from '../../../ui/touchable';
import { RuleCard } from './rule-card';

export function RulesScreen() {
  const rules = usePages('GET /airtime-rules', {});
  return (
    <Screen
      title="Auto-recharge"
      scroll={false}
      footer={
        <Button
          variant="main"
          icon={Plus}
          label="New auto-recharge"
          onPress={() => router.push('/airtime/rules/new')}
        />
      }
    >
      <PagedList
        query={rules}
        renderItem={(rule) => (
          <Touchable onPress={() => router.push(`/airtime/rules/${rule.id}`)}>
            <RuleCard rule={rule} />
          </Touchable>
        )}
        empty={
          <Empty
            icon={Repeat}
            title="No auto-recharges yet"
            detail="Keep your line, or a loved one’s, topped up from your wallet. Pause or delete it at any time."
          />
        }
      />
    </Screen>
  );
}
