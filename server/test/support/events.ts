import { randomUUID } from 'node:crypto';
import { naira } from '@faaji/contract/money';
import { addMs, HOUR_MS } from '@faaji/contract/time';

async function makeStore(server, store) {
  const row = { city: 'Lagos', area: 'Yaba', ...store };
  const { id } = await server.db.insertInto('stores').values(row).returning('id').executeTakeFirstOrThrow();
  return { storeId: id, owner: await server.user({ ownerOf: id }) };
}

/** A new charity and its signed-in `owner`. */
export const makeCharity = (server) => makeStore(server, { kind: 'charity', name: 'School Shoes Fund' });

/** A new organiser and its signed-in `owner`. */
export const makeOrganiser = (server) => makeStore(server, { kind: 'organiser', name: 'Yaba Nights' });

/**
 * A new organiser's three-hour event, an hour from now, with 100 Regular tickets at ₦2,000.
 * `tier` and the other options change those fields; `edit` and `editTier` change them later, as the owner.
 */
export async function makeEvent(server, { tier, startsInMs = HOUR_MS, ...fields } = Object()) {
  const { storeId, owner } = await makeOrganiser(server);
  const [eventId, tierId] = [randomUUID(), randomUUID()];
  const path = `/stores/${storeId}/events/${eventId}`;
  const startsAt = addMs(server.clock.now(), startsInMs);
  const words = { title: 'Rooftop Jazz', venue: 'The Roof, Yaba', city: 'Lagos' };
  const draft = { ...words, startsAt, endsAt: addMs(startsAt, 3 * HOUR_MS), ...fields };
  const tierDraft = { name: 'Regular', priceKobo: naira(2000), capacity: 100, ...tier };

  const edit = (changes = {}) => owner.put(path, { ...draft, ...changes });
  const editTier = (changes = {}, id = tierId) =>
    owner.put(`${path}/tiers/${id}`, { ...tierDraft, ...changes });
  await edit();
  await editTier();
  return { storeId, owner, eventId, tierId, startsAt, path, draft, edit, editTier };
}

export const quoteTickets = (user, { tierId }, quantity = 1) =>
  user.post('/payments', { kind: 'event', tierId, quantity });

/** Pays from the wallet unless `source` says otherwise. Returns the payment. */
export const buyTickets = async (user, event, quantity = 1, source?) =>
  user.confirm(await quoteTickets(user, event, quantity), source);

/** The event's first tier as its owner sees it, with `sold`, `reserved` and `remaining`. */
export const stockOf = async ({ owner, path, tierId }) =>
  (await owner.get(path)).tiers.find(({ id }) => id === tierId);
