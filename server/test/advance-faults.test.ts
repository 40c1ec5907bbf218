import { naira } from '@faaji/contract/money';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@faaji/contract/time';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { defaultSwitches } from '../dev/gateway/fake.ts';
import { recoverPayments } from '../src/core/checkout/advance.ts';
import { openAuditor } from './simulation/auditor.ts';
import { cheapenPins } from './simulation/town.ts';
import { failStep } from './simulation/tripwire.ts';
import { noteDenials } from './simulation/unreliable-gateway.ts';
import { makeCinema, quoteSeats } from './support/cinema.ts';
import { makeEvent, quoteTickets } from './support/events.ts';
import { testServer } from './support/server.ts';
import { airtime } from './support/stalled.ts';

// No sweep runs by itself, so every statement belongs to the payment under test.
vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });

vi.setConfig({ testTimeout: 3 * MINUTE_MS });

let sweeper;
const server = await testServer({
  logLevel: 'silent',
  extend: async (_http, _ctx, started) => void (sweeper = started),
});
const auditor = await openAuditor(server.databaseUrl);
afterAll(auditor.close);
noteDenials(server);

const FAR_OFF = { startsInMs: 30 * DAY_MS };

/** Each gives the way to get one fresh quote after another. */
const GOODS = {
  funding: (user) => () => user.post('/payments', { kind: 'fund', amountKobo: naira(1000) }),
  airtime: (user) => () => user.post('/payments', airtime(500)),
  async seat(user) {
    const show = await makeCinema(server, { ...FAR_OFF, seatMap: Array(4).fill('o'.repeat(50)) });
    let sold = 0;
    return () => quoteSeats(user, show, [`${'ABCD'[sold % 4]}${Math.floor(sold++ / 4) + 1}`]);
  },
  async ticket(user) {
    const event = await makeEvent(server, { ...FAR_OFF, tier: { capacity: 200 } });
    return () => quoteTickets(user, event);
  },
};

const setGateway = (switches) => Object.assign(server.gateway.switches, defaultSwitches(), switches);

async function sweepAfter(waitMs) {
  await server.clock.advance(waitMs);
  await sweeper.runNow(recoverPayments.name);
}

/**
 * Makes one payment for each step of `attempt` and each side of it, fails that step, and lets the payment recover.
 * Returns the steps, and the payments that did not recover to `ends`.
 */
async function failEachStep({ goods, source, gateway, ends }, attempt) {
  const user = await server.user({ balanceKobo: naira(1_000_000) });
  await cheapenPins(server);
  const nextQuote = await GOODS[goods](user);
  const [steps, unrecovered] = [[], []];

  for (let position = 0; ; position++) {
    for (const when of ['before', 'after']) {
      const quote = await nextQuote();
      async function confirm() {
        const { status } = await user.confirm(quote, source === 'card' ? user.card : undefined);
        auditor.note('paid', quote.id, status, quote.totalKobo);
        return status;
      }
      setGateway(gateway);
      const step = await attempt(confirm, (work) => failStep(server.gateway, { position, when }, work));
      if (!step) return { steps, unrecovered };
      steps.push(step);

      // Once money has moved, the server must finish alone. Until then, the customer can simply pay again.
      await sweepAfter(MINUTE_MS);
      const alone = (await user.get(`/payments/${quote.id}`)).status;
      const status = alone === 'quoted' ? await confirm() : alone;
      if (status !== ends) unrecovered.push({ when, step, status });
    }
  }
}

describe('a failure at each step of confirming', () => {
  test.for([
    { goods: 'seat', source: 'wallet', ends: 'success', calls: [] },
    { goods: 'airtime', source: 'wallet', ends: 'success', calls: ['vend'] },
    { goods: 'airtime', source: 'wallet', ends: 'reversed', calls: ['vend'], gateway: { vend: 'fail' } },
    { goods: 'funding', source: 'card', ends: 'success', calls: ['charge'] },
    { goods: 'seat', source: 'card', ends: 'success', calls: ['charge'] },
    { goods: 'ticket', source: 'card', ends: 'failed', calls: ['charge'], gateway: { charge: 'fail' } },
    { goods: 'airtime', source: 'card', ends: 'success', calls: ['charge', 'vend'] },
  ])('$goods by $source still ends as $ends', async (scenario) => {
    const answers = new Set();
    const { steps, unrecovered } = await failEachStep(scenario, (confirm, failing) =>
      failing(() => confirm().catch(({ code }) => answers.add(code))),
    );

    expect(steps).toEqual(expect.arrayContaining(['begin', 'commit', ...scenario.calls]));
    expect([...answers]).toEqual(['unavailable']);
    expect(unrecovered).toEqual([]);
    expect(await auditor.violations()).toEqual({});
  });
});

describe('a failure at each step of recovering', () => {
  test.for([
    { goods: 'airtime', source: 'wallet', first: 'lose_reply', ends: 'success', calls: [] },
    { goods: 'airtime', source: 'wallet', first: 'arrive_late', ends: 'success', calls: ['vend'] },
    { goods: 'ticket', source: 'card', first: 'arrive_late', ends: 'success', calls: ['charge'] },
    { goods: 'seat', source: 'card', first: 'lose_reply', ends: 'reversed', calls: [], waitMs: HOUR_MS },
    {
      goods: 'airtime',
      source: 'card',
      first: 'lose_reply',
      ends: 'reversed',
      calls: ['vend'],
      gateway: { vend: 'fail' },
    },
  ])('$goods by $source after $first still ends as $ends', async (scenario) => {
    const { first, gateway, calls, waitMs = MINUTE_MS } = scenario;
    const { steps, unrecovered } = await failEachStep(scenario, async (confirm, failing) => {
      setGateway({ charge: first, vend: first, delayMs: DAY_MS });
      await confirm();
      setGateway(gateway);
      return failing(() => sweepAfter(waitMs));
    });

    expect(steps).toEqual(expect.arrayContaining(['begin', 'commit', 'status', ...calls]));
    expect(unrecovered).toEqual([]);
    expect(await auditor.violations()).toEqual({});
  });
});
