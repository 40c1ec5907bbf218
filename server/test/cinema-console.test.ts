import { randomUUID } from 'node:crypto';
import { naira } from '@faaji/contract/money';
import { HOLD_MS } from '@faaji/contract/seats';
import { addMs, DAY_MS } from '@faaji/contract/time';
import { describe, expect, test } from 'vitest';
import { saveScreen } from '../src/features/movies/console/screens.ts';
import * as holds from '../src/features/movies/holds.ts';
import { openCinema } from './support/cinema-console.ts';
import { buySeats, holdSeats, quoteSeats } from './support/cinema.ts';
import { outcome, race } from './support/client.ts';
import { makeOrganiser } from './support/events.ts';
import { behind } from './support/locks.ts';
import { testServer } from './support/server.ts';

const server = await testServer();

async function onSale() {
  const cinema = await openCinema(server);
  return { cinema, show: await cinema.schedule(), fan: await server.user({ balanceKobo: naira(20_000) }) };
}

describe('movies', () => {
  test('a title is listed once, however it is spelled and however many try at once', async () => {
    const cinema = await openCinema(server);
    const titles = ['Bísí’s Will & Way', "bisi's will and way", 'BISIS WILL & WAY'];
    const tally = await race(12, (index) => cinema.saveMovie({ title: titles[index % 3] }, randomUUID()));
    expect(tally).toEqual({ ok: 1, conflict: 11 });
  });

  test('once a second cinema schedules a movie, only an admin edits it, with a reason', async () => {
    const [first, second] = [await openCinema(server), await openCinema(server)];
    expect(await outcome(second.saveMovie(first.movie, first.movieId))).toBe('forbidden');
    await first.schedule();
    await first.saveMovie({ genre: 'Comedy' });
    await second.schedule(undefined, { movieId: first.movieId });
    expect(await outcome(first.saveMovie())).toBe('forbidden');
    const search = `movies?search=${first.movie.title}`;
    expect((await first.owner.get(`${first.path}/${search}`)).items).toMatchObject([{ editable: false }]);

    const admin = await server.user({ admin: true });
    expect(await outcome(admin.put(`/admin/movies/${first.movieId}`, first.movie))).toBe('invalid_request');
    await admin.put(`/admin/movies/${first.movieId}`, {
      ...first.movie,
      genre: 'Epic',
      reason: 'Asked by Rex',
    });
    expect((await admin.get(`/admin/${search}`)).items).toMatchObject([{ genre: 'Epic', editable: true }]);
    const log = await server.db.selectFrom('auditLog').selectAll().where('adminId', '=', admin.id).execute();
    expect(log).toMatchObject([{ action: 'Edited a movie', reason: 'Asked by Rex' }]);
  });

  test('edits to a movie and a screen reach coming shows, and leave past ones', async () => {
    const cinema = await openCinema(server);
    const [past, coming] = [await cinema.schedule(), await cinema.schedule([cinema.at('19:00', 6)])];
    await server.advance(4 * DAY_MS);
    await cinema.saveMovie({ title: 'The Long Cut', runtimeMinutes: 150 });
    await cinema.saveScreen({ name: 'Gold', seatMap: ['ooo'] });
    expect(await cinema.owner.get(past.path)).toMatchObject({ title: cinema.movie.title, capacity: 8 });
    const row = await server.db.selectFrom('shows').selectAll().where('id', '=', coming.showtimeId).execute();
    expect(row).toMatchObject([
      { title: 'The Long Cut', room: 'Gold', capacity: 3, endsAt: new Date(cinema.at('21:30', 6)) },
    ]);
  });

  test('a movie cannot grow into the next show', async () => {
    const cinema = await openCinema(server);
    await cinema.schedule([cinema.at('17:00'), cinema.at('19:00')]);
    await expect(cinema.saveMovie({ runtimeMinutes: 121 })).rejects.toThrow(/run into .* 7:00 pm \(Screen 1/);
  });

  test('a withdrawn movie stops selling, and its tickets stay good', async () => {
    const { cinema, show, fan } = await onSale();
    await buySeats(fan, show, ['A1']);
    await cinema.saveMovie({ withdrawn: true });
    expect(await outcome(holdSeats(fan, show, ['A2']))).toBe('not_on_sale');
    await expect(cinema.schedule([cinema.at('10:00')])).rejects.toThrow('has been withdrawn');
    expect((await fan.get('/tickets')).items).toMatchObject([{ status: 'active' }]);
  });
});

describe('screens', () => {
  test.for([[[]], [['..|']], [['oxo']], [['o'.repeat(61)]], [Array(41).fill('o')]])(
    'a bad map is refused (%#)',
    async ([seatMap]) => {
      expect(await outcome((await openCinema(server)).saveScreen({ seatMap }))).toBe('invalid_request');
    },
  );

  test('a map keeps every seat that is sold, held or blocked', async () => {
    const { cinema, show, fan } = await onSale();
    await buySeats(fan, show, ['B1']);
    await holdSeats(fan, show, ['A4']);
    await cinema.owner.post(`${show.path}/block`, { seats: ['A1'] });
    const redraw = (...seatMap) => cinema.saveScreen({ seatMap });
    await expect(redraw('oo|oo')).rejects.toThrow('Seat B1 must stay');
    await expect(redraw('oo|oo', 'oo|oo')).rejects.toThrow('Seat B1 must stay');
    await expect(redraw('o||oo', 'wo|oo')).rejects.toThrow('Seat A4 must stay');
    await expect(redraw('.o|oo', 'wo|oo')).rejects.toThrow('Seat A1 must stay');
    await server.advance(HOLD_MS);
    await redraw('ooo', '', 'w');
    expect((await fan.get(`/showtimes/${show.showtimeId}`)).seatsLeft).toBe(2);
  });

  test('an edit waits for a hold that is being taken, and a hold for an edit', async () => {
    const { cinema, show, fan } = await onSale();
    const edit = () => outcome(cinema.saveScreen({ seatMap: ['.o|oo'] }));
    expect(await behind(server, (tx) => holds.moveHold(tx, fan.id, show.showtimeId, ['A1']), edit)).toBe(
      'conflict',
    );

    const shrink = (tx) => saveScreen(tx, cinema, { name: 'Screen 1', seatMap: ['o'], withdrawn: false });
    expect(await behind(server, shrink, () => outcome(holdSeats(fan, show, ['B2'])))).toBe('invalid_request');
  });

  test('an edit waits for a payment that began in its hold’s last instant', async () => {
    const { cinema, show, fan } = await onSale();
    const hold = await holdSeats(fan, show, ['B4']);
    async function payLate(tx) {
      await holds.moveExpiry(tx, hold.id, addMs(hold.expiresAt, HOLD_MS), randomUUID());
      await server.advance(HOLD_MS);
    }
    expect(await behind(server, payLate, () => outcome(cinema.saveScreen({ seatMap: ['o'] })))).toBe(
      'conflict',
    );
  });

  test('a screen is withdrawn only when nothing is coming, and then takes no showtime', async () => {
    const { cinema, show } = await onSale();
    await expect(cinema.saveScreen({ name: 'SCREEN1' }, randomUUID())).rejects.toThrow('already have');
    await expect(cinema.saveScreen({ withdrawn: true })).rejects.toThrow('has 1 coming showtime');
    await cinema.owner.delete(show.path);
    await cinema.saveScreen({ withdrawn: true });
    await expect(cinema.schedule()).rejects.toThrow('Screen 1 has been withdrawn');
  });
});

describe('showtimes', () => {
  test('a repeat with one clash adds nothing and names it; a 00:30 show is under its Lagos date', async () => {
    const { cinema } = await onSale();
    const on = async (days) =>
      (await cinema.owner.get(`${cinema.path}/showtimes?date=${cinema.day(days)}`)).items;
    await expect(cinema.schedule([cinema.at('20:00', 3), cinema.at('20:00')])).rejects.toThrow(
      `8:00 pm clashes. ${cinema.movie.title} is on Screen 1 from 7:00 pm until 9:00 pm.`,
    );
    await expect(cinema.schedule([cinema.at('20:00', -1)])).rejects.toThrow('has passed');
    await cinema.schedule([cinema.at('00:30', 3), cinema.at('00:30', 4)]);
    expect(await on(3)).toMatchObject([{ startsAt: cinema.at('00:30', 3), sold: 0, capacity: 8 }]);
    expect(await on(2)).toHaveLength(1);
  });

  test('an unsold showtime moves; a sold one changes only its price', async () => {
    const { cinema, show, fan } = await onSale();
    await cinema.schedule([cinema.at('22:00')]);
    await expect(show.edit({ startsAt: cinema.at('20:01') })).rejects.toThrow('clashes');
    const moved = { startsAt: cinema.at('20:00'), format: '3D' };
    await show.edit(moved);
    const quote = await quoteSeats(fan, show, ['A1']);
    await expect(cinema.owner.delete(show.path)).rejects.toThrow('Someone is buying');
    await fan.confirm(quote);

    await expect(show.edit({ format: '3D' })).rejects.toThrow('Only its price');
    await expect(show.edit({ ...moved, format: '2D' })).rejects.toThrow('Only its price');
    await expect(cinema.owner.delete(show.path)).rejects.toThrow('Cancel it instead');
    const stale = await quoteSeats(fan, show, ['A2']);
    await show.edit({ ...moved, priceKobo: naira(2500) });
    expect(await outcome(fan.confirm(stale))).toBe('price_changed');
    expect(await cinema.owner.get(show.path)).toMatchObject({ ...moved, sold: 1, priceKobo: naira(2500) });
  });

  test('staff block and release seats, and never a customer’s', async () => {
    const { cinema, show, fan } = await onSale();
    const cashier = await server.user({ staffOf: cinema.storeId });
    const call = (verb, ...seats) => outcome(cashier.post(`${show.path}/${verb}`, { seats }));
    await buySeats(fan, show, ['A1']);
    expect(await call('block', 'A2', 'A1')).toBe('seat_taken');
    expect(await call('block', 'Z9')).toBe('invalid_request');
    expect(await race(4, () => call('block', 'a2', 'A3'), String)).toEqual({ ok: 1, seat_taken: 3 });
    expect(await outcome(holdSeats(fan, show, ['A2']))).toBe('seat_taken');
    await call('release', 'A1', 'A2');
    await holdSeats(fan, show, ['A2']);
    await call('release', 'A2');
    expect((await cashier.get(show.path)).taken.map(({ state }) => state)).toEqual([
      'sold',
      'held',
      'blocked',
    ]);
    expect(await outcome(cashier.delete(show.path))).toBe('forbidden');
  });
});

test('another store reaches nothing of a cinema’s', async () => {
  const { cinema, show } = await onSale();
  const rival = await openCinema(server);
  const path = `${rival.path}/showtimes/${show.showtimeId}`;
  const calls = [
    rival.saveScreen({ name: 'Mine' }, cinema.screenId),
    rival.schedule(undefined, { screenId: cinema.screenId }),
    rival.owner.get(path),
    rival.owner.put(path, { startsAt: rival.at('10:00'), format: '2D', priceKobo: naira(100) }),
    rival.owner.delete(path),
    rival.owner.post(`${path}/block`, { seats: ['A1'] }),
    rival.owner.post(`${path}/release`, { seats: ['A1'] }),
  ];
  expect(await race(calls.length, (index) => calls[index])).toEqual({ not_found: calls.length });
  const { storeId, owner } = await makeOrganiser(server);
  expect(await outcome(owner.put(`/stores/${storeId}/movies/${randomUUID()}`, rival.movie))).toBe(
    'forbidden',
  );
});
