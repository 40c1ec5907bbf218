import type { Flag } from '@faaji/contract/api/flags';
import { formatNaira, naira } from '@faaji/contract/money';
import { addMs, formatDateTime, MINUTE_MS } from '@faaji/contract/time';
import { sql } from 'kysely';
import { isConfirmed } from '../../core/checkout/payments.ts';
import type { PaymentRow, Step } from '../../core/checkout/tables.ts';
import type { Transaction } from '../../core/context.ts';
import { cappedUntil } from '../../core/identity/restrictions.ts';
import { walletAccount } from '../../core/ledger/accounts.ts';
import { raiseFlag } from './flags.ts';

const LARGE_DEBIT_KOBO = naira(150_000);
const PASSED_ON_WITHIN_MS = 10 * MINUTE_MS;
const SHARED_CARD_ACCOUNTS = 3;
const AFTER_RESET_KOBO = naira(10_000);

interface Suspicion {
  reason: Flag['reason'];
  at: Step['step'][];
  /** The flag's detail, if the payment deserves one. It makes no query where the payment alone rules that out. */
  find: (payment: PaymentRow, tx: Transaction) => Finding | Promise<Finding>;
}
type Finding = string | false;

const largeDebit = ({ direction, totalKobo }: PaymentRow): Finding =>
  direction === 'out' && totalKobo >= LARGE_DEBIT_KOBO && `${formatNaira(LARGE_DEBIT_KOBO)} or more at once`;

/** Transfers add up, so splitting one hides nothing. Only the one that passes the half is flagged. */
async function passedOn(
  { kind, userId, amountKobo, createdAt }: PaymentRow,
  tx: Transaction,
): Promise<Finding> {
  if (kind !== 'send') return false;
  const fundings = await tx.db
    .selectFrom('ledger')
    .select((eb) => [
      'ledger.amountKobo as fundedKobo',
      eb
        .selectFrom('payments')
        .select(sql<number>`coalesce(sum(payments.amount_kobo), 0)`.as('kobo'))
        .where((sent) => sent.and({ userId, kind, status: 'success' }))
        .where(isConfirmed)
        .whereRef('payments.createdAt', '>=', 'ledger.createdAt')
        .$asScalar()
        .$notNull()
        .as('sentKobo'),
    ])
    .where((eb) => eb.and({ step: 'sale', fromAccount: 'clearing', toAccount: walletAccount(userId) }))
    .where('createdAt', '>=', addMs(createdAt, -PASSED_ON_WITHIN_MS))
    .execute();
  const passed = fundings.find(
    ({ fundedKobo, sentKobo }) => sentKobo > fundedKobo / 2 && sentKobo - amountKobo <= fundedKobo / 2,
  );
  return passed ? `${formatNaira(passed.sentKobo)} of ${formatNaira(passed.fundedKobo)} from a card` : false;
}

async function sharedCard({ userId, cardToken, paidWith }: PaymentRow, tx: Transaction): Promise<Finding> {
  const { accounts } = await tx.db
    .selectFrom('cards as used')
    .innerJoin('cards as same', 'same.fingerprint', 'used.fingerprint')
    .select((eb) => eb.fn.countAll<number>().as('accounts'))
    .where('used.userId', '=', userId)
    .where('used.gatewayToken', '=', cardToken)
    .executeTakeFirstOrThrow();
  return accounts >= SHARED_CARD_ACCOUNTS && `${paidWith} is on ${accounts} accounts`;
}

async function afterPinReset({ userId, totalKobo }: PaymentRow, tx: Transaction): Promise<Finding> {
  if (totalKobo < AFTER_RESET_KOBO) return false;
  const { pinResetAt } = await tx.db
    .selectFrom('users')
    .select('pinResetAt')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return pinResetAt && cappedUntil(tx, { pinResetAt }) ? `Reset on ${formatDateTime(pinResetAt)}` : false;
}

const SUSPICIONS: Suspicion[] = [
  { reason: 'late_success', at: ['delivered_late'], find: () => 'The customer has the order and the money' },
  { reason: 'large_debit', at: ['debited', 'charged'], find: largeDebit },
  { reason: 'passed_on', at: ['debited'], find: passedOn },
  { reason: 'shared_card', at: ['charging'], find: sharedCard },
  { reason: 'after_pin_reset', at: ['debited', 'charging'], find: afterPinReset },
];

export async function flagIfSuspect(tx: Transaction, payment: PaymentRow, step: Step['step']): Promise<void> {
  for (const { reason, at, find } of SUSPICIONS) {
    const detail = at.includes(step) && (await find(payment, tx));
    if (detail) await raiseFlag(tx, payment.id, reason, detail);
  }
}
