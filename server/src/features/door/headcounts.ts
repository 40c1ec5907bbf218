import type { Headcount } from '@faaji/contract/api/door';
import { addHeadcounts, DOORS_OPEN_BEFORE_MS } from '@faaji/contract/door';
import { addMs } from '@faaji/contract/time';
import type { Context } from '../../core/context.ts';
import { notFound } from '../../platform/errors.ts';

const countedShows = (ctx: Context, storeId: string) =>
  ctx.db
    .selectFrom('shows')
    .select(['id', 'kind', 'title', 'room', 'startsAt', 'endsAt', 'cancelled'])
    .select((eb) => {
      const sold = eb
        .selectFrom('tickets')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .whereRef('tickets.showId', '=', 'shows.id')
        .where('tickets.status', 'in', ['active', 'used']);
      const admitted = sold.where('tickets.status', '=', 'used');
      return [sold.$asScalar().$notNull().as('sold'), admitted.$asScalar().$notNull().as('admitted')];
    })
    .where('storeId', '=', storeId);

export const comingShows = (ctx: Context, storeId: string) =>
  countedShows(ctx, storeId).where('endsAt', '>', ctx.clock.now()).where('cancelled', '=', false);

export const countShow = (ctx: Context, storeId: string, showId: string) =>
  countedShows(ctx, storeId).where('id', '=', showId).executeTakeFirstOrThrow(notFound('show'));

export async function countOpenShows(ctx: Context, storeId: string): Promise<Headcount> {
  const shows = await comingShows(ctx, storeId)
    .where('startsAt', '<=', addMs(ctx.clock.now(), DOORS_OPEN_BEFORE_MS))
    .execute();
  return addHeadcounts(shows);
}
