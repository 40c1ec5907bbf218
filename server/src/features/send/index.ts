import type { sendEndpoints } from '@faaji/contract/api/send';
import { sql } from 'kysely';
import { present } from '../../core/checkout/payments.ts';
import type { Handlers, Module } from '../../core/context.ts';
import { page } from '../../platform/pages.ts';
import { transact } from '../../platform/scope.ts';
import { claimMoney, heldTransfers, refundUnclaimed, takeBack } from './held.ts';
import { leftToday, recentRecipients } from './history.ts';
import { personal } from './personal.ts';

export { sendKind } from './kind.ts';

const handlers: Handlers<typeof sendEndpoints> = {
  'GET /transfers/summary': async (ctx, { caller }) => ({
    leftTodayKobo: await leftToday(ctx, caller.id),
    recent: await recentRecipients(ctx, caller.id),
  }),

  'GET /transfers/held': (ctx, { caller, query }) =>
    page(
      heldTransfers(ctx.db).select(['phone', 'amountKobo', 'expiresAt']).where('senderId', '=', caller.id),
      query,
      'transfers.createdAt',
      'desc',
    ),

  'POST /transfers/:id/take-back': async (ctx, { caller, params }) =>
    present(await transact(ctx, (tx) => takeBack(tx, caller.id, params.id))),
};

export const send: Module = {
  handlers,
  personal,
  sweeps: [refundUnclaimed],
  onSignUp: claimMoney,
  heldMoney: sql`select id, amount_kobo as kobo from transfers where status = 'held'`,
};
