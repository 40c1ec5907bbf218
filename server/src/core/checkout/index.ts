import type { checkoutEndpoints } from '@faaji/contract/api';
import { countCall } from '../../platform/rates.ts';
import type { Handlers, Module } from '../context.ts';
import { recoverPayments } from './advance.ts';
import { confirm } from './confirm.ts';
import { kindNamed } from './kind.ts';
import { findPayment, present } from './payments.ts';
import { personal } from './personal.ts';
import { clearQuotes, quote } from './quote.ts';

const handlers: Handlers<typeof checkoutEndpoints> = {
  'POST /payments': async (ctx, { caller, body }) => {
    await countCall(ctx, 'quotes', caller.id);
    await kindNamed(ctx, body.kind).prepare?.(ctx, caller.id, body);
    return present(await quote(ctx, caller.id, body));
  },

  'POST /payments/:id/confirm': async (ctx, { caller, params, body }) =>
    present(await confirm(ctx, caller.id, params.id, body)),

  'GET /payments/:id': async (ctx, { caller, params }) =>
    present(await findPayment(ctx, caller.id, params.id)),
};

export const checkout: Module = { handlers, personal, sweeps: [recoverPayments, clearQuotes] };
