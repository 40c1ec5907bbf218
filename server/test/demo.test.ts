import { DAY_MS, HOUR_MS, startOfLagosDay } from '@faaji/contract/time';
import { expect, test } from 'vitest';
import { DEMO_ACCOUNTS } from '../dev/demo/accounts.ts';
import { TRADING_IDS } from '../dev/demo/sales.ts';
import { checkBooks } from '../src/features/books/check.ts';
import { testServer } from './support/server.ts';

const server = await testServer({ demo: true });

test('the demo’s stores go on trading as days pass, with no day sold twice and exact books', async () => {
  const owner = await server.user({ phone: DEMO_ACCOUNTS.owner.phone });
  const pastDaysOf = async (id) => (await owner.get(`/stores/${id}/overview`)).days.slice(0, -1);
  const now = server.clock.now();
  await server.advance(startOfLagosDay(now).getTime() + 9 * DAY_MS + HOUR_MS - now.getTime());
  const weeks = await Promise.all(TRADING_IDS.map(pastDaysOf));
  expect(weeks.flat().filter(({ orders }) => orders === 0)).toEqual([]);

  await server.advance(HOUR_MS);
  expect(await Promise.all(TRADING_IDS.map(pastDaysOf))).toEqual(weeks);
  expect(await checkBooks(server.ctx)).toMatchObject({ exact: true });
});
