import type { Context } from '../../src/core/context.ts';
import { loadAccounts } from './accounts.ts';
import { loadBillers } from './bills.ts';
import { loadCharities } from './charities.ts';
import { loadEvents } from './events.ts';
import { loadFlags } from './flags.ts';
import { loadFood } from './food.ts';
import { loadMovies } from './movies.ts';
import { loadRetail } from './retail.ts';
import { loadMusic } from './music.ts';
import { loadSales } from './sales.ts';
import { loadShowtimes } from './showtimes.ts';

const loaders = [
  // Each may rely on those before it.
  loadAccounts,
  loadBillers,
  loadFlags,
  loadMovies,
  loadShowtimes,
  loadEvents,
  loadCharities,
  loadRetail,
  loadMusic,
  loadFood,
  loadSales,
];

/** Adds whatever demo data is missing for the days ahead. It runs at start, hourly, and when the clock moves. */
export async function loadDemo(ctx: Context): Promise<void> {
  for (const load of loaders) await load(ctx);
}
