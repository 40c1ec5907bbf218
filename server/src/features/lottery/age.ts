import type { Context } from '../../core/context.ts';

export async function hasConfirmedAge(ctx: Context, userId: string): Promise<boolean> {
  const confirmation = await ctx.db
    .selectFrom('ageConfirmations')
    .select('userId')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return confirmation !== undefined;
}

export async function confirmAge(ctx: Context, userId: string): Promise<void> {
  await ctx.db
    .insertInto('ageConfirmations')
    .values({ userId, confirmedAt: ctx.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
