import type { PayoutDraft } from '@faaji/contract/api/payouts';
import { formatNaira } from '@faaji/contract/money';
import { audit } from '../../core/audit/audit.ts';
import type { Caller, Context, Transaction } from '../../core/context.ts';
import { type Account, storeAccount, walletAccount } from '../../core/ledger/accounts.ts';
import { moveMoney } from '../../core/ledger/ledger.ts';
import { lockWallet } from '../../core/ledger/wallets.ts';
import { findBalance, lockBalance } from '../../core/stores/balance.ts';
import { findStore, fullName } from '../../core/stores/stores.ts';
import { notFound, Refusal } from '../../platform/errors.ts';

interface Call {
  caller: Caller;
  body: PayoutDraft;
}

/** Someone whose balance is locked. */
interface Payee {
  key: { storeId: string } | { userId: string };
  name: string;
  account: Account;
  payableKobo: number;
}

export const payoutsTo = (ctx: Context, key: Payee['key']) =>
  ctx.db
    .selectFrom('payouts')
    .selectAll()
    .where((eb) => eb.and(key));

export async function payStore(tx: Transaction, storeId: string, call: Call) {
  const name = fullName(await findStore(tx, storeId));
  await lockBalance(tx, storeId);
  const { payableKobo } = await findBalance(tx, storeId);
  return record(tx, { key: { storeId }, name, account: storeAccount(storeId), payableKobo }, call);
}

export async function payClosedAccount(tx: Transaction, userId: string, call: Call) {
  const { closedAt } = await tx.db
    .selectFrom('users')
    .select('closedAt')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(notFound('customer'));
  if (!closedAt) throw new Refusal('conflict', 'This account is open, so its money stays in its wallet.');
  const payableKobo = await lockWallet(tx, userId);
  const name = `closed account ${userId}`;
  return record(tx, { key: { userId }, name, account: walletAccount(userId), payableKobo }, call);
}

async function record(tx: Transaction, { key, name, account, payableKobo }: Payee, call: Call) {
  const { amountKobo } = call.body;
  // Two admins may copy one reference differently.
  const bankReference = call.body.bankReference.toUpperCase().replace(/\s/g, '');
  const earlier = await payoutsTo(tx, key).where('bankReference', '=', bankReference).executeTakeFirst();
  if (earlier?.amountKobo === amountKobo) return earlier;
  if (earlier)
    throw new Refusal(
      'conflict',
      `That reference is already on a payout of ${formatNaira(earlier.amountKobo)}.`,
    );
  if (amountKobo > payableKobo)
    throw new Refusal('insufficient_funds', `Only ${formatNaira(payableKobo)} is payable now.`);

  const payout = await tx.db
    .insertInto('payouts')
    .values({ ...key, amountKobo, bankReference, createdAt: tx.clock.now() })
    .returningAll()
    .executeTakeFirstOrThrow();
  await moveMoney(tx, { paymentId: payout.id, step: 'payout', from: account, to: 'banks', amountKobo });
  await audit(tx, call, 'Recorded a payout', `${formatNaira(amountKobo)} to ${name}, ${bankReference}`);
  tx.wake(account);
  return payout;
}
