import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import { page, type PageQuery } from '../../platform/pages.ts';
import type { Stake } from './tables.ts';

const LISTED_ON_RECEIPT = 3;

/** `4, 17 · 9, 23, 88 · 2, 61 · 7 more` */
export function listNumbers(stakes: Stake[]): string {
  const listed = stakes.slice(0, LISTED_ON_RECEIPT).map(({ numbers }) => numbers.join(', '));
  const more = stakes.length - listed.length;
  return [...listed, ...(more > 0 ? [`${more} more`] : [])].join(' · ');
}

export async function countEntries(ctx: Context, userId: string, drawId: string): Promise<number> {
  const { count } = await ctx.db
    .selectFrom('lotteryEntries')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where((eb) => eb.and({ userId, drawId }))
    .executeTakeFirstOrThrow();
  return count;
}

export async function listEntries(ctx: Context, userId: string, paging: PageQuery) {
  const mine = ctx.db
    .selectFrom('lotteryEntries')
    .innerJoin('lotteryDraws', 'lotteryDraws.id', 'drawId')
    .selectAll('lotteryEntries')
    .select([
      'name',
      'drawsAt',
      'lotteryDraws.numbers as drawn',
      sql<number>`prize_kobo - tax_kobo`.as('winningsKobo'),
    ])
    .where('userId', '=', userId);
  // Entries' ids are in time order.
  const { items, nextCursor } = await page(mine, paging, 'lotteryEntries.id', 'desc');
  return {
    items: items.map(({ drawId, name, drawsAt, drawn, ...entry }) => ({
      ...entry,
      draw: { id: drawId, name, drawsAt, numbers: drawn },
    })),
    nextCursor,
  };
}
