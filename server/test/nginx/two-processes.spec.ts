import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { RATES } from '@faaji/contract/limits';
import { naira } from '@faaji/contract/money';
import { addMs, HOUR_MS } from '@faaji/contract/time';
import { afterAll, expect, test, vi } from 'vitest';
import { checkBooks } from '../../src/features/books/check.ts';
import { modules } from '../../src/modules.ts';
import { CLAIMS_AT_ONCE } from '../../src/platform/due-calls.ts';
import { race, signedIn } from '../support/client.ts';
import { lockWaiters } from '../support/locks.ts';
import { prepareProduction } from '../support/production.ts';
import { listen } from '../support/stream.ts';
import { startNginx } from './nginx.ts';

const OPENING_KOBO = naira(100_000);
const AIRTIME = { kind: 'airtime', amountKobo: naira(100) };
const PATIENTLY = { timeout: 50_000 };

const production = await prepareProduction();
afterAll(production.close);
await writeFile(join(production.home, 'index.html'), 'The app');
const SETTINGS = {
  WEB_DIR: production.home,
  TRUSTED_PROXIES: '127.0.0.1',
  DRAIN_SECONDS: '1',
  // A provider that takes a moment, so that a stop finds payments half made.
  GATEWAY_SWITCHES: '{"vend":"delay","delayMs":300}',
};

const processes = await Promise.all([production.start(SETTINGS), production.start(SETTINGS)]);
const nginx = await startNginx(production.home, processes);
afterAll(nginx.stop);

const at = ({ url }, user) => signedIn(url, { ...user });

const customers = (count) =>
  production.seed((seeding) =>
    Promise.all(
      Array.from({ length: count }, async () => at(nginx, await seeding.user({ balanceKobo: OPENING_KOBO }))),
    ),
  );

/** What the provider has delivered to a number. */
const vendsTo = ({ phone }) =>
  production.db
    .selectFrom('dev.acts')
    .select(['reference', 'calls'])
    .where('target', '=', `MTN:${phone}`)
    .orderBy('reference')
    .execute();

test('two processes that migrated an empty database together serve as one site, over HTTPS only', async () => {
  const page = await fetch(nginx.url);
  expect([await page.text(), page.headers.has('content-security-policy')]).toEqual(['The app', true]);
  const plain = await fetch(`${nginx.plainUrl}/wallet`, { redirect: 'manual' });
  expect(plain.headers.get('location')).toBe('https://127.0.0.1/wallet');

  const headers = { 'x-forwarded-for': '203.0.113.7', 'x-forwarded-proto': 'http' };
  const signOut = () => fetch(`${nginx.url}/v1/auth/sign-out`, { method: 'POST', headers });
  for (const answer of [await signOut(), await signOut()])
    expect(answer.headers.get('set-cookie')).toContain('; Secure');
  for (const each of processes)
    await expect.poll(() => each.output).toContain('"/v1/auth/sign-out","ip":"127.0.0.1"');
});

test('a notice made on one process reaches a stream on the other, and one through nginx', async () => {
  const [sender, friend] = await customers(2);
  const streams = [await listen(processes[1], friend), await listen(nginx, friend)];
  await at(processes[0], sender).pay({ kind: 'send', phone: friend.phone, amountKobo: naira(500) });
  for (const { events } of streams) {
    await expect.poll(() => events.filter(({ type }) => type === 'money_received')).toHaveLength(1);
  }
});

test('limits are shared', async () => {
  const [user] = await customers(1);
  const { count } = RATES.recipientLookUps;
  expect(await race(count + 10, () => user.get('/recipients?phone=08031234567'))).toEqual({
    ok: count,
    rate_limited: 10,
  });
});

test('due work runs once', async () => {
  const users = await customers(20);
  const terms = { ...AIRTIME, network: 'MTN', frequency: 'daily', startsAt: addMs(new Date(), HOUR_MS) };
  await Promise.all(
    users.map((user) => user.post('/airtime-rules', { ...terms, phone: user.phone, pin: user.pin })),
  );
  // The processes sweep at different moments. Holding the payers keeps the first at work until both are.
  await production.db.transaction().execute(async (db) => {
    await db.selectFrom('users').select('id').forNoKeyUpdate().execute();
    await production.db.updateTable('airtimeRules').set({ nextRunAt: new Date() }).execute();
    await expect.poll(() => lockWaiters(production)).toBeGreaterThanOrEqual(2 * CLAIMS_AT_ONCE);
  });

  for (const user of users) {
    await expect
      .poll(() => user.get('/wallet'))
      .toEqual({ balanceKobo: OPENING_KOBO - AIRTIME.amountKobo, points: 1 });
    expect(await vendsTo(user)).toMatchObject([{ calls: 1 }]);
  }
  // A second run of a rule would have broken a constraint.
  for (const { output } of processes) expect(output).not.toContain('A sweep failed');
});

/** Buys airtime again and again. As the app does, it repeats a call that got no answer. */
async function keepBuying(user, load) {
  const ids = [];
  while (!load.ended) {
    const order = { ...AIRTIME, network: 'MTN', phone: user.phone };
    const quote = await vi.waitFor(() => user.post('/payments', order), PATIENTLY);
    await vi.waitFor(() => user.confirm(quote), PATIENTLY);
    ids.push(quote.id);
    load.bought++;
  }
  return { user, ids };
}

test.each([
  ['stopped', 'SIGTERM', 0],
  ['killed', 'SIGKILL', null],
])(
  'no payment is lost when one process is %s under load',
  { timeout: 120_000 },
  async (_how, signal, exitCode) => {
    const [victim] = processes;
    const load = { bought: 0, ended: false };
    const users = await customers(12);
    const logged = victim.output.length;
    const buying = Promise.all(users.map((user) => keepBuying(user, load)));

    await expect
      .poll(() => victim.output.slice(logged).split('/confirm').length, PATIENTLY)
      .toBeGreaterThan(15);
    victim.child.kill(signal);
    expect(await victim.exitCode).toBe(exitCode);
    const boughtBefore = load.bought;
    await expect.poll(() => load.bought, PATIENTLY).toBeGreaterThan(boughtBefore + 30);
    processes[0] = await production.start({ ...SETTINGS, PORT: new URL(victim.url).port });
    load.ended = true;

    for (const { user, ids } of await buying) {
      const wallet = { balanceKobo: OPENING_KOBO - ids.length * AIRTIME.amountKobo, points: ids.length };
      await expect.poll(() => user.get('/wallet'), PATIENTLY).toEqual(wallet);
      expect(await vendsTo(user)).toEqual(
        ids.toSorted().map((id) => ({ reference: `${id}-vend`, calls: 1 })),
      );
    }
    expect(await checkBooks({ ...production, modules })).toMatchObject({ exact: true, clearingKobo: 0 });
  },
);
