import { LIMITS } from '@faaji/contract/limits';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { IconButton } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';

export function Quantity({
  name,
  qty,
  onChange,
}: {
  name: string;
  qty: number;
  onChange: (qty: number) => void;
}) {
  function add() {
    if (qty < LIMITS.quantityPerItem) onChange(qty + 1);
    else showToast({ icon: ShoppingBag, title: `One order holds ${qty} of an item at most` });
  }
  return (
    <Row gap={0}>
      {qty > 0 && (
        <>
          <IconButton icon={Minus} label={`Remove one ${name}`} onPress={() => onChange(qty - 1)} />
          <Text strong align="center" aria-live="polite" style={{ minWidth: 28 }}>
            {qty}
          </Text>
        </>
      )}
      <IconButton icon={Plus} label={`Add ${name}`} onPress={add} />
    </Row>
  );
}
