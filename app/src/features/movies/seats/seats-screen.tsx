import type { Hold } from '@faaji/contract/api/movies';
import { formatSeats } from '@faaji/contract/seats';
import { formatTime, formatWhen } from '@faaji/contract/time';
import { router, useLocalSearchParams } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import TicketX from 'lucide-react-native/icons/ticket-x';
import { useNow } from '../../../api/clock';
import { hasCode } from '../../../api/errors';
import { goBack, Screen } from '../../../ui/screen';
import { Empty, Loaded } from '../../../ui/states';
import { SeatPicker } from './seat-picker';
import { useSeating } from './use-seating';

const OTHER_TIMES = { label: 'See other showtimes', onPress: goBack };

export function SeatsScreen() {
  const query = useSeating(useLocalSearchParams<{ id: string }>().id);
  const { data: seating, error } = query;
  const now = useNow();
  const offSale = hasCode(error, 'not_on_sale');
  const heading = {
    title: seating?.title ?? 'Choose seats',
    subtitle: seating && `${formatWhen(seating.startsAt, now)} · ${seating.screen} · ${seating.format}`,
  };

  if (seating && !offSale && !seating.hold?.paymentId) {
    return (
      <Screen {...heading} scroll={false}>
        <SeatPicker key={seating.id} seating={seating} />
      </Screen>
    );
  }
  return (
    <Screen {...heading}>
      {offSale ? (
        <Empty
          icon={TicketX}
          tone="muted"
          title="No longer on sale"
          detail={error?.message}
          action={OTHER_TIMES}
        />
      ) : (
        <Loaded query={query} skeleton={[44, 400, 120]}>
          {({ hold }) => hold && <Reserved hold={hold} />}
        </Loaded>
      )}
    </Screen>
  );
}

const Reserved = ({ hold }: { hold: Hold }) => (
  <Empty
    icon={Clock}
    tone="wait"
    title="Waiting for your bank"
    detail={`${formatSeats(hold.seats)} will be kept for you until ${formatTime(hold.expiresAt)}. There is no need to pay again.`}
    action={{ label: 'Follow the payment', onPress: () => router.push(`/payments/${hold.paymentId}`) }}
  />
);
