import type { Plan } from '@faaji/contract/api/plans';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Amount } from '../../ui/amount';
import { Callout } from '../../ui/callout';
import { Icon } from '../../ui/icon';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColours } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface Props {
  plans: Plan[];
  chosen: Plan | undefined;
  onChoose: (code: string) => void;
}

export function PlanPicker({ plans, chosen, onChoose }: Props) {
  const { link, linkSoft } = useColours();
  if (plans.length === 0) return <Callout>This provider has no plans on sale now. Look again later.</Callout>;
  return (
    <Column role="radiogroup" aria-label="Plan" gap={8}>
      <Text variant="small" strong aria-hidden>
        Plan
      </Text>
      {plans.map((plan) => {
        const checked = plan === chosen;
        return (
          <Touchable key={plan.id} role="radio" aria-checked={checked} onPress={() => onChoose(plan.code)}>
            <Card style={checked && { borderColor: link, backgroundColor: linkSoft }}>
              <Row gap={12}>
                <Icon glyph={checked ? CircleCheck : Circle} colour={checked ? 'link' : 'edge'} />
                <Text variant="small" strong grow>
                  {plan.name}
                </Text>
                <Amount variant="subheading" kobo={plan.priceKobo} />
              </Row>
            </Card>
          </Touchable>
        );
      })}
    </Column>
  );
}
