import { createHash } from 'node:crypto';
import { type Seat, seatsOf } from '@faaji/contract/seats';
import { addMs, DAY_MS, HOUR_MS, inLagos, lagosDate, MINUTE_MS, startOfLagosDay } from '@faaji/contract/time';
import { sql } from 'kysely';
import type { Context, Transaction } from '../../src/core/context.ts';
import { addShowtimes, type NewShowtime } from '../../src/features/movies/showtimes.ts';
import { lockName, refusalOf, transact } from '../../src/platform/scope.ts';
import { CINEMAS, type DemoScreen } from './cinemas.ts';
import { demoId, demoStore } from './stores.ts';

const DAYS_AHEAD = 7;
const FIRST_SHOW_MS = 13 * HOUR_MS;
const SLOT_MS = 165 * MINUTE_MS;
/** A cinema's screens start one after another, to spread the queue. */
const STAGGER_MS = 15 * MINUTE_MS;
const SOLD_OUT = { movieId: demoId('rain-in-jos'), weekday: 6, fromHour: 20 };

/** Keeps every demo screen booked for a week ahead. */
export async function loadShowtimes(ctx: Context): Promise<void> {
  for (const { screens, ...cinema } of CINEMAS) {
    const storeId = await demoStore(ctx, { kind: 'cinema', ...cinema });
    await transact(ctx, async (tx) => {
      await lockName(tx, `demo showtimes:${storeId}`);
      // Once a merchant has edited a movie or a screen, its programme may no longer fit. It is then left alone.
      for (const [index, screen] of screens.entries())
        await refusalOf(tx, () => loadScreen(tx, storeId, screen, index));
    });
  }
}

async function loadScreen(
  tx: Transaction,
  storeId: string,
  screen: DemoScreen,
  index: number,
): Promise<void> {
  const name = `Screen ${index + 1}`;
  const screenId = demoId(`${storeId}, ${name}`);
  const now = tx.clock.now();
  const booked = await tx.db
    .selectFrom('showtimes')
    .select(['startsAt', 'endsAt'])
    .where('screenId', '=', screenId)
    .where('endsAt', '>', now)
    .execute();
  // A day that has any showtime is left alone, because a gap in it may be one that a merchant made.
  const bookedDays = new Set(booked.map(({ startsAt }) => lagosDate(startsAt)));
  const missing = programme(screen, addMs(startOfLagosDay(now), FIRST_SHOW_MS + index * STAGGER_MS)).filter(
    ({ startsAt }) =>
      startsAt > now &&
      !bookedDays.has(lagosDate(startsAt)) &&
      !booked.some((show) => show.endsAt > startsAt && show.startsAt < addMs(startsAt, SLOT_MS)),
  );
  if (missing.length === 0) return;

  await tx.db
    .insertInto('screens')
    .values({ id: screenId, storeId, name, seatMap: screen.seatMap })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const added = await addShowtimes(tx, { storeId, screenId }, missing);
  const { seatMap } = await tx.db
    .selectFrom('screens')
    .select('seatMap')
    .where('id', '=', screenId)
    .executeTakeFirstOrThrow();
  const seats = seatsOf(seatMap);
  const sold = added.flatMap((show) =>
    soldAtBoxOffice(show, seats, now).map((seat) => ({ id: show.id, seat })),
  );
  await sql`
    insert into taken_seats (showtime_id, seat)
    select * from unnest(${sold.map(({ id }) => id)}::uuid[], ${sold.map(({ seat }) => seat.name)}::text[])
  `.execute(tx.db);
}

function programme({ movies, format, priceKobo }: DemoScreen, firstShow: Date): NewShowtime[] {
  return movies.map(demoId).flatMap((movieId, slot) =>
    Array.from({ length: DAYS_AHEAD + 1 }, (_, day) => {
      return { movieId, format, priceKobo, startsAt: addMs(firstShow, day * DAY_MS + slot * SLOT_MS) };
    }),
  );
}

/** Scattered pairs, more of them for nearer shows. No money moves for these, so the books stay exact. */
function soldAtBoxOffice({ movieId, startsAt }: NewShowtime, seats: Seat[], now: Date): Seat[] {
  const { weekday, hour } = inLagos(startsAt);
  if (movieId === SOLD_OUT.movieId && weekday === SOLD_OUT.weekday && hour >= SOLD_OUT.fromHour) return seats;

  const share = startsAt < addMs(now, 2 * DAY_MS) ? 0.25 : 0.1;
  const dice = createHash('shake128', { outputLength: seats.length })
    .update(`${movieId} ${startsAt.toISOString()}`)
    .digest();
  return seats.filter((_, index) => dice.readUInt8(Math.floor(index / 2)) < 256 * share);
}
