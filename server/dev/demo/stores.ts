import type { Insertable } from 'kysely';
import { v5 as uuidFrom } from 'uuid';
import type { Context } from '../../src/core/context.ts';
import { setMember } from '../../src/core/stores/members.ts';
import type { Tables } from '../../src/platform/database.ts';
import { DEMO_ACCOUNTS, demoAccount } from './accounts.ts';

/** The same id for the same name on every run, so that loading twice adds nothing. */
export const demoId = (name: string): string => uuidFrom(name, uuidFrom.URL);

/** Returns a demo store's id, making the store with the demo owner and staff if it is missing. */
export async function demoStore(ctx: Context, store: Insertable<Tables['stores']>): Promise<string> {
  const id = demoId(`${store.name}, ${store.area}`);
  const added = await ctx.db
    .insertInto('stores')
    .values({ ...store, id })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (added) {
    await setMember(ctx, await demoAccount(ctx, DEMO_ACCOUNTS.owner), id, 'owner');
    await setMember(ctx, await demoAccount(ctx, DEMO_ACCOUNTS.staff), id, 'staff');
  }
  return id;
}
