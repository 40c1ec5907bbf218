import type { Biller } from '@faaji/contract/api/bills';
import type { Plan } from '@faaji/contract/api/plans';
import { billerName } from '@faaji/contract/bills';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import { notFound, Refusal } from '../../platform/errors.ts';

export const billersWith = (ctx: Context, plans: 'every plan' | 'plans on sale') =>
  ctx.db
    .selectFrom('billers')
    .selectAll()
    .select(
      sql<Plan[]>`(
        select coalesce(json_agg(json_build_object(
          'id', id, 'code', code, 'name', name, 'priceKobo', price_kobo, 'onSale', on_sale
        ) order by price_kobo, code), '[]')
        from biller_plans where biller_id = billers.id and (on_sale or ${plans === 'every plan'})
      )`.as('plans'),
    );

export async function findBiller(ctx: Context, code: string): Promise<Biller> {
  const biller = await billersWith(ctx, 'plans on sale')
    .where('code', '=', code)
    .executeTakeFirstOrThrow(notFound('biller'));
  if (!biller.onSale)
    throw new Refusal('not_on_sale', `Payments to ${billerName(biller)} are closed for now.`);
  return biller;
}
