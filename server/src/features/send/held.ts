import { formatNaira } from '@faaji/contract/money';
import { CLAIM_DAYS } from '@faaji/contract/send';
import { MINUTE_MS } from '@faaji/contract/time';
import { sql } from 'kysely';
import { findPayment, lockPayment, record } from '../../core/checkout/payments.ts';
import { announce, reverse } from '../../core/checkout/refund.ts';
import type { PaymentRow, Step } from '../../core/checkout/tables.ts';
import type { Context, Transaction } from '../../core/context.ts';
import { walletAccount } from '../../core/ledger/accounts.ts';
import { moveMoney } from '../../core/ledger/ledger.ts';
import type { Database } from '../../platform/database.ts';
import { notFound, Refusal } from '../../platform/errors.ts';
import { eachDue, type Sweep } from '../../platform/sweeps.ts';
import { tellReceived } from './recipient.ts';
import type { Sending, Terms } from './tables.ts';

export const heldTransfers = (db: Database) =>
  db.selectFrom('transfers').select('id').where('status', '=', sql.lit('held'));

/** Ask only with the payment locked: a query that waited for that lock has read its other tables too early. */
const isStillHeld = async (tx: Transaction, id: string) =>
  Boolean(await heldTransfers(tx.db).where('id', '=', id).executeTakeFirst());

export async function claimMoney(tx: Transaction, user: { id: string; phone: string }): Promise<void> {
  const waiting = heldTransfers(tx.db)
    .where('phone', '=', user.phone)
    .where('expiresAt', '>', tx.clock.now());
  const sendings = await tx.db
    .selectFrom('payments')
    .selectAll()
    .where('id', 'in', waiting)
    .orderBy('id')
    .forNoKeyUpdate()
    .$narrowType<{ terms: Terms }>()
    .execute();
  for (const sending of sendings) {
    if (await isStillHeld(tx, sending.id)) await handOver(tx, sending, user.id);
  }
}

async function handOver(tx: Transaction, sending: Sending, userId: string): Promise<void> {
  const { id, amountKobo, payeeName } = sending;
  await moveMoney(tx, { paymentId: id, step: 'claim', from: 'held', to: walletAccount(userId), amountKobo });
  const entryId = await tellReceived(tx, sending, userId);
  await tx.db.updateTable('transfers').set({ status: 'claimed', entryId }).where('id', '=', id).execute();
  const detail = `${payeeName} signed in and got ${formatNaira(amountKobo)}`;
  const claimed: Step = { step: 'delivered', title: 'Money claimed', detail };
  await announce(tx, await record(tx, sending, { subtitle: 'Claimed on signing in' }, claimed));
}

export async function takeBack(tx: Transaction, senderId: string, id: string): Promise<PaymentRow> {
  const { kind } = await findPayment(tx, senderId, id);
  if (kind !== 'send') throw notFound('transfer')();
  const { status, payeeName } = await lockPayment(tx, id);
  if (status === 'success' && !(await isStillHeld(tx, id))) {
    throw new Refusal('conflict', `${payeeName} already has this money, so it can’t be taken back.`);
  }
  return reverse(tx, id, 'You took it back', 'It had not been claimed.');
}

export const refundUnclaimed: Sweep<Context> = {
  name: 'refund unclaimed transfers',
  everyMs: MINUTE_MS,
  run: (ctx) =>
    eachDue(
      ctx,
      (db) =>
        db
          .selectFrom('payments')
          .select(['id', 'payeeName'])
          .where('id', 'in', heldTransfers(db).where('expiresAt', '<=', ctx.clock.now())),
      async (tx, { id, payeeName }) => {
        const reason = `${payeeName} did not sign in within ${CLAIM_DAYS} days.`;
        if (await isStillHeld(tx, id)) await reverse(tx, id, 'Not claimed', reason);
      },
    ),
};
