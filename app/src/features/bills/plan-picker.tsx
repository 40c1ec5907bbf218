import type { Plan } from '@faaji/contract/api/plans';
import { Amount } from '../../ui/amount';
import { Callout } from '../../ui/callout';
import { Column } from '../../ui/layout';
import { Option } from '../../ui/option';
import { Text } from '../../ui/text';

interface Props {
  plans: Plan[];
  chosen: Plan | undefined;
  onChoose: (code: string) => void;
}

export function PlanPicker({ plans, chosen, onChoose }: Props) {
  if (plans.length === 0) return <Callout>This provider has no plans on sale now. Look again later.</Callout>;
  return (
    <Column role="radiogroup" aria-label="Plan" gap={8}>
      <Text variant="small" strong aria-hidden>
        Plan
      </Text>
      {plans.map((plan) => (
        <Option
          key={plan.id}
          title={plan.name}
          after={<Amount variant="subheading" kobo={plan.priceKobo} />}
          selected={plan === chosen}
          onSelect={() => onChoose(plan.code)}
        />
      ))}
    </Column>
  );
}
