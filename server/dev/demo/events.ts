import { addMs, DAY_MS, HOUR_MS, lagosDate } from '@faaji/contract/time';
import { startPayment } from '../../src/core/checkout/confirm.ts';
import { quote } from '../../src/core/checkout/quote.ts';
import type { Context } from '../../src/core/context.ts';
import { saveEvent, saveTier } from '../../src/features/events/editing.ts';
import { lockName, refusalOf, transact } from '../../src/platform/scope.ts';
import { createUser } from '../users.ts';
import { PROGRAMME, SOLD_OUT_TIER } from './event-programme.ts';
import { demoMedia } from './media.ts';
import { demoId, demoStore } from './stores.ts';

const REPEAT_MS = 28 * DAY_MS;

/** Keeps an edition of every demo event at least a day ahead. */
export async function loadEvents(ctx: Context): Promise<void> {
  for (const event of PROGRAMME) await loadNextEdition(ctx, event);
}

const findShow = (ctx: Context, id: string) =>
  ctx.db.selectFrom('shows').select('id').where('id', '=', id).executeTakeFirst();

async function loadNextEdition(
  ctx: Context,
  { slug, organiser, firstAt, hours, tiers, ...words }: (typeof PROGRAMME)[number],
): Promise<void> {
  const sinceFirstMs = addMs(ctx.clock.now(), DAY_MS).getTime() - firstAt.getTime();
  const startsAt = addMs(firstAt, Math.ceil(sinceFirstMs / REPEAT_MS) * REPEAT_MS);
  const endsAt = addMs(startsAt, hours * HOUR_MS);
  const eventId = demoId(`${slug}, ${lagosDate(startsAt)}`);
  if (await findShow(ctx, eventId)) return;

  const key = { eventId, storeId: await demoStore(ctx, { kind: 'organiser', ...organiser }) };
  const tierIdOf = (name: string) => demoId(`${eventId}, ${name}`);
  const imageUrl = await demoMedia(ctx, `events/${slug}.webp`);
  const gone = tiers.find(({ name }) => name === SOLD_OUT_TIER);
  const fan =
    gone &&
    (await createUser(ctx, { displayName: 'Amaka Obiora', balanceKobo: gone.capacity * gone.priceKobo }));

  await transact(ctx, async (tx) => {
    await lockName(tx, `demo event:${eventId}`);
    if (await findShow(tx, eventId)) return;
    await saveEvent(tx, key, { ...words, imageUrl, startsAt, endsAt, withdrawn: false });
    for (const tier of tiers) await saveTier(tx, { ...key, tierId: tierIdOf(tier.name) }, tier);
    if (!gone || !fan) return;

    // A real sale, so that the counts and the books agree. An admin's fee or suspension may refuse it.
    const request = { kind: 'event', tierId: tierIdOf(gone.name), quantity: gone.capacity } as const;
    await refusalOf(tx, async () => startPayment(tx, await quote(tx, fan.id, request), { type: 'wallet' }));
  });
}
