import type { JudgedRow } from '@faaji/contract/api/cinema-shapes';
import { startError } from '@faaji/contract/cinema';
import { formatNaira } from '@faaji/contract/money';
import type { Context, Transaction } from '../../../../core/context.ts';
import { storeAccount } from '../../../../core/ledger/accounts.ts';
import { lockSchedule } from '../../locks.ts';
import { addShowtimes } from '../../showtimes.ts';
import { bookedSlots, describeSlot, Timetable } from '../../timetable.ts';
import { listedMovies } from '../movies.ts';
import { screensOf } from '../screens.ts';
import type { TypedRow } from './header.ts';
import { type Moves, type Showing, understand } from './rows.ts';

/** With no row number, it is on sale already. */
type Entry = Showing & { row?: number };

function judge(showtime: Showing, timetable: Timetable<Entry>, now: Date): Omit<JudgedRow, 'row'> {
  const clash = timetable.clashWith(showtime);
  if (clash?.movieId === showtime.movieId && clash.startsAt.getTime() === showtime.startsAt.getTime()) {
    const already = clash.row ? `Already in row ${clash.row}` : 'Already on sale';
    return clash.format === showtime.format && clash.priceKobo === showtime.priceKobo
      ? { status: 'duplicate', cause: `${already}.` }
      : {
          status: 'problem',
          cause: `${already}, in ${clash.format} at ${formatNaira(clash.priceKobo)}. Edit that one.`,
        };
  }
  const untimely = startError(showtime.startsAt, now);
  if (untimely) return { status: 'problem', cause: untimely };
  if (!clash) return { status: 'ready' };
  const cause = `Clashes with ${clash.row ? `row ${clash.row}` : 'the schedule'}. ${describeSlot(clash)}`;
  return { status: 'problem', cause, freeAt: timetable.nextFree(showtime) };
}

/** Judges every row, in three queries however many there are. */
export async function planSchedule(ctx: Context, storeId: string, typedRows: TypedRow[], moves: Moves) {
  const movies = await listedMovies(ctx).execute();
  const screens = await screensOf(ctx, storeId).where('withdrawn', '=', false).execute();
  const timetable = new Timetable<Entry>(await bookedSlots(ctx, storeId).execute());
  const now = ctx.clock.now();

  const ready: Showing[] = [];
  const rows = understand(typedRows, { movies, screens }, now, moves).map((read): JudgedRow => {
    if (!read.showtime) return { ...read, status: 'problem' };
    const verdict = judge(read.showtime, timetable, now);
    if (verdict.status === 'ready') {
      timetable.add({ ...read.showtime, row: read.row });
      ready.push(read.showtime);
    }
    // A move names only a row, so it cannot single out one of several times.
    return { ...read, ...verdict, freeAt: read.sharesRow ? undefined : verdict.freeAt };
  });
  return { rows, ready };
}

export async function importSchedule(tx: Transaction, storeId: string, typedRows: TypedRow[], moves: Moves) {
  await lockSchedule(tx, storeId);
  const { ready } = await planSchedule(tx, storeId, typedRows, moves);
  for (const screenId of new Set(ready.map((showtime) => showtime.screenId))) {
    const onScreen = ready.filter((showtime) => showtime.screenId === screenId);
    await addShowtimes(tx, { storeId, screenId }, onScreen);
  }
  tx.wake(storeAccount(storeId));
  return { added: ready.length };
}
