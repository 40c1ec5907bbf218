import { DRAWN_NUMBERS, entryError } from '@faaji/contract/lottery';
import { addMs, DAY_MS, earliest, MINUTE_MS } from '@faaji/contract/time';
import { orUnavailable } from '../../core/checkout/gateway.ts';
import type { Context } from '../../core/context.ts';
import type { Sweep } from '../../platform/sweeps.ts';
import type { LotteryDraw } from '../../ports.ts';
import type { DrawRow } from './tables.ts';

const RESULTS_SHOWN = 3;

/** Far enough back that a new server has results to show. */
const LOOK_BACK_MS = 7 * DAY_MS;

export const allDraws = (ctx: Context) => ctx.db.selectFrom('lotteryDraws').selectAll();

const undrawn = (ctx: Context) => allDraws(ctx).where('numbers', 'is', null).orderBy('closesAt');

export const nextDraw = (ctx: Context): Promise<DrawRow | undefined> =>
  undrawn(ctx).where('closesAt', '>', ctx.clock.now()).limit(1).executeTakeFirst();

export const latestResults = (ctx: Context): Promise<DrawRow[]> =>
  allDraws(ctx).where('numbers', 'is not', null).orderBy('closesAt', 'desc').limit(RESULTS_SHOWN).execute();

/** Prizes cannot be taken back, so a result that is not five different numbers in range is never acted on. */
const isSound = ({ numbers }: LotteryDraw) =>
  !numbers || (numbers.length === DRAWN_NUMBERS && !entryError(numbers));

async function saveDraws(ctx: Context, draws: LotteryDraw[]): Promise<void> {
  if (draws.length === 0) return;
  await ctx.db
    .insertInto('lotteryDraws')
    .values(draws.map((draw) => ({ ...draw, prizes: JSON.stringify(draw.prizes) })))
    .onConflict((conflict) =>
      conflict
        .column('ref')
        .doUpdateSet((eb) => ({
          name: eb.ref('excluded.name'),
          closesAt: eb.ref('excluded.closesAt'),
          drawsAt: eb.ref('excluded.drawsAt'),
          priceKobo: eb.ref('excluded.priceKobo'),
          prizes: eb.ref('excluded.prizes'),
          taxPct: eb.ref('excluded.taxPct'),
          numbers: eb.ref('excluded.numbers'),
        }))
        // A result is final.
        .where('lotteryDraws.numbers', 'is', null),
    )
    .execute();
}

/** Keeps our copy of the draws current, so that browsing and pricing never wait for the provider. */
export const copyDraws: Sweep<Context> = {
  name: 'copy lottery draws',
  everyMs: MINUTE_MS,
  atStart: true,
  async run(ctx) {
    const recently = addMs(ctx.clock.now(), -LOOK_BACK_MS);
    const awaited = await undrawn(ctx).limit(1).executeTakeFirst();
    const since = earliest(recently, awaited?.closesAt ?? recently);
    const draws = await orUnavailable(ctx, ctx.gateway.lotteryDraws(since), 'The lottery did not answer.');

    for (const draw of draws) if (!isSound(draw)) ctx.log.warn(draw, 'Ignored an impossible lottery result');
    await saveDraws(ctx, draws.filter(isSound));
  },
};
