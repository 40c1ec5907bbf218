import { router } from 'expo-router';
import { useChange } from '../../../api/client';
import { RuleForm } from './rule-form';
import { keepRule } from './use-rule';

export function NewRuleScreen() {
  const create = useChange('POST /airtime-rules', keepRule);
  return (
    <RuleForm
      title="New auto-recharge"
      saveLabel="Start auto-recharge"
      onSave={(body) =>
        create.mutateAsync({ body }, { onSuccess: ({ id }) => router.replace(`/airtime/rules/${id}`) })
      }
    />
  );
}
