import type { Context } from '../../core/context.ts';
import { Refusal } from '../../platform/errors.ts';

export const findByCode = (ctx: Context, code: string) =>
  ctx.db
    .selectFrom('stores')
    .selectAll()
    .where((eb) => eb.and({ code, kind: 'retail', suspended: false }))
    .executeTakeFirstOrThrow(
      () =>
        new Refusal(
          'not_found',
          `No store is taking payments with the code ${code}. Check it with the cashier.`,
        ),
    );
