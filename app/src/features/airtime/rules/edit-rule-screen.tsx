import { router } from 'expo-router';
import { useChange } from '../../../api/client';
import { LoadingScreen } from '../../../ui/loading-screen';
import { RuleForm } from './rule-form';
import { keepRule, useRule } from './use-rule';

const TITLE = 'Edit auto-recharge';

export function EditRuleScreen() {
  const { params, query } = useRule();
  const edit = useChange('PUT /airtime-rules/:id', (rule) => {
    keepRule(rule);
    router.dismissTo(`/airtime/rules/${rule.id}`);
  });

  return query.data ? (
    <RuleForm
      title={TITLE}
      saveLabel="Save changes"
      rule={query.data}
      onSave={(body) => edit.mutateAsync({ params, body })}
    />
  ) : (
    <LoadingScreen title={TITLE} query={query} />
  );
}
