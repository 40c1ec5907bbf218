import type { Restaurant } from '@faaji/contract/api/food';
import { openingAt } from '@faaji/contract/hours';
import { formatNaira } from '@faaji/contract/money';
import Bike from 'lucide-react-native/icons/bike';
import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useChange } from '../../api/client';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { useColours } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { radius } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

export function StoreBadges({ store: { hours, deliveryFeeKobo }, now }: { store: Restaurant; now: number }) {
  const { open, words } = openingAt(hours, now);
  return (
    <Row wrap>
      <Badge label={words} tone={open ? 'good' : 'wait'} icon={open ? Clock : Moon} />
      <Badge
        label={`${deliveryFeeKobo ? formatNaira(deliveryFeeKobo) : 'Free'} delivery`}
        tone="muted"
        icon={Bike}
      />
    </Row>
  );
}

/** For a change made from a row, which has no room for an error and may leave the screen with it. */
export const toastFailure = ({ message }: Error): void =>
  showToast({ icon: TriangleAlert, title: 'That didn’t work', detail: message });

export function FavouriteButton({ store: { id, name, favourite } }: { store: Restaurant }) {
  const { surface, line, bad, ink } = useColours();
  const change = useChange('PUT /restaurants/:id/favourite');
  const chosen = change.isPending ? change.variables.body.favourite : favourite;
  return (
    <Touchable
      aria-label={`Favourite ${name}`}
      aria-pressed={chosen}
      accessibilityState={{ selected: chosen }}
      onPress={() =>
        change.mutate({ params: { id }, body: { favourite: !chosen } }, { onError: toastFailure })
      }
      style={{
        alignItems: 'center',
        backgroundColor: surface,
        borderColor: line,
        borderWidth: 1,
        borderRadius: radius.round,
      }}
    >
      <Heart aria-hidden size={20} color={chosen ? bad : ink} fill={chosen ? bad : 'none'} />
    </Touchable>
  );
}
