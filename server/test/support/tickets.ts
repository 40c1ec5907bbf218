import { naira } from '@faaji/contract/money';
import { addMs, HOUR_MS } from '@faaji/contract/time';
import { addEntry } from '../../src/core/checkout/entries.ts';
import { issueTickets } from '../../src/core/tickets/issue.ts';
import { transact } from '../../src/platform/scope.ts';

const insert = (server, table, row) =>
  server.db.insertInto(table).values(row).returningAll().executeTakeFirstOrThrow();

/** A show's row. It is at a new cinema unless `storeId` names one; any other column can be chosen too. */
export async function addShow(
  server,
  { storeId = '', startsInMs = HOUR_MS, lastsMs = 2 * HOUR_MS, ...columns } = {},
) {
  const cinema = { kind: 'cinema', name: 'Marina Picturehouse', city: 'Lagos', area: 'Lekki' };
  const startsAt = addMs(server.ctx.clock.now(), startsInMs);
  return insert(server, 'shows', {
    kind: 'movie',
    storeId: storeId || (await insert(server, 'stores', cinema)).id,
    title: 'The Last Ferry',
    venue: `${cinema.name}, ${cinema.area}`,
    room: 'Screen 2',
    capacity: 100,
    startsAt,
    endsAt: addMs(startsAt, lastsMs),
    ...columns,
  });
}

/** Gives `user` a ticket for each seat, without moving money. Returns their rows, by seat. */
export const giveTickets = (server, user, show, seats = ['F7']) =>
  transact(server.ctx, async (tx) => {
    const entry = { userId: user.id, title: show.title, subtitle: show.venue, amountKobo: naira(2000) };
    const id = await addEntry(tx, { ...entry, kind: show.kind });
    await issueTickets(
      tx,
      { id, userId: user.id },
      show.id,
      seats.map((seat) => ({ seat, tier: '2D' })),
    );
    return tx.db.selectFrom('tickets').selectAll().where('paymentId', '=', id).orderBy('seat').execute();
  });
