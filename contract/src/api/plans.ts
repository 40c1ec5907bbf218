import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { parseProviderCode, PLAN_RANGE } from '../plans.ts';
import type { Wire } from './endpoint.ts';
import { id, kobo, koboWithin, reason, text, typed } from './fields.ts';

export const providerCode = typed(parseProviderCode);
export const name = text(LIMITS.nameLength).refine((value) => value !== '', 'Enter a name.');
export const onSale = z
  .boolean()
  .describe('False withdraws it. Receipts and payments under way are untouched.');

/** Something that a provider sells at a fixed price. */
export const plan = z.object({ id, code: z.string(), name: z.string(), priceKobo: kobo, onSale });
export type Plan = Wire<typeof plan>;

export const planChange = z.object({
  code: providerCode,
  name,
  priceKobo: koboWithin(PLAN_RANGE),
  onSale,
  reason,
});
export type PlanChange = Wire<typeof planChange>;
