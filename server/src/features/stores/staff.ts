import type { StoreRole } from '@faaji/contract/api/stores';
import { LIMITS } from '@faaji/contract/limits';
import { APP_NAME } from '@faaji/contract/words';
import { sql } from 'kysely';
import type { Context, Transaction } from '../../core/context.ts';
import { accessTopic } from '../../core/identity/sessions.ts';
import { lockRecipient } from '../../core/identity/users.ts';
import { walletAccount } from '../../core/ledger/accounts.ts';
import { invite } from '../../core/notices/texts.ts';
import { setMember } from '../../core/stores/members.ts';
import { findStore } from '../../core/stores/stores.ts';
import { Refusal } from '../../platform/errors.ts';
import { lockName } from '../../platform/scope.ts';

/** What a number is to be at a store, on whose word. With no role, it leaves. */
interface Change {
  storeId: string;
  phone: string;
  role?: StoreRole;
  byId: string;
}

/** Owners first. */
export const staffOf = (ctx: Context, storeId: string) =>
  ctx.db
    .selectFrom('storeMembers')
    .innerJoin('users', 'users.id', 'storeMembers.userId')
    .select(['phone', 'role', 'displayName as name', sql<boolean>`false`.as('waiting')])
    .where('storeId', '=', storeId)
    .unionAll(
      ctx.db
        .selectFrom('storeInvitations')
        .select(['phone', 'role', sql<string | null>`null`.as('name'), sql<boolean>`true`.as('waiting')])
        .where('storeId', '=', storeId),
    )
    .orderBy('role')
    .orderBy('name')
    .orderBy('phone')
    .execute();

const lockStaff = (tx: Transaction, storeId: string) => lockName(tx, `staff:${storeId}`);

async function apply(tx: Transaction, change: Change): Promise<void> {
  const { storeId, phone, role } = change;
  const user = await lockRecipient(tx, phone);
  if (!user) return applyToInvitation(tx, change);

  if (role) await setMember(tx, user.id, storeId, role);
  else
    await tx.db
      .deleteFrom('storeMembers')
      .where((eb) => eb.and({ storeId, userId: user.id }))
      .execute();
  // The first ends any stream that they may no longer follow; the second has their app look again.
  tx.wake(accessTopic(user.id));
  tx.wake(walletAccount(user.id));
}

async function applyToInvitation(tx: Transaction, { storeId, phone, role, byId }: Change): Promise<void> {
  const toldBefore = await tx.db
    .deleteFrom('storeInvitations')
    .where((eb) => eb.and({ storeId, phone }))
    .returning('phone')
    .executeTakeFirst();
  if (!role) return;
  await tx.db.insertInto('storeInvitations').values({ storeId, phone, role }).execute();
  if (toldBefore) return;
  const { name } = await findStore(tx, storeId);
  await invite(
    tx,
    byId,
    phone,
    `You have been added to ${name}. Sign in to ${APP_NAME} with this number, then open Account.`,
  );
}

export async function changeStaff(tx: Transaction, change: Change): Promise<void> {
  await lockStaff(tx, change.storeId);
  await apply(tx, change);
  const staff = await staffOf(tx, change.storeId);
  if (!staff.some(({ role, waiting }) => role === 'owner' && !waiting))
    throw new Refusal('conflict', 'A store needs an owner who has signed in. Add another owner first.');
  if (staff.length > LIMITS.staffPerStore)
    throw new Refusal('limit_reached', `A store has ${LIMITS.staffPerStore} people at most.`);
}

/** Makes one number the store's only owner. */
export async function handOver(tx: Transaction, change: Omit<Change, 'role'>): Promise<void> {
  await lockStaff(tx, change.storeId);
  for (const { phone, role } of await staffOf(tx, change.storeId))
    if (role === 'owner' && phone !== change.phone) await apply(tx, { ...change, phone });
  await apply(tx, { ...change, role: 'owner' });
}

export async function claimInvitations(tx: Transaction, user: { id: string; phone: string }): Promise<void> {
  const waiting = await tx.db
    .deleteFrom('storeInvitations')
    .where('phone', '=', user.phone)
    .returningAll()
    .execute();
  for (const { storeId, role } of waiting) await setMember(tx, user.id, storeId, role);
}
