import type { Card } from '@faaji/contract/api/wallet';
import { LIMITS } from '@faaji/contract/limits';
import { DAY_MS } from '@faaji/contract/time';
import { APP_SCHEME } from '@faaji/contract/words';
import { orUnavailable } from '../../core/checkout/gateway.ts';
import type { Context } from '../../core/context.ts';
import { lockCustomer } from '../../core/identity/users.ts';
import { notFound, Refusal } from '../../platform/errors.ts';
import { countCall } from '../../platform/rates.ts';
import { transact } from '../../platform/scope.ts';
import { clearing } from '../../platform/sweeps.ts';
import type { GatewayCard } from '../../ports.ts';

const UNREACHABLE = 'We can’t reach the card service. Try again in a moment.';

export async function startCardSetup(
  ctx: Context,
  userId: string,
  returnUrl: URL,
  ownHostname: string,
): Promise<{ id: string; url: string }> {
  const ownPage = /^https?:$/.test(returnUrl.protocol) && returnUrl.hostname === ownHostname;
  if (!ownPage && returnUrl.protocol !== `${APP_SCHEME}:`) {
    throw new Refusal('invalid_request', 'The card form can only return to this app.');
  }
  await countCall(ctx, 'cardSetups', userId);
  const { id } = await ctx.db
    .insertInto('cardSetups')
    .values({ userId, createdAt: ctx.clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();

  returnUrl.searchParams.set('cardSetupId', id);
  const { url } = await orUnavailable(ctx, ctx.gateway.startCardSetup(id, returnUrl.href), UNREACHABLE);
  return { id, url };
}

export async function finishCardSetup(ctx: Context, userId: string, id: string): Promise<Card> {
  await ctx.db
    .selectFrom('cardSetups')
    .select('id')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(notFound('card form'));

  const setup = await orUnavailable(ctx, ctx.gateway.cardSetup(id), UNREACHABLE);
  if (setup.status === 'success') return saveCard(ctx, userId, setup.card);
  throw setup.status === 'failed'
    ? new Refusal('card_declined', 'Your bank declined that card. Nothing was charged; try another card.')
    : new Refusal('conflict', 'No card was added, because the card form was not finished.');
}

/** Adding the same card again renews it. */
export const saveCard = (ctx: Context, userId: string, { token, ...card }: GatewayCard): Promise<Card> =>
  transact(ctx, async (tx) => {
    await lockCustomer(tx, userId);
    const others = await tx.db
      .selectFrom('cards')
      .select('id')
      .where('userId', '=', userId)
      .where('fingerprint', '<>', card.fingerprint)
      .execute();
    if (others.length >= LIMITS.cardsPerCustomer) {
      throw new Refusal('limit_reached', `You can save ${LIMITS.cardsPerCustomer} cards. Delete one first.`);
    }
    const { fingerprint, brand, last4, expiry } = card;
    const renewed = { gatewayToken: token, expiry };
    return tx.db
      .insertInto('cards')
      .values({ userId, fingerprint, brand, last4, ...renewed, createdAt: tx.clock.now() })
      .onConflict((conflict) => conflict.columns(['userId', 'fingerprint']).doUpdateSet(renewed))
      .returning(['id', 'brand', 'last4', 'expiry'])
      .executeTakeFirstOrThrow();
  });

export const clearCardSetups = clearing('cardSetups', 'createdAt', DAY_MS);
