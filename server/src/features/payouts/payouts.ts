import { formatNaira } from '@faaji/contract/money';
import { audit } from '../../core/audit/audit.ts';
import type { Caller, Context, Transaction } from '../../core/context.ts';
import { storeAccount } from '../../core/ledger/accounts.ts';
import { moveMoney } from '../../core/ledger/ledger.ts';
import { findBalance, lockBalance } from '../../core/stores/balance.ts';
import { findStore, fullName } from '../../core/stores/stores.ts';
import { Refusal } from '../../platform/errors.ts';

export const payoutsTo = (ctx: Context, storeId: string) =>
  ctx.db.selectFrom('payouts').selectAll().where('storeId', '=', storeId);

export async function recordPayout(
  tx: Transaction,
  storeId: string,
  call: { caller: Caller; body: { amountKobo: number; bankReference: string; reason: string } },
) {
  const { amountKobo } = call.body;
  // Two admins may copy one reference differently.
  const bankReference = call.body.bankReference.toUpperCase().replace(/\s/g, '');
  const store = await findStore(tx, storeId);
  await lockBalance(tx, storeId);

  const earlier = await payoutsTo(tx, storeId).where('bankReference', '=', bankReference).executeTakeFirst();
  if (earlier?.amountKobo === amountKobo) return earlier;
  if (earlier)
    throw new Refusal(
      'conflict',
      `That reference is already on a payout of ${formatNaira(earlier.amountKobo)}.`,
    );
  const { payableKobo } = await findBalance(tx, storeId);
  if (amountKobo > payableKobo)
    throw new Refusal(
      'insufficient_funds',
      `Only ${formatNaira(payableKobo)} is payable to ${store.name} now.`,
    );

  const payout = await tx.db
    .insertInto('payouts')
    .values({ storeId, amountKobo, bankReference, createdAt: tx.clock.now() })
    .returningAll()
    .executeTakeFirstOrThrow();
  const account = storeAccount(storeId);
  await moveMoney(tx, { paymentId: payout.id, step: 'payout', from: account, to: 'banks', amountKobo });
  await audit(
    tx,
    call,
    'Recorded a payout',
    `${formatNaira(amountKobo)} to ${fullName(store)}, ${bankReference}`,
  );
  tx.wake(account);
  return payout;
}
