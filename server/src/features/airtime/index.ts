import type { airtimeEndpoints } from '@faaji/contract/api/airtime';
import type { Handlers, Module } from '../../core/context.ts';
import { checkPin } from '../../core/identity/pins.ts';
import { numbersOf } from '../../core/lines/numbers.ts';
import { page } from '../../platform/pages.ts';
import { transact } from '../../platform/scope.ts';
import { personal } from './personal.ts';
import {
  createRule,
  deleteRule,
  editRule,
  findRule,
  pauseRule,
  resumeRule,
  rulesOf,
  scheduleRetries,
} from './rules.ts';
import { runsOf } from './runs.ts';
import { runDueRules } from './sweep.ts';

export { airtimeKind } from './kind.ts';

const handlers: Handlers<typeof airtimeEndpoints> = {
  'GET /airtime-numbers': (ctx, { caller, query }) =>
    page(numbersOf(ctx, caller.id, query.phone), query, 'airtimeNumbers.usedAt', 'desc'),

  'GET /airtime-rules': (ctx, { caller, query }) =>
    page(rulesOf(ctx, caller.id), query, 'airtimeRules.createdAt', 'desc'),

  'POST /airtime-rules': async (ctx, { caller, body: { pin, ...terms } }) => {
    await checkPin(ctx, caller.id, pin);
    const id = await transact(ctx, (tx) => createRule(tx, caller.id, terms));
    return findRule(ctx, caller.id, id);
  },

  'GET /airtime-rules/:id': (ctx, { caller, params }) => findRule(ctx, caller.id, params.id),

  'PUT /airtime-rules/:id': async (ctx, { caller, params, body: { pin, ...terms } }) => {
    const { id } = await findRule(ctx, caller.id, params.id);
    await checkPin(ctx, caller.id, pin);
    await transact(ctx, (tx) => editRule(tx, caller.id, id, terms));
    return findRule(ctx, caller.id, id);
  },

  'POST /airtime-rules/:id/pause': async (ctx, { caller, params }) => {
    await transact(ctx, (tx) => pauseRule(tx, caller.id, params.id));
    return findRule(ctx, caller.id, params.id);
  },

  'POST /airtime-rules/:id/resume': async (ctx, { caller, params, body }) => {
    const { id } = await findRule(ctx, caller.id, params.id);
    await checkPin(ctx, caller.id, body.pin);
    await transact(ctx, (tx) => resumeRule(tx, caller.id, id));
    return findRule(ctx, caller.id, id);
  },

  'DELETE /airtime-rules/:id': (ctx, { caller, params }) =>
    transact(ctx, (tx) => deleteRule(tx, caller.id, params.id)),

  'GET /airtime-rules/:id/runs': async (ctx, { caller, params, query }) => {
    const { id } = await findRule(ctx, caller.id, params.id);
    return page(runsOf(ctx, id), query, 'airtimeRuns.dueAt', 'desc');
  },
};

export const airtime: Module = {
  handlers,
  personal,
  sweeps: [runDueRules],
  async onPaymentStep(tx, { kind, userId }, step) {
    if (kind === 'fund' && step === 'delivered') await scheduleRetries(tx, userId);
  },
};
