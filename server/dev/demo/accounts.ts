import { naira } from '@faaji/contract/money';
import type { Context } from '../../src/core/context.ts';
import { findRecipient } from '../../src/core/identity/users.ts';
import { createUser } from '../users.ts';

export const DEMO_ACCOUNTS = {
  customer: {
    phone: '+2348030000001',
    displayName: 'Temi Oyelaran',
    about: 'customer',
    balanceKobo: naira(50_000),
  },
  friend: {
    phone: '+2348050000002',
    displayName: 'Chidi Nwafor',
    about: 'customer',
    balanceKobo: naira(5000),
  },
  owner: { phone: '+2348020000003', displayName: 'Ngozi Ebere', about: 'merchant, owns the demo stores' },
  staff: { phone: '+2348090000004', displayName: 'Kunle Adébáyọ̀', about: 'merchant, works the door' },
  admin: { phone: '+2348060000005', displayName: 'Musa Garuba', about: 'operations admin', admin: true },
};

/** Returns a demo account's id, making the account if it is missing. */
export async function demoAccount(
  ctx: Context,
  account: (typeof DEMO_ACCOUNTS)[keyof typeof DEMO_ACCOUNTS],
): Promise<string> {
  return ((await findRecipient(ctx, account.phone)) ?? (await createUser(ctx, account))).id;
}

export async function loadAccounts(ctx: Context): Promise<void> {
  for (const account of Object.values(DEMO_ACCOUNTS)) await demoAccount(ctx, account);
}
