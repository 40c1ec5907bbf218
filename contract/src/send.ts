import { formatNaira, naira, parseNaira } from './money.ts';
import type { Parsed } from './parsed.ts';

export const DAILY_SEND_KOBO = naira(200_000);

/** How long money waits for a number with no account. */
export const CLAIM_DAYS = 14;

export function dailyLimitError(amountKobo: number, leftKobo: number): string | undefined {
  if (amountKobo <= leftKobo) return undefined;
  const limit = `You can send up to ${formatNaira(DAILY_SEND_KOBO)} a day.`;
  return leftKobo > 0
    ? `${limit} ${formatNaira(leftKobo)} is left today.`
    : `${limit} You can send again after midnight in Lagos.`;
}

export function parseAmountToSend(typed: string, leftKobo = DAILY_SEND_KOBO): Parsed<number> {
  const parsed = parseNaira(typed);
  if (parsed.error !== undefined) return parsed;
  const error = parsed.value === 0 ? 'Enter an amount above zero.' : dailyLimitError(parsed.value, leftKobo);
  return error ? { error } : parsed;
}
