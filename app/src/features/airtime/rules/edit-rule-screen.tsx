import { router } from 'expo-router';
import { useChange } from '../../../api/client';
import { LoadingScreen } from '../../../ui/loading-screen';
import { RuleForm } from './rule-form';
import { keepRule, useRule } from './use-rule';

const TITLE = 'Edit auto-recharge';

export function EditRuleScreen() {
  const { params, query } = useRule();
  const edit = useChange('PUT /airtime-rules/:id', keepRule);
  const onSuccess = () => router.dismissTo(`/airtime/rules/${params.id}`);

  return query.data ? (
    <RuleForm
      title={TITLE}
      saveLabel="Save changes"
      rule={query.data}
      onSave={(body) => edit.mutateAsync({ params, body }, { onSuccess })}
    />
  ) : (
    <LoadingScreen title={TITLE} query={query} />
  );
}
