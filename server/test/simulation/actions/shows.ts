import { randomUUID } from 'node:crypto';
import { addMs, HOUR_MS, MINUTE_MS } from '@faaji/contract/time';

const soon = (world, dice) => addMs(world.now(), dice.between(20, 48 * 60) * MINUTE_MS);

const LISTINGS = {
  async movie(world, dice) {
    const store = dice.pick(world.cinemas);
    const { owner, storeId, screenId, movieId } = store;
    const { ids } = await owner.post(`/stores/${storeId}/showtimes`, {
      screenId,
      movieId,
      format: '2D',
      starts: [soon(world, dice)],
      priceKobo: dice.kobo(500, 3000),
    });
    return { id: ids[0], store };
  },

  async event(world, dice) {
    const store = dice.pick(world.organisers);
    const [id, tierId, startsAt] = [randomUUID(), randomUUID(), soon(world, dice)];
    const path = `/stores/${store.storeId}/events/${id}`;
    const words = { title: 'Rooftop Jazz', venue: 'The Roof, Yaba', city: 'Lagos' };
    const tier = { name: 'Regular', priceKobo: dice.kobo(500, 3000) };
    const resize = (capacity) => store.owner.put(`${path}/tiers/${tierId}`, { ...tier, capacity });
    await store.owner.put(path, { ...words, startsAt, endsAt: addMs(startsAt, 3 * HOUR_MS) });
    await resize(dice.between(4, 16));
    return { id, store, tierId, resize };
  },
};

async function listShow(world, dice, kind) {
  const show = await LISTINGS[kind](world, dice);
  world.remember(kind, show);
  return show;
}

/** The newest movie or event, which everyone wants. */
export const showOnSale = (world, dice, kind) => world.recent[kind][0] ?? listShow(world, dice, kind);

const cancelShow = (cancel) => async (world, dice) => {
  const kind = dice.pick(['movie', 'event']);
  const show = dice.pick(world.recent[kind]);
  if (!show) return null;
  world.note('asked to cancel', show.id);
  await cancel(show, { reason: 'The generator has failed' }, dice.pick(world.admins));
  world.note('cancelled', show.id);
  world.forget(kind, show);
};

export const showActions = [
  { name: 'schedule a movie', weight: 2, run: (world, dice) => listShow(world, dice, 'movie') },
  { name: 'list an event', weight: 2, run: (world, dice) => listShow(world, dice, 'event') },
  {
    name: 'resize a tier',
    weight: 2,
    run: async (world, dice) => (await showOnSale(world, dice, 'event')).resize(dice.between(2, 20)),
  },
  {
    name: 'cancel a show as its owner',
    weight: 1,
    run: cancelShow(({ id, store }, why) =>
      store.owner.post(`/stores/${store.storeId}/shows/${id}/cancel`, why),
    ),
  },
  {
    name: 'cancel a show as an admin',
    weight: 1,
    run: cancelShow(({ id }, why, admin) => admin.post(`/admin/shows/${id}/cancel`, why)),
  },
];
