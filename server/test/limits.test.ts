import { PassThrough } from 'node:stream';
import { LIMITS } from '@faaji/contract/limits';
import { naira } from '@faaji/contract/money';
import { hash } from '@node-rs/argon2';
import { expect, onTestFinished, test, vi } from 'vitest';
import { pinMatches } from '../src/core/identity/pin-hash.ts';
import { race } from './support/client.ts';
import { testServer } from './support/server.ts';
import { listen } from './support/stream.ts';

// Shorter lines behave the same, and are quicker to fill.
const SHIPPED = { ...LIMITS };
Object.assign(LIMITS, { waitingRequests: 60, waitingInFlood: 10, writesInFlight: 60, uploadsInFlight: 5 });

let http;
let arrived = 0;
const server = await testServer({
  extend(instance) {
    http = instance;
  },
});
// Fastify makes a request's logger just before its first hook.
const makeLogger = http.log.child.bind(http.log);
http.log.child = (...options) => {
  arrived++;
  return makeLogger(...options);
};
const user = await server.user({ admin: true });
const BUSY = { status: 503, code: 'unavailable', retryAfter: '2' };

const many = (count, make) => Array.from({ length: count }, make);

/** Injected, so that a body can stay open and a crowd arrives all at once. */
const post = async (path, payload?, headers = {}) =>
  (
    await http.inject({
      method: 'POST',
      url: `/v1${path}`,
      payload,
      headers: { authorization: `Bearer ${user.accessToken}`, ...headers },
    })
  ).statusCode;

function gate() {
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  onTestFinished(() => open());
  return { opened, open };
}

/** Keeps the database too busy to take a request, and lines `count` of them up. */
async function lineUp(count) {
  const { opened, open } = gate();
  const { poolSize } = server.ctx.settings;
  const work = many(poolSize + 30, () => server.db.connection().execute(() => opened));
  await expect.poll(server.db.waitingQueries).toBeGreaterThanOrEqual(30);

  const expected = arrived + count;
  const statuses = race(count, () => post('/notices/read'), String);
  await expect.poll(() => arrived).toBeGreaterThanOrEqual(expected);
  return async () => {
    open();
    await Promise.all(work);
    return statuses;
  };
}

test('a burst waits its turn, and all of it is served', async () => {
  expect(SHIPPED.waitingRequests).toBeGreaterThan(1000);
  const release = await lineUp(LIMITS.waitingRequests);
  expect(await release()).toEqual({ 204: LIMITS.waitingRequests });
});

test('a flood is turned away without a query, while health checks and streams carry on', async () => {
  const stream = await listen(server, user);
  const release = await lineUp(LIMITS.waitingRequests);
  await expect(user.get('/movies')).rejects.toMatchObject(BUSY);
  const readiness = fetch(`${server.url}/health`);
  await expect(user.post('/me/freeze')).rejects.toMatchObject(BUSY);
  expect((await fetch(`${server.url}/health/live`)).status).toBe(200);

  expect(await release()).toEqual({
    204: LIMITS.waitingInFlood,
    503: LIMITS.waitingRequests - LIMITS.waitingInFlood,
  });
  expect((await readiness).status).toBe(200);
  await user.pay({ kind: 'fund', amountKobo: naira(100) }, user.card);
  await expect.poll(() => stream.named('changed')).not.toHaveLength(0);
});

test('writes that wait on a stalled provider are bounded, and do not crowd out browsing', async () => {
  const { opened, open } = gate();
  const texting = vi.spyOn(server.sms, 'send').mockReturnValue(opened);
  const stalled = race(
    LIMITS.writesInFlight,
    (index) => post('/auth/codes', { phone: `0${8031230000 + index}` }),
    String,
  );
  await expect.poll(() => texting.mock.calls).toHaveLength(LIMITS.writesInFlight);

  await expect(user.post('/notices/read')).rejects.toMatchObject(BUSY);
  await user.get('/movies');
  open();
  expect(await stalled).toEqual({ 200: LIMITS.writesInFlight });
  await user.post('/notices/read');
});

test('slow uploads crowd out only other uploads', async () => {
  const bodies = many(LIMITS.uploadsInFlight + 1, () => new PassThrough());
  const uploads = bodies.map((body) => post('/admin/uploads/image', body));
  expect(await Promise.race(uploads)).toBe(503);
  await user.get('/movies');
  await user.post('/notices/read');

  for (const body of bodies) body.end('not a picture');
  expect((await Promise.all(uploads)).filter((status) => status !== 415)).toEqual([503]);
  expect(await post('/admin/uploads/image', 'not a picture')).toBe(415);
});

test('a process holds only so many streams, and serves everything else meanwhile', async () => {
  Object.assign(LIMITS, { openStreams: 1 });
  onTestFinished(() => void Object.assign(LIMITS, { openStreams: SHIPPED.openStreams }));
  // A place is free once the server has seen the last stream close.
  let stream;
  const takePlace = () => expect.poll(async () => (stream = await listen(server, user)).status).toBe(200);

  await takePlace();
  expect((await listen(server, user)).status).toBe(503);
  await user.get('/notices');
  stream.close();
  await takePlace();
});

const cheapHash = () => hash('2580', { memoryCost: 8, timeCost: 1, secret: Buffer.from('pepper') });
const check = (pinHash) => pinMatches(pinHash, '2580', 'pepper');

test('a thousand buyers’ PINs are all checked, and twice as many are a flood', async () => {
  const hashes = await Promise.all(many(1000, cheapHash));
  const checkAll = (count) => race(count, (index) => check(hashes[index % hashes.length]));
  expect((await checkAll(2000)).unavailable).toBeGreaterThan(1000);
  expect(await checkAll(1000)).toEqual({ ok: 1000 });
});

test('one customer cannot fill the queue of PIN checks', async () => {
  const [mine, theirs] = [await cheapHash(), await cheapHash()];
  const flood = race(LIMITS.pinChecksPerCustomer + LIMITS.waitingPinChecks, () => check(mine));
  expect(await check(theirs)).toBe(true);
  expect(await flood).toEqual({ ok: LIMITS.pinChecksPerCustomer, rate_limited: LIMITS.waitingPinChecks });
  expect(await check(mine)).toBe(true);
});
