import { z } from 'zod';
import { BILL_RANGE, BILL_SERVICES, parseAccountNumber } from '../bills.ts';
import { LIMITS } from '../limits.ts';
import type { Endpoints, Wire } from './endpoint.ts';
import { anyAmount, id, kobo, koboWithin, pageOf, pageQuery, reason, text, typed } from './fields.ts';
import { payment } from './payments.ts';
import { name, onSale, plan, planChange, providerCode } from './plans.ts';

const service = z.enum(BILL_SERVICES);

const accountAtBiller = z.object({ billerCode: providerCode, accountNumber: typed(parseAccountNumber) });

export const billRequest = accountAtBiller.extend({
  kind: z.literal('bill'),
  amountKobo: anyAmount.optional().describe('For electricity, within the biller’s range.'),
  planCode: providerCode.optional().describe('For internet.'),
});

const biller = z.object({
  id,
  code: z.string(),
  name: z.string(),
  area: z.string(),
  category: z.enum(['electricity', 'internet']),
  service,
  minKobo: kobo,
  maxKobo: kobo,
  onSale,
  plans: z.array(plan).describe('Cheapest first.'),
});
export type Biller = Wire<typeof biller>;

const accountHolder = z.object({ accountNumber: z.string(), customerName: z.string() });

const savedAccount = accountHolder.extend({
  id,
  billerCode: z.string(),
  name: z.string().describe('The biller’s.'),
  service,
  amountKobo: kobo.nullable().describe('Of its latest payment.'),
  planCode: z.string().nullable(),
});
export type SavedAccount = Wire<typeof savedAccount>;

const tokenPurchase = payment
  .pick({ id: true, tokens: true, facts: true, amountKobo: true, createdAt: true })
  .extend({ accountNumber: z.string() });
export type TokenPurchase = Wire<typeof tokenPurchase>;

const billerChange = z
  .object({
    code: providerCode,
    name,
    area: text(LIMITS.nameLength),
    service,
    minKobo: koboWithin(BILL_RANGE),
    maxKobo: koboWithin(BILL_RANGE),
    onSale,
    reason,
  })
  .refine(
    ({ minKobo, maxKobo }) => minKobo <= maxKobo,
    'The smallest amount cannot be more than the largest.',
  );

export const billEndpoints = {
  'GET /billers': {
    summary: 'Billers that can be paid, with their plans, by name',
    access: 'customer',
    query: pageQuery.extend({ category: biller.shape.category.optional() }),
    answer: pageOf(biller),
  },
  'GET /billers/:code': { summary: 'One biller', access: 'customer', answer: biller },
  'POST /bill-look-ups': {
    summary: 'Ask a biller whose meter or account a number is',
    access: 'customer',
    body: accountAtBiller,
    answer: accountHolder,
  },
  'GET /bill-accounts': {
    summary: 'Meters and accounts paid for before, latest first',
    access: 'customer',
    query: pageQuery,
    answer: pageOf(savedAccount),
  },
  'DELETE /bill-accounts/:id': { summary: 'Forget a meter or account', access: 'customer' },
  'GET /meter-tokens': {
    summary: 'Prepaid purchases with their tokens, newest first',
    access: 'customer',
    query: pageQuery,
    answer: pageOf(tokenPurchase),
  },
} as const satisfies Endpoints;

export const billerAdminEndpoints = {
  'GET /admin/billers': {
    summary: 'Every biller and plan, withdrawn ones too',
    access: 'admin',
    query: pageQuery,
    answer: pageOf(biller),
  },
  'POST /admin/billers': {
    summary: 'Add a biller',
    access: 'admin',
    body: billerChange,
    answer: z.object({ id }),
  },
  'PUT /admin/billers/:id': { summary: 'Edit or withdraw a biller', access: 'admin', body: billerChange },
  'POST /admin/billers/:id/plans': {
    summary: 'Add a plan to an internet biller',
    access: 'admin',
    body: planChange,
    answer: z.object({ id }),
  },
  'PUT /admin/plans/:id': { summary: 'Edit or withdraw a plan', access: 'admin', body: planChange },
} as const satisfies Endpoints;
