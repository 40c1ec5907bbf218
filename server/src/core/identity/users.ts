import { publicName } from '@faaji/contract/phone';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { anyOf, batched } from '../../platform/batches.ts';
import { type Blanks, builtOnce, first } from '../../platform/built-once.ts';
import { notFound, Refusal } from '../../platform/errors.ts';
import { lockName } from '../../platform/scope.ts';
import type { Context, Transaction } from '../context.ts';
import { spendingCap, STANDING, type Standing } from './restrictions.ts';

export interface Recipient {
  id: string;
  name: string;
}

export async function findRecipient(ctx: Context, phone: string): Promise<Recipient | undefined> {
  const user = await ctx.db
    .selectFrom('users')
    .select(['id', 'phone', 'displayName'])
    .where('phone', '=', phone)
    .executeTakeFirst();
  return user && { id: user.id, name: publicName(user) };
}

/** Finds a number's account and keeps that answer true until the transaction ends: it cannot sign up meanwhile. */
export async function lockRecipient(tx: Transaction, phone: string): Promise<Recipient | undefined> {
  await lockName(tx, `phone:${phone}`);
  return findRecipient(tx, phone);
}

const lockOpenAccount = builtOnce(({ db }, { id }: Blanks<{ id: string }>) =>
  db
    .selectFrom('users')
    .select(STANDING)
    .where((eb) => eb.and({ id, closedAt: null }))
    .forNoKeyUpdate(),
);

/**
 * Makes one customer's debits and transfers take turns, so that a limit can be summed and then relied on.
 * It refuses a request that was under way as the account closed.
 */
export const lockCustomer = async (tx: Transaction, id: string): Promise<Standing> =>
  first(await lockOpenAccount(tx, { id }), () => new Refusal('signed_out', 'This account has been closed.'));

export const updateOpenAccount = (ctx: Context, userId: string) =>
  ctx.db.updateTable('users').where((eb) => eb.and({ id: userId, closedAt: null }));

/** Returns the id of the number's account, opening one with a wallet if there is none. */
export async function ensureUser(tx: Transaction, phone: string): Promise<string> {
  const existing = await lockRecipient(tx, phone);
  if (existing) return existing.id;

  const now = tx.clock.now();
  const { id } = await tx.db
    .insertInto('users')
    .values({ phone, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await tx.db.insertInto('wallets').values({ userId: id, updatedAt: now }).execute();
  for (const module of tx.modules) await module.onSignUp?.(tx, { id, phone });
  return id;
}

const findProfiles = batched(
  (ctx, userIds) =>
    ctx.db
      .selectFrom('users')
      .select((eb) => [
        ...STANDING,
        'phone',
        'displayName',
        'isAdmin',
        'pinHash',
        'pinLockedUntil',
        jsonArrayFrom(
          eb
            .selectFrom('storeMembers')
            .innerJoin('stores', 'stores.id', 'storeMembers.storeId')
            .select(['stores.id', 'name', 'area', 'kind', 'role'])
            .whereRef('userId', '=', 'users.id')
            .orderBy('name'),
        ).as('stores'),
        sql<string[]>`array(select kind from services where switched_off)`.as('switchedOff'),
      ])
      .where('id', '=', anyOf(userIds)),
  (user, userId) => user.id === userId,
);

export async function describeUser(ctx: Context, userId: string) {
  const [profile] = await findProfiles(ctx, userId);
  if (!profile) throw notFound('account')();
  const { isAdmin, pinHash, ...user } = profile;

  const workRole = user.stores.length > 0 ? ('merchant' as const) : ('customer' as const);
  return {
    ...user,
    role: isAdmin ? ('admin' as const) : workRole,
    hasPin: pinHash !== null,
    spendingCap: await spendingCap(ctx, user),
    support: ctx.settings.support,
  };
}
