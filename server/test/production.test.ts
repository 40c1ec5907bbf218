import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { naira } from '@faaji/contract/money';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { client, outcome, signedIn } from './support/client.ts';
import { someoneWaits } from './support/locks.ts';
import { freePort, prepareProduction } from './support/production.ts';
import { SMTP_PASSWORD } from './support/smtp.ts';

const SCRIPT = `entry-${'0f'.repeat(16)}.js`;
const CONTENT = 'The same few words, over and over. '.repeat(100);
const AIRTIME = { kind: 'airtime', phone: '08031234567', amountKobo: naira(100) };

const production = await prepareProduction();
afterAll(production.close);

const WEB_DIR = join(production.home, 'web');
await mkdir(WEB_DIR);
for (const name of ['index.html', 'service-worker.js', SCRIPT]) await writeFile(join(WEB_DIR, name), CONTENT);
await production.run({}, 'src/precompress.ts', WEB_DIR);

const server = await production.start({ WEB_DIR, GATEWAY_SWITCHES: '{"vend":"fail"}' });
const session = await production.seed((seeding) => seeding.user({ balanceKobo: naira(5000) }));
const user = signedIn(server.url, session);

const get = (path, headers = {}) => fetch(server.url + path, { headers });
const headersOf = async (path, headers?) => Object.fromEntries((await get(path, headers)).headers);
const logOf = ({ output }) =>
  output
    .split('\n')
    .slice(0, -1)
    .map((line) => JSON.parse(line));

test('there are no dev routes, demo data or public metrics', async () => {
  for (const path of ['/dev', '/dev/messages', '/metrics']) expect((await get(path)).status).toBe(404);
  expect(await outcome(client(server.url).post('/dev/users', {}))).toBe('not_found');
  expect((await user.get('/stores')).items).toEqual([]);
});

test('a customer is told how to reach the operator', async () => {
  expect((await user.get('/me')).support).toEqual({
    label: '+234 (0)700 000 0000',
    url: 'tel:+2347000000000',
  });
});

test.each(['/', '/index.html', '/movies/any'])(
  'the page at %s has a strict policy, and is never kept stale',
  async (path) => {
    expect(await headersOf(path, { accept: 'text/html' })).toMatchObject({
      'content-security-policy': expect.stringContaining(
        "default-src 'self'; script-src 'self' 'wasm-unsafe-eval';",
      ),
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-cache',
    });
  },
);

test('hashed files and media are kept for good, and the service worker is not', async () => {
  await writeFile(join(production.home, '.data/uploads/public/poster.webp'), 'A poster');
  for (const path of [`/${SCRIPT}`, '/media/poster.webp']) {
    expect((await headersOf(path))['cache-control']).toMatch(/max-age=315\d{5}, immutable/);
  }
  expect((await headersOf('/service-worker.js'))['cache-control']).toBe('no-cache');
});

test.each([
  ['gzip, deflate, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', null],
])('a caller that takes %s gets files and large JSON as %s', async (accepted, encoding) => {
  const [file, json] = await Promise.all(
    [`/${SCRIPT}`, '/v1/openapi.json'].map((path) => get(path, { 'accept-encoding': accepted })),
  );
  expect([file, json].map(({ headers }) => headers.get('content-encoding'))).toEqual([encoding, encoding]);
  expect([await file.text(), file.headers.get('vary')]).toEqual([CONTENT, 'accept-encoding']);
  expect(await json.json()).toHaveProperty('paths');
});

test.each(['/v1/wallet', '/v1/stream'])('%s carries no page headers and is not compressed', async (path) => {
  const { status, headers, body } = await get(path, { authorization: `Bearer ${user.accessToken}` });
  await body.cancel();
  expect(status).toBe(200);
  expect([...headers.keys()].join()).not.toMatch(/policy|strict-transport|content-encoding/);
});

test.each([
  ['faaji.example', true],
  ['localhost.faaji.example', true],
  ['localhost:3000', false],
])('for the host %s, whether the cookie is Secure: %s', async (host, isSecure) => {
  const signingOut = request(`${server.url}/v1/auth/sign-out`, { method: 'POST', headers: { host } }).end();
  const [response] = await once(signingOut, 'response');
  expect(response.resume().headers['set-cookie'][0].includes('; Secure')).toBe(isSecure);
});

test('the log is JSON with request ids, believes no forwarded address, and holds no secret', async () => {
  const [anyone, phone] = [client(server.url), '+2347015550142'];
  await anyone.post('/auth/codes', { phone });
  const code = production.smtp.codeFor(phone);
  const tokens = await anyone.post('/auth/sessions', { phone, code });
  await client(server.url, tokens).put('/me/pin', { pin: '0826' });
  await user.get('/recipients?phone=07015550142');
  await get('/v1/nothing/hush?pass=hush');
  await get('/v1/payments/hush%E0%A4%A');
  await get(`/v1/songs/${user.id}/stream/hush/song.m4a`, { 'x-forwarded-for': '203.0.113.7' });

  await expect
    .poll(() => logOf(server).find(({ route }) => route === '/v1/songs/:id/stream/:pass/:name'))
    .toMatchObject({ requestId: expect.stringMatching(/^[\w-]{36}$/), method: 'GET', ip: '127.0.0.1' });
  const { TOKEN_SECRET, PIN_PEPPER } = production.env;
  for (const secret of [
    'hush',
    '7015550142',
    tokens.accessToken,
    tokens.refreshToken,
    TOKEN_SECRET,
    PIN_PEPPER,
    SMTP_PASSWORD,
  ]) {
    expect(server.output).not.toContain(secret);
  }
  const withoutIds = server.output.replace(/"(time|pid|hostname|requestId)":[^,]+/g, '');
  expect(withoutIds).not.toMatch(new RegExp(`\\b(${code}|0826)\\b`));
});

test('metrics count payments, and time the oldest pending one, the gateway and the sweeps', async () => {
  await user.pay({ kind: 'fund', amountKobo: naira(100) }, user.card);
  const { id } = await user.pay(AIRTIME);
  expect(await server.metrics()).toContain('faaji_oldest_pending_payment_seconds 0\n');
  await sql`
    update payments set status = 'pending', awaiting = 'vend',
      next_attempt_at = created_at + interval '1 day', created_at = created_at - interval '1 hour'
    where id = ${id}`.execute(production.db);

  const metrics = await server.metrics();
  expect(metrics.match(/^faaji_payments_total.*/gm)).toEqual([
    'faaji_payments_total{kind="fund",outcome="success"} 1',
    'faaji_payments_total{kind="airtime",outcome="reversed"} 1',
  ]);
  expect(metrics).toMatch(/^faaji_oldest_pending_payment_seconds 36\d\d/m);
  expect(metrics).toContain('faaji_pending_payments 1\n');
  expect(metrics).toContain('faaji_gateway_call_seconds_count{method="vend",result="answered"} 1\n');
  expect(metrics).toContain('faaji_request_seconds_count{route="POST /v1/payments",status="200"} 2\n');
  expect(metrics).toMatch(/^faaji_sweep_lag_seconds{sweep="recover payments"} \d/m);
});

test('with SMTP down, sign-in says to retry, and is logged by its id with a trusted proxy’s word for the address', async () => {
  const cutOff = await production.start({
    WEB_DIR,
    SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
    TRUSTED_PROXIES: '127.0.0.1',
    DRAIN_SECONDS: '300',
  });
  const response = await fetch(`${cutOff.url}/v1/auth/codes`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': '198.51.100.1, 203.0.113.7' },
    body: '{"phone":"07015550143"}',
  });
  expect(await response.json()).toMatchObject({ status: 503, detail: "Can't sign in, retry" });
  await expect
    .poll(() => logOf(cutOff).find(({ requestId }) => requestId === response.headers.get('request-id')))
    .toMatchObject({ status: 503, ip: '203.0.113.7' });
  cutOff.child.kill('SIGINT');
  expect(await cutOff.exitCode).toBe(0);
});

test('told to stop, it fails readiness first and goes on serving', async () => {
  const draining = await production.start({ WEB_DIR, DRAIN_SECONDS: '300' });
  const statusOf = async (path) => (await fetch(draining.url + path)).status;
  expect(await statusOf('/health')).toBe(200);
  draining.child.kill('SIGTERM');
  await expect.poll(() => statusOf('/health')).toBe(503);
  expect(await statusOf('/health/live')).toBe(200);
  expect(await client(draining.url, user).get('/wallet')).toHaveProperty('balanceKobo');
});

test('it then takes no new connection, finishes the payment under way and exits', async () => {
  const stopping = await production.start({ WEB_DIR });
  const payer = signedIn(stopping.url, { ...user });
  const quote = await payer.post('/payments', AIRTIME);

  let paying;
  await production.db.transaction().execute(async (db) => {
    await db.selectFrom('users').select('id').forUpdate().execute();
    paying = payer.confirm(quote);
    await someoneWaits(production);
    stopping.child.kill('SIGTERM');
    await expect
      .poll(() => fetch(`${stopping.url}/health/live`).catch(({ cause }) => cause.code))
      .toBe('ECONNREFUSED');
  });
  await expect(paying).resolves.toMatchObject({ status: 'success' });
  expect(await stopping.exitCode).toBe(0);
});
