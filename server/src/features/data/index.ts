import type { dataEndpoints, DataPlan } from '@faaji/contract/api/data';
import { formatNaira } from '@faaji/contract/money';
import type { Network } from '@faaji/contract/networks';
import { audit } from '../../core/audit/audit.ts';
import { withoutReason } from '../../core/audit/reason.ts';
import type { Context, Handlers, Module } from '../../core/context.ts';
import { eraseLines } from '../../core/lines/personal.ts';
import { onViolation } from '../../platform/database.ts';
import { notFound, Refusal } from '../../platform/errors.ts';
import { page } from '../../platform/pages.ts';
import { transact } from '../../platform/scope.ts';

export { dataKind } from './kind.ts';

const plansOf = (ctx: Context, network: Network) =>
  ctx.db.selectFrom('dataPlans').selectAll().where('network', '=', network);

const planName = ({ network, name, priceKobo }: DataPlan) =>
  `${network}: ${name} at ${formatNaira(priceKobo)}`;

const codeTaken = onViolation(
  'one_data_plan_per_code',
  () => new Refusal('conflict', 'Another plan has this code.'),
);

const handlers: Handlers<typeof dataEndpoints> = {
  'GET /data-plans': (ctx, { query }) =>
    page(plansOf(ctx, query.network).where('onSale', '=', true), query, 'dataPlans.priceKobo', 'asc'),

  'GET /admin/data-plans': (ctx, { query }) =>
    page(plansOf(ctx, query.network), query, 'dataPlans.priceKobo', 'asc'),

  'POST /admin/data-plans': (ctx, call) =>
    transact(ctx, async (tx) => {
      const plan = await tx.db
        .insertInto('dataPlans')
        .values(withoutReason(call.body))
        .returningAll()
        .executeTakeFirstOrThrow();
      await audit(tx, call, 'Added a data plan', planName(plan));
      return { id: plan.id };
    }).catch(codeTaken),

  'PUT /admin/data-plans/:id': (ctx, call) =>
    transact(ctx, async (tx) => {
      const plan = await tx.db
        .updateTable('dataPlans')
        .set(withoutReason(call.body))
        .where('id', '=', call.params.id)
        .returningAll()
        .executeTakeFirstOrThrow(notFound('plan'));
      await audit(tx, call, plan.onSale ? 'Edited a data plan' : 'Withdrew a data plan', planName(plan));
    }).catch(codeTaken),
};

export const data: Module = {
  handlers,
  personal: { erasures: (tx, { id }) => [eraseLines(tx, id, 'data')] },
};
