import { paymentKind, type serviceEndpoints } from '@faaji/contract/api/services';
import { formatNaira } from '@faaji/contract/money';
import { audit } from '../../core/audit/audit.ts';
import type { Handlers, Module } from '../../core/context.ts';
import { transact } from '../../platform/scope.ts';

const handlers: Handlers<typeof serviceEndpoints> = {
  'GET /admin/services': async (ctx) => {
    const rows = await ctx.db.selectFrom('services').selectAll().execute();
    const items = paymentKind.options.map((id) => ({
      id,
      feeKobo: 0,
      switchedOff: false,
      ...rows.find(({ kind }) => kind === id),
    }));
    return { items, nextCursor: null };
  },

  'PATCH /admin/services': (ctx, call) =>
    transact(ctx, async (tx) => {
      const { id: kind, feeKobo, switchedOff } = call.body;
      await tx.db
        .insertInto('services')
        .values({ kind, feeKobo, switchedOff })
        .onConflict((conflict) => conflict.column('kind').doUpdateSet({ feeKobo, switchedOff }))
        .execute();
      const terms = `${switchedOff ? 'Switched off' : 'On sale'}: ${kind}, with a fee of ${formatNaira(feeKobo)}`;
      await audit(tx, call, 'Changed a service', terms);
    }),
};

export const services: Module = { handlers };
