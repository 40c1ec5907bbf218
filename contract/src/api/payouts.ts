import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import type { Endpoints, Wire } from './endpoint.ts';
import {
  anyAmount,
  dates,
  filled,
  flag,
  id,
  instant,
  kobo,
  pageOf,
  pageQuery,
  reason,
  text,
} from './fields.ts';

export const storeBalance = z.object({
  owedKobo: kobo.describe('Sales less refunds, points and payouts. Below zero, it is the store’s debt.'),
  payableKobo: kobo.describe('The part that can be paid out now.'),
});

const payee = storeBalance.extend({ id, name: z.string(), area: z.string(), suspended: z.boolean() });
export type Payee = Wire<typeof payee>;

const totals = z.object({
  orders: z.int(),
  salesKobo: kobo,
  refundsKobo: kobo,
  pointsKobo: kobo.describe('What customers’ points cost the store, less those that refunds took back.'),
  payoutsKobo: kobo,
  closingKobo: kobo,
});

const statement = totals.extend({
  ...storeBalance.shape,
  openingKobo: kobo,
  days: z.array(totals.extend({ day: instant })).describe('Those on which money moved, newest first.'),
});
export type StoreStatement = Wire<typeof statement>;

const payout = z.object({ id, amountKobo: kobo, bankReference: z.string(), createdAt: instant });
export type Payout = Wire<typeof payout>;

const payoutDraft = z.object({
  amountKobo: anyAmount,
  bankReference: filled('the bank’s reference'),
  reason,
});
export type PayoutDraft = z.output<typeof payoutDraft>;

const payouts = { summary: 'A store’s payouts, newest first', query: pageQuery, answer: pageOf(payout) };

export const payoutEndpoints = {
  'GET /stores/:storeId/statement': {
    summary: 'A store’s account from one Lagos date to another, and what it is owed now',
    access: 'owner',
    query: dates,
    answer: statement,
  },
  'GET /stores/:storeId/statement/csv': {
    summary: 'Every movement of a store’s account from one Lagos date to another, with a running balance',
    access: 'owner',
    rate: 'statements',
    query: dates,
    produces: 'text/csv; charset=utf-8',
  },
  'GET /stores/:storeId/payouts': { ...payouts, access: 'owner' },
  'GET /admin/stores/:storeId/payouts': { ...payouts, access: 'admin' },
  'GET /admin/store-balances': {
    summary: 'What each store is owed, by name',
    access: 'admin',
    query: pageQuery.extend({ search: text(LIMITS.nameLength).optional(), payable: flag.optional() }),
    answer: pageOf(payee),
  },
  'POST /admin/stores/:storeId/payouts': {
    summary: 'Record a bank transfer to a store; safe to repeat, since a bank reference counts once',
    access: 'admin',
    body: payoutDraft,
    answer: payout,
  },
  'POST /admin/customers/:id/payouts': {
    summary: 'Record a bank transfer of what a closed account is owed; safe to repeat',
    access: 'admin',
    body: payoutDraft,
    answer: payout,
  },
} as const satisfies Endpoints;
