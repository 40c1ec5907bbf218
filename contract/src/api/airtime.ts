import { z } from 'zod';
import { AIRTIME_RANGE } from '../networks.ts';
import { FREQUENCIES } from '../schedules.ts';
import type { Endpoints, Wire } from './endpoint.ts';
import { id, instant, kobo, koboWithin, line, network, pageOf, pageQuery, phone, pin } from './fields.ts';
import { payment } from './payments.ts';

const frequency = z.enum(FREQUENCIES);

const recharge = line.extend({ amountKobo: koboWithin(AIRTIME_RANGE) });

export const airtimeRequest = recharge.extend({ kind: z.literal('airtime') });

const ruleTerms = recharge.extend({
  frequency,
  startsAt: instant,
});
export type RuleTerms = z.output<typeof ruleTerms>;
export type RuleDraft = Wire<typeof ruleTerms>;

const rule = z.object({
  id,
  phone: z.string(),
  network,
  amountKobo: kobo,
  frequency,
  startsAt: instant,
  status: z.enum(['active', 'paused', 'failed']),
  nextRunAt: instant
    .nullable()
    .describe('Null while paused, and after a failure until the wallet is funded.'),
  failure: z.string().nullable().describe('Why it has failed.'),
});
export type AirtimeRule = Wire<typeof rule>;

const run = z.object({
  id,
  ranAt: instant,
  amountKobo: kobo,
  status: payment.shape.status,
  paymentId: id.nullable().describe('Null for a run that was refused, which moved no money.'),
  failure: z.string().nullable().describe('Why it was refused.'),
});
export type AirtimeRun = Wire<typeof run>;

export const airtimeEndpoints = {
  'GET /airtime-numbers': {
    summary: 'Numbers that the caller has recharged, latest first, each with its remembered network',
    access: 'customer',
    query: pageQuery.extend({ phone: phone.optional() }),
    answer: pageOf(z.object({ id, phone: z.string(), network })),
  },
  'GET /airtime-rules': {
    summary: 'Auto-recharge rules, newest first',
    access: 'customer',
    query: pageQuery,
    answer: pageOf(rule),
  },
  'POST /airtime-rules': {
    summary: 'Create a rule, which runs at once if its start has passed; safe to repeat',
    access: 'customer',
    rate: 'ruleChanges',
    body: ruleTerms.extend({ pin }),
    answer: rule,
  },
  'GET /airtime-rules/:id': { summary: 'One rule', access: 'customer', answer: rule },
  'PUT /airtime-rules/:id': {
    summary: 'Edit a rule; a failed one becomes active, and a paused one stays paused',
    access: 'customer',
    rate: 'ruleChanges',
    body: ruleTerms.extend({ pin }),
    answer: rule,
  },
  'POST /airtime-rules/:id/pause': { summary: 'Pause a rule', access: 'customer', answer: rule },
  'POST /airtime-rules/:id/resume': {
    summary: 'Resume a paused or failed rule from its next scheduled time',
    access: 'customer',
    rate: 'ruleChanges',
    body: z.object({ pin }),
    answer: rule,
  },
  'DELETE /airtime-rules/:id': {
    summary: 'Delete a rule; its payments stay in Activity',
    access: 'customer',
  },
  'GET /airtime-rules/:id/runs': {
    summary: 'A rule’s past runs, newest first',
    access: 'customer',
    query: pageQuery,
    answer: pageOf(run),
  },
} as const satisfies Endpoints;
