import { randomInt } from 'node:crypto';
import { formatNaira } from '@faaji/contract/money';
import { formatSeats, seatsOf } from '@faaji/contract/seats';
import { addMs, DAY_MS, earliest, formatDateTime, startOfLagosDay } from '@faaji/contract/time';
import { plural } from '@faaji/contract/words';
import { type InferResult, sql } from 'kysely';
import type { Transaction } from '../../../src/core/context.ts';
import { newSecrets } from '../../../src/core/tickets/secrets.ts';
import { addShowtimes } from '../../../src/features/movies/showtimes.ts';
import { refusalOf } from '../../../src/platform/scope.ts';
import { DAYS_AGO, demandOn, paidByCard, purchaseAt } from './regulars.ts';

const showsBetween = (tx: Transaction, storeId: string, firstDay: number, lastDay: number) =>
  tx.db
    .selectFrom('showtimes')
    .innerJoin('screens', 'screens.id', 'showtimes.screenId')
    .innerJoin('movies', 'movies.id', 'showtimes.movieId')
    .selectAll('showtimes')
    .select(['title', 'seatMap'])
    .select(sql<string[]>`array(select seat from taken_seats where showtime_id = showtimes.id)`.as('taken'))
    .where((eb) => eb.and({ 'screens.storeId': storeId, cancelled: false }))
    .where('startsAt', '>', addMs(startOfLagosDay(tx.clock.now()), firstDay * DAY_MS))
    .where('startsAt', '<', addMs(startOfLagosDay(tx.clock.now()), (lastDay + 1) * DAY_MS));
type Show = InferResult<ReturnType<typeof showsBetween>>[number];

/** The past week had the programme that tomorrow has. */
async function addPastShows(tx: Transaction, storeId: string): Promise<void> {
  const past = (await showsBetween(tx, storeId, 1, 1).execute())
    .flatMap((show) =>
      DAYS_AGO.map((days) => ({ ...show, startsAt: addMs(show.startsAt, -(days + 1) * DAY_MS) })),
    )
    .filter(({ startsAt }) => startsAt <= tx.clock.now());
  for (const screenId of new Set(past.map((show) => show.screenId))) {
    const shows = past.filter((show) => show.screenId === screenId);
    await refusalOf(tx, () => addShowtimes(tx, { storeId, screenId }, shows));
  }
}

/** Small parties, who buy on the day and fill the room from the back. */
function ordersFor({ id: showtimeId, startsAt, format, priceKobo, ...show }: Show, now: Date) {
  const free = seatsOf(show.seatMap).flatMap(({ name }) => (show.taken.includes(name) ? [] : name));
  const count = Math.round(Math.min(Math.sqrt(free.length) * 0.7, free.length / 8) * demandOn(startsAt));
  const [when, opened] = [formatDateTime(startsAt), startOfLagosDay(startsAt)];
  const onSaleMs = earliest(startsAt, now).getTime() - opened.getTime();
  return Array.from({ length: count }, () => {
    const seats = free.splice(-randomInt(1, 6));
    const purchase = purchaseAt(addMs(opened, onSaleMs * (1 - Math.random() / 3)));
    const label = `${plural(seats.length, 'seat')} × ${formatNaira(priceKobo)}`;
    return {
      ...purchase,
      request: { kind: 'movie', holdId: purchase.id } as const,
      terms: { holdId: purchase.id, showtimeId, startsAt, format, seats },
      title: show.title,
      subtitle: `${when} · ${formatSeats(seats)}`,
      lines: [{ label, amountKobo: seats.length * priceKobo }],
    };
  });
}

export async function sellTickets(tx: Transaction, storeId: string): Promise<void> {
  await addPastShows(tx, storeId);
  const now = tx.clock.now();
  const shows = await showsBetween(tx, storeId, 1 - DAYS_AGO.length, 0).execute();
  const orders = shows.flatMap((show) => ordersFor(show, now));
  await paidByCard(tx, storeId, orders);

  const tickets = orders.flatMap(({ id: payment, userId: owner, createdAt: at, terms }) => {
    const ticket = { show: terms.showtimeId, payment, owner, at, tier: terms.format };
    const status = terms.startsAt <= now ? 'used' : 'active';
    return terms.seats.map((seat) => ({ ...ticket, ...newSecrets(), seat, status }));
  });
  await sql`
    with issued as (
      insert into tickets (show_id, payment_id, owner_id, created_at, tier, seat, status, qr_code, short_code)
      select * from jsonb_to_recordset(${JSON.stringify(tickets)}) as sold (
        show uuid, payment uuid, owner uuid, at timestamptz, tier text, seat text, status text,
        "qrCode" text, "shortCode" text)
      returning show_id, seat, payment_id)
    insert into taken_seats (showtime_id, seat, payment_id) select * from issued`.execute(tx.db);
}
