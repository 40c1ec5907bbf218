import type { Tier } from '@faaji/contract/api/events';
import { checkOut } from '../../core/checkout/check-out';
import { CheckoutButton } from '../../core/checkout/checkout-button';
import { Amount } from '../../ui/amount';
import { Column, Row } from '../../ui/layout';
import { Stepper } from '../../ui/stepper';
import { FixedText, Text } from '../../ui/text';

interface Props {
  tier: Tier;
  quantity: number;
  most: number;
  onQuantity: (quantity: number) => void;
}

/** How many of the chosen tier, what they come to, and the way on. */
export function Order({ tier, quantity, most, onQuantity }: Props) {
  const ceiling = most === tier.remaining ? ' (all that are left)' : ' (the most at once)';
  return (
    <FixedText>
      <Row>
        <Stepper
          count={quantity}
          fewer={{ label: 'One ticket fewer', onPress: () => onQuantity(Math.max(quantity - 1, 1)) }}
          more={{ label: 'One ticket more', onPress: () => onQuantity(Math.min(quantity + 1, most)) }}
        />
        <Column grow align="flex-end" aria-live="polite">
          <Text variant="caption" colour="muted" align="right">
            {quantity} × {tier.name}
            {quantity === most && ceiling}
          </Text>
          <Amount variant="title" kobo={quantity * tier.priceKobo} />
        </Column>
      </Row>
      <CheckoutButton onPress={() => checkOut({ kind: 'event', tierId: tier.id, quantity })} />
    </FixedText>
  );
}
