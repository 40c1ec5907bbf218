import { LIMITS } from './limits.ts';
import { type AmountRange, formatCount, naira } from './money.ts';
import type { Parsed } from './parsed.ts';
import { addMs, DAY_MS, type Moment } from './time.ts';

export const TIER_PRICE_RANGE: AmountRange = { minKobo: naira(100), maxKobo: naira(10_000_000) };

export function capacityError(count: number): string | undefined {
  const fits = count >= 1 && count <= LIMITS.ticketsPerTier;
  return fits ? undefined : `A tier has from 1 to ${formatCount(LIMITS.ticketsPerTier)} tickets.`;
}

export function parseCapacity(typed: string): Parsed<number> {
  const text = typed.normalize('NFKC').trim();
  if (!/^(\d+|\d{1,3}([, ]\d{3})+)$/.test(text)) return { error: 'Enter a whole number, such as 1,500.' };
  const count = Number(text.replace(/\D/g, ''));
  const error = capacityError(count);
  return error ? { error } : { value: count };
}

export function endError({ startsAt, endsAt }: { startsAt: Date; endsAt: Date }): string | undefined {
  if (endsAt <= startsAt) return 'An event must end after it starts.';
  const tooLong = endsAt > addMs(startsAt, LIMITS.eventDays * DAY_MS);
  return tooLong ? `An event lasts ${LIMITS.eventDays} days at most.` : undefined;
}

export function whySalesEnded(event: { cancelled: boolean; startsAt: Moment }, now: Moment): string | false {
  if (event.cancelled) return 'This event has been cancelled.';
  return new Date(event.startsAt) <= new Date(now) && 'Sales closed when this event started.';
}
