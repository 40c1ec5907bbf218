import type { Payment } from '@faaji/contract/api/payments';
import { formatNaira } from '@faaji/contract/money';
import { describeTransferWait, FROZEN_WORDS } from '@faaji/contract/restrictions';
import { useNow } from '../../api/clock';
import { useMe } from '../session';

/** What a freeze or a recent PIN reset stops, with the words for a disabled button. */
export function useRestrictions() {
  const { frozenBy, spendingCap } = useMe();
  const now = useNow();
  const cap = spendingCap && Date.parse(spendingCap.until) > now ? spendingCap : null;

  function whyNotPay({ direction, totalKobo }: Payment): string | false {
    if (frozenBy) return 'Nothing can be paid during a freeze.';
    if (!cap || direction === 'in' || totalKobo <= cap.leftKobo) return false;
    return `This is more than the ${formatNaira(cap.leftKobo)} that you can spend for now.`;
  }

  function whyNotTransfer(): string | false {
    if (frozenBy) return FROZEN_WORDS[frozenBy];
    return cap !== null && describeTransferWait(cap.until);
  }

  return { frozenBy, cap, whyNotPay, whyNotTransfer };
}
