import { naira } from '@faaji/contract/money';
import { countBytes, GOAL_BYTES } from '../bench/web/bytes.ts';
import { expect, test } from './support/test.ts';

/** Endpoints that only the consoles call. */
const CONSOLE_CODE = /(GET|POST) \/admin\/|\/stores\/:storeId\/(showtimes|headcount)/;

test('from a first visit to a ticket, a customer spends little data and none on the consoles', async ({
  browser,
  server,
}) => {
  const customer = await server.user({ balanceKobo: naira(60_000) });
  const { homeScripts, ticketTraffic, scripts } = await countBytes({ browser, server }, customer);
  expect(homeScripts).toBeGreaterThan(0);
  expect(homeScripts).toBeLessThanOrEqual(GOAL_BYTES.homeScripts);
  expect(ticketTraffic).toBeGreaterThan(0);
  expect(ticketTraffic).toBeLessThanOrEqual(GOAL_BYTES.ticketTraffic);

  const read = async (path) => (await fetch(server.url + path)).text();
  const holdsConsoleCode = async (paths) => CONSOLE_CODE.test((await Promise.all(paths.map(read))).join());
  expect(await holdsConsoleCode(scripts)).toBe(false);
  expect(await holdsConsoleCode(JSON.parse(await read('/on-demand.json')))).toBe(true);
});
