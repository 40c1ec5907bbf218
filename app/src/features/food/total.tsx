import { formatNaira } from '@faaji/contract/money';
import { Amount } from '../../ui/amount';
import { Row } from '../../ui/layout';
import { Fact } from '../../ui/rows';
import { Text } from '../../ui/text';

export const Total = ({ deliveryFeeKobo, totalKobo }: { deliveryFeeKobo: number; totalKobo: number }) => (
  <>
    <Fact label="Delivery" value={deliveryFeeKobo ? formatNaira(deliveryFeeKobo) : 'Free'} />
    <Row justify="space-between">
      <Text strong>Total</Text>
      <Amount kobo={totalKobo} />
    </Row>
  </>
);
