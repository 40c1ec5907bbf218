import type { EventDraft, TierDraft } from '@faaji/contract/api/events';
import { LIMITS } from '@faaji/contract/limits';
import { plural } from '@faaji/contract/words';
import type { Transaction } from '../../core/context.ts';
import { storeAccount } from '../../core/ledger/accounts.ts';
import { showLock } from '../../core/tickets/issue.ts';
import { onViolation } from '../../platform/database.ts';
import { notFound, Refusal } from '../../platform/errors.ts';
import { lockName } from '../../platform/scope.ts';
import { postpone, tellHolders } from './moving.ts';
import { type EventKey, findOwnEvent } from './own-events.ts';
import { resizePlaces } from './places.ts';

/** Waits for the event's buyers and holds off new ones, so that its counts can be relied on. */
const pauseSales = (tx: Transaction, { eventId }: EventKey) => lockName(tx, showLock(eventId));

async function findEditable(tx: Transaction, key: EventKey) {
  const event = await findOwnEvent(tx, key);
  if (event.cancelled) throw new Refusal('conflict', 'A cancelled event cannot be changed.');
  if (event.endsAt <= tx.clock.now())
    throw new Refusal('conflict', 'An event that has ended cannot be changed.');
  return event;
}

export async function saveEvent(tx: Transaction, key: EventKey, draft: EventDraft): Promise<void> {
  const { storeId, eventId: id } = key;
  await tx.db
    .selectFrom('stores')
    .select('id')
    .where((eb) => eb.and({ id: storeId, kind: 'organiser' }))
    .executeTakeFirstOrThrow(() => new Refusal('forbidden', 'Only an event organiser can list events.'));
  await pauseSales(tx, key);
  const exists = await tx.db.selectFrom('shows').select('id').where('id', '=', id).executeTakeFirst();
  const before = exists && (await findEditable(tx, key));

  const newStart = before?.startsAt.getTime() !== draft.startsAt.getTime();
  if (newStart && draft.startsAt <= tx.clock.now())
    throw new Refusal('invalid_request', 'Choose a start in the future.');
  if (before && newStart) await postpone(tx, before, draft.startsAt);
  if (before && (newStart || before.venue !== draft.venue)) await tellHolders(tx, id);

  const { city, about, withdrawn, ...show } = draft;
  await tx.db
    .insertInto('shows')
    .values({ ...show, id, storeId, kind: 'event', capacity: 0 })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(show))
    .execute();
  await tx.db
    .insertInto('events')
    .values({ id, city, about, withdrawn })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ city, about, withdrawn }))
    .execute();
  tx.wake(storeAccount(storeId));
}

export async function saveTier(
  tx: Transaction,
  { tierId: id, ...key }: EventKey & { tierId: string },
  draft: TierDraft,
): Promise<void> {
  await pauseSales(tx, key);
  const { tiers } = await findEditable(tx, key);
  const before = tiers.find((tier) => tier.id === id);
  if (!before && tiers.length >= LIMITS.tiersPerEvent)
    throw new Refusal('limit_reached', `An event has ${LIMITS.tiersPerEvent} tiers at most.`);
  const { capacity, remaining } = before ?? { capacity: 0, remaining: 0 };
  const taken = capacity - remaining;
  if (draft.capacity < taken)
    throw new Refusal(
      'conflict',
      `This tier cannot go below the ${plural(taken, 'ticket')} already sold or reserved.`,
    );

  const write = before
    ? tx.db.updateTable('tiers').set(draft).where('id', '=', id)
    : tx.db.insertInto('tiers').values({ ...draft, id, eventId: key.eventId });
  await write
    .execute()
    .catch(onViolation('tiers_pkey', notFound('tier')))
    .catch(onViolation('one_tier_per_name', () => new Refusal('conflict', 'Another tier has that name.')));
  await resizePlaces(tx, id, capacity, draft.capacity);
  await tx.db
    .updateTable('shows')
    .set((eb) => ({ capacity: eb('capacity', '+', draft.capacity - capacity) }))
    .where('id', '=', key.eventId)
    .execute();
  tx.wake(storeAccount(key.storeId));
}
