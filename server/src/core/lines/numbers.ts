import { detectNetwork, type Line, type Network, NETWORK_REQUIRED } from '@faaji/contract/networks';
import type { Context, Transaction } from '../context.ts';
import { Refusal } from '../../platform/errors.ts';

export function numbersOf(ctx: Context, userId: string, phone?: string) {
  const all = ctx.db.selectFrom('airtimeNumbers').selectAll().where('userId', '=', userId);
  return phone ? all.where('phone', '=', phone) : all;
}

/** The network that the customer names now, or last used for this number, or that its prefix shows. */
export async function networkFor(ctx: Context, userId: string, line: Line): Promise<Network> {
  const network =
    line.network ??
    (await numbersOf(ctx, userId, line.phone).executeTakeFirst())?.network ??
    detectNetwork(line.phone);
  if (!network) throw new Refusal('network_required', NETWORK_REQUIRED);
  return network;
}

/** Only a network that the customer named replaces a remembered one, and never one that they named later. */
export async function rememberNumber(
  tx: Transaction,
  userId: string,
  line: Line,
  usedAt: Date,
): Promise<void> {
  const network = await networkFor(tx, userId, line);
  await tx.db
    .insertInto('airtimeNumbers')
    .values({ userId, phone: line.phone, network, usedAt })
    .onConflict((conflict) => {
      const known = conflict.columns(['userId', 'phone']);
      if (!line.network) return known.doNothing();
      return known.doUpdateSet({ network, usedAt }).where('airtimeNumbers.usedAt', '<=', usedAt);
    })
    .execute();
}
