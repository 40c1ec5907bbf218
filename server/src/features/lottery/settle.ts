import { drawTitle } from '@faaji/contract/lottery';
import { formatNaira } from '@faaji/contract/money';
import { SECOND_MS } from '@faaji/contract/time';
import { type NotNull, sql, type SqlBool } from 'kysely';
import type { Context, Transaction } from '../../core/context.ts';
import { walletAccount } from '../../core/ledger/accounts.ts';
import { notifyMany } from '../../core/notices/notices.ts';
import { transact } from '../../platform/scope.ts';
import type { Sweep } from '../../platform/sweeps.ts';
import { allDraws } from './draws.ts';
import { payPrize } from './prizes.ts';
import type { DrawRow } from './tables.ts';

/** A batch takes this many entries, and the rest of its last customer's. */
const BATCH_ENTRIES = 250;

type Drawn = DrawRow & { numbers: number[] };

/** Written out, not bound, so that the planner can always use the partial index. */
const isPending = sql<SqlBool>`status = 'pending'`;

const drawn = (ctx: Context) =>
  allDraws(ctx).where('numbers', 'is not', null).$narrowType<{ numbers: NotNull }>();

const entrantsOf = (tx: Transaction, draw: Drawn) =>
  tx.db.selectFrom('lotteryEntries').select('userId').where('drawId', '=', draw.id);

const userIdsOf = (rows: { userId: string }[]) => new Set(rows.map(({ userId }) => userId));

/** Marks these customers' pending entries won or lost, and returns only those that won. */
const judge = (tx: Transaction, draw: Drawn, userIds: string[]) =>
  tx.db
    .with('judged', (db) =>
      db
        .updateTable('lotteryEntries')
        .set({ status: sql`case when numbers <@ ${draw.numbers}::integer[] then 'won' else 'lost' end` })
        .where('drawId', '=', draw.id)
        .where('userId', 'in', userIds)
        .where(isPending)
        .returningAll(),
    )
    .selectFrom('judged')
    .selectAll()
    .where('status', '=', 'won')
    .orderBy('id')
    .execute();

/** Someone who has had the result already hears again only if an entry that came late has won. */
function noticesFor(draw: Drawn, userId: string, wonKobo: number, told: boolean) {
  if (told && wonKobo === 0) return [];
  const result = `${drawTitle(draw)} drew ${draw.numbers.join(', ')}.`;
  const words =
    wonKobo > 0
      ? { title: `You won ${formatNaira(wonKobo)}`, body: `${result} The money is in your wallet.` }
      : { title: 'No win this time', body: result };
  return [
    { ...words, userId, type: told ? 'money_received' : 'lottery_result', link: '/lottery/entries' } as const,
  ];
}

/** Returns false once the draw is settled, or another server is settling it. */
async function settleBatch(tx: Transaction, drawId: string): Promise<boolean> {
  const draw = await drawn(tx).where('id', '=', drawId).forNoKeyUpdate().skipLocked().executeTakeFirst();
  if (!draw) return false;
  const waiting = entrantsOf(tx, draw).where(isPending).orderBy('userId').limit(BATCH_ENTRIES);
  const userIds = [...userIdsOf(await waiting.execute())];
  if (userIds.length === 0) return false;

  const settled = entrantsOf(tx, draw)
    .distinct()
    .where('userId', 'in', userIds)
    .where('status', '<>', 'pending');
  const told = userIdsOf(await settled.execute());
  const wins = await judge(tx, draw, userIds);

  const notices = [];
  for (const userId of userIds) {
    const theirs = wins.filter((win) => win.userId === userId);
    const wonKobo = theirs.length > 0 ? await payPrize(tx, draw, userId, theirs) : 0;
    notices.push(...noticesFor(draw, userId, wonKobo, told.has(userId)));
    tx.wake(walletAccount(userId));
  }
  await notifyMany(tx, notices);
  return true;
}

/** What is due is any pending entry of a drawn draw, so one whose vend succeeded after the result is found too. */
export const settleEntries: Sweep<Context> = {
  name: 'settle lottery entries',
  everyMs: 5 * SECOND_MS,
  async run(ctx) {
    const due = await drawn(ctx)
      .where((eb) =>
        eb.exists(
          eb
            .selectFrom('lotteryEntries')
            .select('drawId')
            .whereRef('drawId', '=', 'lotteryDraws.id')
            .where(isPending),
        ),
      )
      .execute();
    for (const { id } of due) {
      try {
        while (!ctx.stopping.aborted && (await transact(ctx, (tx) => settleBatch(tx, id))));
      } catch (error) {
        ctx.log.error(error, `Could not settle draw ${id}`);
      }
    }
  },
};
