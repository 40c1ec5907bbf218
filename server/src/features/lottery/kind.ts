import { drawTitle, MINIMUM_AGE, taxOn } from '@faaji/contract/lottery';
import { formatNaira } from '@faaji/contract/money';
import { formatDateTime } from '@faaji/contract/time';
import { plural } from '@faaji/contract/words';
import { v7 as uuid } from 'uuid';
import type { Kind } from '../../core/checkout/kind.ts';
import type { Context } from '../../core/context.ts';
import { notFound, Refusal } from '../../platform/errors.ts';
import { hasConfirmedAge } from './age.ts';
import { allDraws } from './draws.ts';
import { listNumbers } from './entries.ts';
import type { DrawRow, Stake } from './tables.ts';

interface Terms {
  drawId: string;
  drawRef: string;
  stakes: Stake[];
}

function stakeOn({ prizes, taxPct }: DrawRow, numbers: number[]): Stake {
  const prizeKobo = prizes.find(({ picks }) => picks === numbers.length)?.prizeKobo;
  if (!prizeKobo)
    throw new Refusal('not_on_sale', `This draw takes no entries of ${numbers.length} numbers.`);
  return { numbers, prizeKobo, taxKobo: taxOn(prizeKobo, taxPct) };
}

async function findOpenDraw(ctx: Context, id: string): Promise<DrawRow> {
  const draw = await allDraws(ctx).where('id', '=', id).executeTakeFirstOrThrow(notFound('draw'));
  if (draw.numbers || draw.closesAt <= ctx.clock.now())
    throw new Refusal('draw_closed', 'This draw has closed. You can play your numbers in the next one.');
  return draw;
}

export const lotteryKind: Kind<'lottery', Terms> = {
  sources: ['wallet', 'card'],
  earnsPoints: true,
  delivered: 'Entered in the draw',

  async price(ctx, userId, { drawId, entries }) {
    if (!(await hasConfirmedAge(ctx, userId)))
      throw new Refusal('age_unconfirmed', `Confirm that you are ${MINIMUM_AGE} or older to play.`);
    const draw = await findOpenDraw(ctx, drawId);

    const count = plural(entries.length, 'entry', 'entries');
    const stakes = entries.map((numbers) => stakeOn(draw, numbers));
    return {
      title: `Lottery, ${count}`,
      subtitle: `${draw.name} · ${formatDateTime(draw.drawsAt)}`,
      lines: [
        { label: `${count} × ${formatNaira(draw.priceKobo)}`, amountKobo: entries.length * draw.priceKobo },
      ],
      facts: [{ label: 'Numbers', value: listNumbers(stakes) }],
      payee: 'providers',
      payeeName: draw.name,
      terms: { drawId, drawRef: draw.ref, stakes },
      expiresAt: draw.closesAt,
    };
  },

  // Otherwise a player could wait for the result, and only then approve the charge.
  recheck: (tx, { terms }) => findOpenDraw(tx, terms.drawId),

  vend: ({ terms: { drawRef, stakes } }) => ({
    type: 'lottery',
    target: `${drawRef}:${stakes.map(({ numbers }) => numbers.join('-')).join(',')}`,
  }),

  async fulfil(tx, { id: paymentId, userId, terms: { drawId, stakes } }) {
    await tx.db
      .insertInto('lotteryEntries')
      .values(stakes.map((stake) => ({ ...stake, id: uuid(), userId, drawId, paymentId })))
      .execute();
  },

  async revoke(tx, { id: paymentId, userId, terms: { drawId } }) {
    // The lock keeps the result out until the entries have gone.
    const draw = await allDraws(tx).where('id', '=', drawId).forShare().executeTakeFirstOrThrow();
    if (draw.numbers)
      throw new Refusal(
        'conflict',
        `${drawTitle(draw)} has its result, so these entries cannot be withdrawn.`,
      );
    await tx.db
      .deleteFrom('lotteryEntries')
      .where((eb) => eb.and({ userId, drawId, paymentId }))
      .execute();
  },
};
