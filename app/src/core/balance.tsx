import type { ComponentProps } from 'react';
import { remembered } from '../device/storage';
import { Amount } from '../ui/amount';
import { Text } from '../ui/text';

const usePrivacy = remembered('balance', { hidden: false });

export const useBalanceHidden = (): boolean => usePrivacy().hidden;

export const toggleBalance = (): void => void usePrivacy.setState(({ hidden }) => ({ hidden: !hidden }));

/** The wallet's balance, unless its owner has hidden it from onlookers. */
export function Balance({ variant = 'heading', ...amount }: ComponentProps<typeof Amount>) {
  if (!useBalanceHidden()) return <Amount variant={variant} {...amount} />;
  return (
    <Text role="img" aria-label="Balance hidden" variant={variant} colour={amount.colour}>
      ₦ ••••••
    </Text>
  );
}
