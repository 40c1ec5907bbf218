import { publicName } from '@faaji/contract/phone';
import { DAILY_SEND_KOBO } from '@faaji/contract/send';
import { startOfLagosDay } from '@faaji/contract/time';
import type { Context } from '../../core/context.ts';

const RECENT_PEOPLE = 8;
const RECENT_TRANSFERS = 200;

/** Money that came back uses up no limit, and its number may have been a slip. */
const sentBy = (ctx: Context, senderId: string) =>
  ctx.db.selectFrom('transfers').where('senderId', '=', senderId).where('status', '<>', 'refunded');

export async function leftToday(ctx: Context, senderId: string): Promise<number> {
  const { sentKobo } = await sentBy(ctx, senderId)
    .select((eb) => eb.fn.sum<number | null>('amountKobo').as('sentKobo'))
    .where('createdAt', '>=', startOfLagosDay(ctx.clock.now()))
    .executeTakeFirstOrThrow();
  return DAILY_SEND_KOBO - (sentKobo ?? 0);
}

export async function recentRecipients(ctx: Context, senderId: string) {
  const latest = sentBy(ctx, senderId)
    .select(['phone', 'createdAt'])
    .where('phone', '<>', '')
    .orderBy('createdAt', 'desc')
    .limit(RECENT_TRANSFERS);
  const people = await ctx.db
    .selectFrom(latest.as('latest'))
    .leftJoin('users', 'users.phone', 'latest.phone')
    .select(['latest.phone', 'users.id', 'displayName'])
    .groupBy(['latest.phone', 'users.id'])
    .orderBy((eb) => eb.fn.max('latest.createdAt'), 'desc')
    .limit(RECENT_PEOPLE)
    .execute();
  return people.map((person) => ({ phone: person.phone, name: person.id && publicName(person) }));
}
