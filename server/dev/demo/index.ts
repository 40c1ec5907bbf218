import type { Context } from '../../src/core/context.ts';
import { loadAccounts } from './accounts.ts';

const loaders = [loadAccounts];

/** Adds whatever demo data is missing for the days ahead. It runs at start, hourly, and when the clock moves. */
export async function loadDemo(ctx: Context): Promise<void> {
  for (const load of loaders) await load(ctx);
}
