import { LIMITS } from '@faaji/contract/limits';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { Stepper } from '../../../ui/stepper';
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
    <Stepper
      count={qty}
      fewer={{ label: `Remove one ${name}`, onPress: () => onChange(qty - 1) }}
      more={{ label: `Add ${name}`, onPress: add }}
    />
  );
}
