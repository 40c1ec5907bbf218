import { LIMITS } from './limits.ts';
import { formatCount } from './money.ts';
import type { Parsed } from './parsed.ts';

/** Points redeem in multiples of this. */
export const REDEMPTION_STEP = 100;

export const redeemablePoints = (points: number): number => points - (points % REDEMPTION_STEP);

export function redemptionError(points: number): string | undefined {
  if (points > LIMITS.pointsPerRedemption)
    return `Redeem at most ${formatCount(LIMITS.pointsPerRedemption)} points at a time.`;
  return points > 0 && points % REDEMPTION_STEP === 0
    ? undefined
    : `Redeem points in multiples of ${REDEMPTION_STEP}.`;
}

export function parsePoints(typed: string): Parsed<number> {
  const digits = typed.normalize('NFKC').replace(/[\s,]/g, '');
  if (!/^\d+$/.test(digits)) return { error: `Enter a number of points, such as ${REDEMPTION_STEP}.` };
  const error = redemptionError(Number(digits));
  return error ? { error } : { value: Number(digits) };
}
