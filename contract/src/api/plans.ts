import { z } from 'zod';
import { parseProviderCode, PLAN_RANGE } from '../plans.ts';
import type { Wire } from './endpoint.ts';
import { filled, id, kobo, koboWithin, reason, typed } from './fields.ts';

export const providerCode = typed(parseProviderCode);
export const name = filled('a name');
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
