import type { RuleTerms } from '@faaji/contract/api/airtime';
import { LIMITS } from '@faaji/contract/limits';
import { nextAfter } from '@faaji/contract/schedules';
import type { Context, Transaction } from '../../core/context.ts';
import { lockCustomer } from '../../core/identity/users.ts';
import { walletAccount } from '../../core/ledger/accounts.ts';
import { rememberNumber } from '../../core/lines/numbers.ts';
import { onViolation } from '../../platform/database.ts';
import { notFound, Refusal } from '../../platform/errors.ts';
import type { RuleRow } from './tables.ts';

const missing = notFound('auto-recharge');
const twin = () => new Refusal('conflict', 'You already have an auto-recharge just like this one.');

export const rulesOf = (ctx: Context, userId: string) =>
  ctx.db
    .selectFrom('airtimeRules')
    .innerJoin('airtimeNumbers', (join) =>
      join
        .onRef('airtimeNumbers.userId', '=', 'airtimeRules.userId')
        .onRef('airtimeNumbers.phone', '=', 'airtimeRules.phone'),
    )
    .selectAll('airtimeRules')
    .select('network')
    .where('airtimeRules.userId', '=', userId);

export const findRule = (ctx: Context, userId: string, id: string) =>
  rulesOf(ctx, userId).where('airtimeRules.id', '=', id).executeTakeFirstOrThrow(missing);

const lockRule = (tx: Transaction, userId: string, id: string): Promise<RuleRow> =>
  tx.db
    .selectFrom('airtimeRules')
    .selectAll()
    .where((eb) => eb.and({ id, userId }))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(missing);

export async function updateRule(tx: Transaction, rule: RuleRow, changes: Partial<RuleRow>): Promise<void> {
  await tx.db
    .updateTable('airtimeRules')
    .set(changes)
    .where('id', '=', rule.id)
    .execute()
    .catch(onViolation('no_twin_rules', twin));
  tx.wake(walletAccount(rule.userId));
}

export const activeFrom = (nextRunAt: Date) => ({ status: 'active', nextRunAt, failure: null }) as const;

/** Returns the rule's id. Its terms are its key, so a repeated request finds the rule that the first made. */
export async function createRule(tx: Transaction, userId: string, asked: RuleTerms): Promise<string> {
  const { network, ...terms } = asked;
  await lockCustomer(tx, userId);
  const own = tx.db.selectFrom('airtimeRules').select('id').where('userId', '=', userId);
  const existing = await own.where((eb) => eb.and(terms)).executeTakeFirst();
  if (existing) return existing.id;
  if ((await own.execute()).length >= LIMITS.airtimeRulesPerCustomer) {
    const most = LIMITS.airtimeRulesPerCustomer;
    throw new Refusal('limit_reached', `You can have ${most} auto-recharges. Delete one to add another.`);
  }

  const now = tx.clock.now();
  await rememberNumber(tx, userId, { phone: terms.phone, network }, now);
  const { id } = await tx.db
    .insertInto('airtimeRules')
    .values({ ...terms, ...activeFrom(terms.startsAt > now ? terms.startsAt : now), userId, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function editRule(tx: Transaction, userId: string, id: string, asked: RuleTerms): Promise<void> {
  const { network, ...terms } = asked;
  await rememberNumber(tx, userId, { phone: terms.phone, network }, tx.clock.now());
  const rule = await lockRule(tx, userId, id);
  const rescheduled = rule.frequency !== terms.frequency || Number(rule.startsAt) !== Number(terms.startsAt);
  const restarts = rule.status === 'failed' || (rule.status === 'active' && rescheduled);
  await updateRule(tx, rule, { ...terms, ...(restarts && activeFrom(nextAfter(terms, tx.clock.now()))) });
}

export async function pauseRule(tx: Transaction, userId: string, id: string): Promise<void> {
  await updateRule(tx, await lockRule(tx, userId, id), { status: 'paused', nextRunAt: null, failure: null });
}

export async function resumeRule(tx: Transaction, userId: string, id: string): Promise<void> {
  const rule = await lockRule(tx, userId, id);
  await updateRule(tx, rule, activeFrom(rule.nextRunAt ?? nextAfter(rule, tx.clock.now())));
}

export async function deleteRule(tx: Transaction, userId: string, id: string): Promise<void> {
  await lockRule(tx, userId, id);
  await tx.db.deleteFrom('airtimeRules').where('id', '=', id).execute();
  tx.wake(walletAccount(userId));
}

/** After a funding, each failed rule gets one more try, at its next scheduled time. */
export async function scheduleRetries(tx: Transaction, userId: string): Promise<void> {
  const resting = await tx.db
    .selectFrom('airtimeRules')
    .selectAll()
    .where((eb) => eb.and({ userId, status: 'failed', nextRunAt: null }))
    .forNoKeyUpdate()
    .execute();
  for (const rule of resting) await updateRule(tx, rule, { nextRunAt: nextAfter(rule, tx.clock.now()) });
}
