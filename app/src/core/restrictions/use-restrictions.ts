import type { Payment } from '@faaji/contract/api/payments';
import { formatNaira } from '@faaji/contract/money';
import { describeTransferWait, FROZEN_WORDS } from '@faaji/contract/restrictions';
import { formatTime, MINUTE_MS, SECOND_MS } from '@faaji/contract/time';
import { useNow } from '../../api/clock';
import { useMe } from '../session';

export const describeLock = (until: string): string =>
  `The PIN was wrong too many times. Try again after ${formatTime(until)}.`;

/** What a freeze, a PIN lock or a recent PIN reset stops, with the words for a disabled button. */
export function useRestrictions() {
  const { frozenBy, pinLockedUntil, spendingCap } = useMe();
  const now = useNow(pinLockedUntil ? SECOND_MS : MINUTE_MS);
  const lockedUntil = pinLockedUntil && Date.parse(pinLockedUntil) > now ? pinLockedUntil : null;
  const cap = spendingCap && Date.parse(spendingCap.until) > now ? spendingCap : null;

  function whyNotPay({ direction, totalKobo }: Payment): string | false {
    if (frozenBy) return 'Nothing can be paid during a freeze.';
    if (lockedUntil) return 'Nothing was charged. Wait for the lock to end.';
    if (!cap || direction === 'in' || totalKobo <= cap.leftKobo) return false;
    return `This is more than the ${formatNaira(cap.leftKobo)} that you can spend for now.`;
  }

  function whyNotTransfer(): string | false {
    if (frozenBy) return FROZEN_WORDS[frozenBy];
    if (lockedUntil) return describeLock(lockedUntil);
    return cap !== null && describeTransferWait(cap.until);
  }

  return { frozenBy, lockedUntil, cap, whyNotPay, whyNotTransfer };
}
