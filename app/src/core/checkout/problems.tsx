import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ActivityIndicator } from 'react-native';
import { ApiError, hasCode, isUncertain } from '../../api/errors';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { goBack, Screen } from '../../ui/screen';
import { Empty } from '../../ui/states';
import { useColours } from '../../ui/theme';

type ByCode = Partial<Record<ApiError['code'], string>>;

const TITLES: ByCode = {
  hold_expired: 'Time ran out',
  seat_taken: 'Someone got there first',
  sold_out: 'Sold out',
  not_on_sale: 'No longer on sale',
  draw_closed: 'The draw has closed',
  no_answer: 'No connection',
};

const NEXT_STEPS: ByCode = {
  seat_taken: 'Go back to choose other seats.',
  sold_out: 'Go back to see what is left.',
  quote_expired: 'Check the fresh total, then pay.',
  price_changed: 'Check the new total, then pay.',
  insufficient_funds: 'Top up to continue.',
  no_answer: 'It is safe to try again.',
};

const codeOf = (problem: unknown) => (problem instanceof ApiError ? problem.code : 'server_error');

/** What happened, where the money is, and what to do next. */
export function explain(problem: unknown): string {
  const what = problem instanceof ApiError ? problem.message : 'Something went wrong on this device.';
  const money = !/nothing was charged/i.test(what) && 'Nothing was charged.';
  return [what, money, NEXT_STEPS[codeOf(problem)]].filter(Boolean).join(' ');
}

export function RefusedScreen({ problem, onRetry }: { problem: unknown; onRetry: () => void }) {
  const passing = isUncertain(problem) || hasCode(problem, 'rate_limited');
  const action = passing ? { label: 'Try again', onPress: onRetry } : { label: 'Go back', onPress: goBack };
  return (
    <Screen title="Checkout" footer={<Button variant="main" {...action} />}>
      <Column grow role="alert" justify="center">
        <Empty
          icon={TriangleAlert}
          tone="bad"
          title={TITLES[codeOf(problem)] ?? 'This can’t be paid now'}
          detail={explain(problem)}
        />
      </Column>
    </Screen>
  );
}

export const CheckingScreen = () => (
  <Screen title="Checkout" offlineNote="We will keep checking.">
    <Column grow role="status" justify="center">
      <Empty
        icon={RefreshCw}
        tone="wait"
        title="Checking your payment"
        detail="We did not hear back, so we are asking what became of it. Don’t pay again: if money left, you get your order or a refund, and it will be in Activity."
      />
      <ActivityIndicator aria-hidden color={useColours().wait} />
    </Column>
  </Screen>
);
