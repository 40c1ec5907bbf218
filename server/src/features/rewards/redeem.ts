import { plural } from '@faaji/contract/words';
import { addEntry } from '../../core/checkout/entries.ts';
import type { Transaction } from '../../core/context.ts';
import { lockCustomer } from '../../core/identity/users.ts';
import { walletAccount } from '../../core/ledger/accounts.ts';
import { moveMoney } from '../../core/ledger/ledger.ts';
import { onViolation } from '../../platform/database.ts';
import { notFound, Refusal } from '../../platform/errors.ts';
import { REDEEMED, rewardsOf } from './points.ts';

const tooFewPoints = () => new Refusal('insufficient_points', 'You don’t have that many points.');

/** Turns points into wallet credit. The client's `id` becomes the entry's, so a repeat finds it and stops. */
export async function redeem(
  tx: Transaction,
  userId: string,
  { id, points }: { id: string; points: number },
): Promise<void> {
  await lockCustomer(tx, userId);
  const amountKobo = points * (await rewardsOf(tx, userId)).pointKobo;
  const earlier = await tx.db
    .selectFrom('payments')
    .select(['kind', 'amountKobo', 'subtitle'])
    .where((eb) => eb.and({ id, userId }))
    .executeTakeFirst();
  if (earlier?.kind === 'reward' && earlier.amountKobo === amountKobo) return;
  if (earlier?.kind === 'reward') {
    throw new Refusal(
      'conflict',
      `This already went through, for ${earlier.subtitle}. Start again to redeem more.`,
    );
  }
  if (earlier) throw new Refusal('conflict', 'This id was used for something else. No points were redeemed.');

  const entry = { id, userId, title: 'Points redeemed', subtitle: plural(points, 'point'), amountKobo };
  await addEntry(tx, { ...entry, kind: 'reward' }).catch(
    onViolation('payments_pkey', notFound('redemption')),
  );
  await moveMoney(tx, {
    paymentId: id,
    step: REDEEMED,
    from: `points:${userId}`,
    to: walletAccount(userId),
    amountKobo,
  }).catch(onViolation('points_not_overdrawn', tooFewPoints));
}
