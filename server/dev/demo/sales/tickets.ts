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
import { DAYS_AGO, demandOn, paidByCard, purchaseAt, REGULAR_IDS } from './regulars.ts';

const showsBetween = (tx: Transaction, storeId: string, firstDay: number, lastDay: number) =>
  tx.db
    .selectFrom('showtimes')
    .innerJoin('screens', 'screens.id', 'showtimes.screenId')
    .innerJoin('movies', 'movies.id', 'showtimes.movieId')
    .selectAll('showtimes')
    .select(['title', 'seatMap'])
    .select(sql<string[]>`array(select seat from taken_seats where showtime_id = showtimes.id)`.as('taken'))
    .where('screens.storeId', '=', storeId)
    .where('startsAt', '>', addMs(startOfLagosDay(tx.clock.now()), firstDay * DAY_MS))
    .where('startsAt', '<', addMs(startOfLagosDay(tx.clock.now()), (lastDay + 1) * DAY_MS));
type Show = InferResult<ReturnType<typeof showsBetween>>[number];

/** The past week had the programme that tomorrow has. */
async function addPastShows(tx: Transaction, storeId: string): Promise<void> {
  const booked = await showsBetween(tx, storeId, 1 - DAYS_AGO.length, 0).execute();
  const slotOf = ({ screenId, startsAt }: Show) => `${screenId} ${startsAt.getTime()}`;
  const slots = new Set(booked.map(slotOf));
  const past = (await showsBetween(tx, storeId, 1, 1).execute())
    .flatMap((show) =>
      DAYS_AGO.map((days) => ({ ...show, startsAt: addMs(show.startsAt, -(days + 1) * DAY_MS) })),
    )
    .filter((show) => !show.cancelled && show.startsAt <= tx.clock.now() && !slots.has(slotOf(show)));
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
  const visited = tx.db.selectFrom('tickets').select('showId').where('ownerId', 'in', REGULAR_IDS);
  const shows = await showsBetween(tx, storeId, 1 - DAYS_AGO.length, 0)
    .where('cancelled', '=', false)
    .where('showtimes.id', 'not in', visited)
    .execute();
  const orders = shows.flatMap((show) => ordersFor(show, now));
  await paidByCard(tx, storeId, orders);

  const tickets = orders.flatMap(({ id: payment, userId: owner, createdAt: at, terms }) => {
    const ticket = { show: terms.showtimeId, payment, owner, at, tier: terms.format };
    return terms.seats.map((seat) => ({ ...ticket, ...newSecrets(), seat }));
  });
  await sql`
    with issued as (
      insert into tickets (show_id, payment_id, owner_id, created_at, tier, seat, qr_code, short_code)
      select * from jsonb_to_recordset(${JSON.stringify(tickets)}) as sold (
        show uuid, payment uuid, owner uuid, at timestamptz, tier text, seat text,
        "qrCode" text, "shortCode" text)
      returning show_id, seat, payment_id)
    insert into taken_seats (showtime_id, seat, payment_id) select * from issued`.execute(tx.db);

  await tx.db
    .updateTable('tickets')
    .set({ status: 'used' })
    .where('status', '=', 'active')
    .where('ownerId', 'in', REGULAR_IDS)
    .where('showId', 'in', tx.db.selectFrom('shows').select('id').where('startsAt', '<=', now))
    .execute();
}
