import type { billerAdminEndpoints } from '@faaji/contract/api/bills';
import { billerName } from '@faaji/contract/bills';
import { LIMITS } from '@faaji/contract/limits';
import { formatNaira } from '@faaji/contract/money';
import { audit } from '../../core/audit/audit.ts';
import { withoutReason } from '../../core/audit/reason.ts';
import type { Handlers } from '../../core/context.ts';
import { onViolation } from '../../platform/database.ts';
import { notFound, Refusal } from '../../platform/errors.ts';
import { page } from '../../platform/pages.ts';
import { lockName, transact } from '../../platform/scope.ts';
import { billersWith } from './billers.ts';

const codeTaken = (thing: 'biller' | 'plan') =>
  onViolation(`one_${thing}_per_code`, () => new Refusal('conflict', `Another ${thing} has this code.`));

const planName = (biller: { name: string }, plan: { name: string; priceKobo: number }) =>
  `${biller.name}: ${plan.name} at ${formatNaira(plan.priceKobo)}`;

export const adminHandlers: Handlers<typeof billerAdminEndpoints> = {
  'GET /admin/billers': (ctx, { query }) =>
    page(billersWith(ctx, 'every plan'), query, 'billers.name', 'asc'),

  'POST /admin/billers': (ctx, call) =>
    transact(ctx, async (tx) => {
      await audit(tx, call, 'Added a biller', billerName(call.body));
      return tx.db
        .insertInto('billers')
        .values(withoutReason(call.body))
        .returning('id')
        .executeTakeFirstOrThrow();
    }).catch(codeTaken('biller')),

  'PUT /admin/billers/:id': (ctx, call) =>
    transact(ctx, async (tx) => {
      const biller = await tx.db
        .updateTable('billers')
        .set(withoutReason(call.body))
        .where('id', '=', call.params.id)
        .returningAll()
        .executeTakeFirstOrThrow(notFound('biller'));
      await audit(tx, call, biller.onSale ? 'Edited a biller' : 'Withdrew a biller', billerName(biller));
    }).catch(codeTaken('biller')),

  'POST /admin/billers/:id/plans': (ctx, call) =>
    transact(ctx, async (tx) => {
      await lockName(tx, `plans:${call.params.id}`);
      const biller = await billersWith(tx, 'every plan')
        .where((eb) => eb.and({ id: call.params.id, service: 'internet' }))
        .executeTakeFirstOrThrow(notFound('internet biller'));
      if (biller.plans.length >= LIMITS.plansPerBiller) {
        throw new Refusal(
          'limit_reached',
          `A biller can have ${LIMITS.plansPerBiller} plans. Edit an old one.`,
        );
      }
      await audit(tx, call, 'Added a plan', planName(biller, call.body));
      return tx.db
        .insertInto('billerPlans')
        .values({ ...withoutReason(call.body), billerId: biller.id })
        .returning('id')
        .executeTakeFirstOrThrow();
    }).catch(codeTaken('plan')),

  'PUT /admin/plans/:id': (ctx, call) =>
    transact(ctx, async (tx) => {
      const biller = await tx.db
        .updateTable('billerPlans')
        .set(withoutReason(call.body))
        .from('billers')
        .whereRef('billers.id', '=', 'billerPlans.billerId')
        .where('billerPlans.id', '=', call.params.id)
        .returning('billers.name')
        .executeTakeFirstOrThrow(notFound('plan'));
      await audit(
        tx,
        call,
        call.body.onSale ? 'Edited a plan' : 'Withdrew a plan',
        planName(biller, call.body),
      );
    }).catch(codeTaken('plan')),
};
