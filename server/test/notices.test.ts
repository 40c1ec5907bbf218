import { LIMITS } from '@faaji/contract/limits';
import { MINUTE_MS } from '@faaji/contract/time';
import { expect, test, vi } from 'vitest';
import { startDev } from '../dev/start-dev.ts';
import { accessTopic } from '../src/core/identity/sessions.ts';
import { notify } from '../src/core/notices/notices.ts';
import { invite } from '../src/core/notices/texts.ts';
import { transact } from '../src/platform/scope.ts';
import { outcome } from './support/client.ts';
import { lockWaiters } from './support/locks.ts';
import { testServer } from './support/server.ts';
import { listen } from './support/stream.ts';

const server = await testServer({
  // Stands for a phone whose connection drops while its request is being admitted.
  extend: (http) =>
    void http.addHook('onRequest', (request, _reply, done) => {
      if ('drop' in request.query) request.socket.destroy();
      done();
    }),
});

const noticeTitled = (title) => ({ type: 'money_received', title, body: '', link: '/' });
const tell = (user, title) => transact(server.ctx, (tx) => notify(tx, user.id, noticeTitled(title)));
const titles = (stream) => stream.named('money_received').map(({ title }) => title);
const openStreams = (user) => server.ctx.topics.listenerCount(accessTopic(user.id));

test('notices missed while the stream was down arrive, once each, and only to their owner', async () => {
  const [user, stranger] = [await server.user(), await server.user()];
  await tell(user, 'old');
  const [first, overheard] = [await listen(server, user), await listen(server, stranger)];
  await tell(user, 'live');
  await expect.poll(() => titles(first)).toEqual(['live']);
  first.close();

  await tell(user, 'missed');
  const second = await listen(server, user, '/stream', first.named('money_received')[0].id);
  await tell(user, 'later');
  await tell(stranger, 'theirs');
  await expect.poll(() => [titles(second), titles(overheard)]).toEqual([['missed', 'later'], ['theirs']]);
});

test('a stream that dropped before its first notice resumes, through more than a page of them', async () => {
  const user = await server.user();
  const live = await listen(server, user);
  const sent = Array.from({ length: LIMITS.pageItems + 20 }, (_, index) => String(index));
  await Promise.all(sent.map((title) => tell(user, title)));
  await expect.poll(() => titles(live).toSorted((a, b) => a - b)).toEqual(sent);

  const resumed = await listen(server, user, '/stream', live.named('ready')[0].id);
  await expect.poll(() => titles(resumed)).toEqual(titles(live));
});

test('a notice that is slow to commit is not stepped over', async () => {
  const user = await server.user();
  const stream = await listen(server, user);
  await transact(server.ctx, async (tx) => {
    await notify(tx, user.id, noticeTitled('slow'));
    const quick = tell(user, 'quick');
    tx.afterCommit(() => quick);
    // The quick one either waits its turn or overtakes.
    await expect.poll(async () => (await lockWaiters(server)) + titles(stream).length).toBe(1);
  });
  await expect.poll(() => titles(stream)).toEqual(['slow', 'quick']);
});

test('pages neither skip nor repeat while notices arrive', async () => {
  const user = await server.user();
  for (const title of 'abcd') await tell(user, title);
  const first = await user.get('/notices?cursor=&limit=2');
  await tell(user, 'e');
  await user.post('/notices/read');
  const second = await user.get(`/notices?cursor=${first.nextCursor}&limit=2`);

  expect(first.items).toMatchObject([{ title: 'd', read: false }, { title: 'c' }]);
  expect(second).toMatchObject({ items: [{ title: 'b', read: true }, { title: 'a' }], nextCursor: null });
});

test('signing out ends that device’s stream, and no other', async () => {
  const user = await server.user();
  const stream = await listen(server, user);
  const elsewhere = await listen(server, await server.user({ phone: user.phone }));
  await user.post('/auth/sign-out', { refreshToken: user.refreshToken });
  await stream.ended;
  expect((await listen(server, user)).status).toBe(401);

  await tell(user, 'still here');
  await expect.poll(() => titles(elsewhere)).toEqual(['still here']);
});

test('a customer’s streams are limited, and one that has gone frees its place', async () => {
  const user = await server.user();
  await outcome(user.call('HEAD', '/stream'));
  await outcome(user.get('/stream?drop'));
  const streams = [];
  for (let n = 0; n <= LIMITS.streamsPerCustomer; n++) streams.push(await listen(server, user));
  expect(streams.findIndex(({ status }) => status === 429)).toBe(LIMITS.streamsPerCustomer);

  for (const stream of streams) stream.close();
  await expect.poll(() => openStreams(user)).toBe(0);
});

test('a notice reaches a stream on another server, which can stop while it is open', async () => {
  const other = await startDev({ databaseUrl: server.databaseUrl });
  const user = await server.user();
  const stream = await listen(other, user);
  await tell(user, 'across');
  await expect.poll(() => titles(stream)).toEqual(['across']);
  await Promise.all([other.stop(), stream.ended]);
});

test('an invitation that could not be sent goes later, once, as one plain SMS', async () => {
  const [user, phone] = [await server.user(), '+2348035550100'];
  vi.spyOn(server.ctx.log, 'error').mockReturnValue();
  vi.spyOn(server.sms, 'send').mockRejectedValueOnce(new Error('SMTP is down'));
  await transact(server.ctx, (tx) => invite(tx, user.id, phone, 'Ọlábísí 🎉\r\nsent you ₦500.00'));
  expect(await server.textsTo(phone)).toEqual([]);

  await server.advance(5 * MINUTE_MS);
  await server.advance(5 * MINUTE_MS);
  expect(await server.textsTo(phone)).toEqual(['Olabisi sent you N500.00 https://faaji.example']);
});

test('a long invitation is cut to one SMS, and keeps its link', async () => {
  const [user, phone] = [await server.user(), '+2347015550177'];
  await transact(server.ctx, (tx) => invite(tx, user.id, phone, 'x'.repeat(200)));
  expect(await server.textsTo(phone)).toEqual([' https://faaji.example'.padStart(159, 'x')]);
});

test('a poll gets only what came after its last notice', async () => {
  const user = await server.user();
  await tell(user, 'seen');
  const [seen] = (await user.get('/notices')).items;
  expect((await user.get(`/notices?after=${seen.id}`)).items).toEqual([]);
  await tell(user, 'new');
  expect((await user.get(`/notices?after=${seen.id}`)).items).toMatchObject([{ title: 'new' }]);
});

test('a device token belongs to one sign-in, and goes when that ends', async () => {
  const [user, buyer] = [await server.user(), await server.user()];
  const tablet = await server.user({ phone: user.phone });
  const register = (device, token) => device.put('/me/device-token', { platform: 'android', token });
  const kept = () =>
    server.db.selectFrom('deviceTokens').select(['token', 'userId']).orderBy('token').execute();

  await register(user, 'lapsed');
  await register(user, 'phone');
  await register(tablet, 'tablet');
  expect(await kept()).toEqual(['phone', 'tablet'].map((token) => ({ token, userId: user.id })));

  await register(buyer, 'phone');
  await tablet.post('/auth/sign-out', { refreshToken: tablet.refreshToken });
  expect(await kept()).toEqual([{ token: 'phone', userId: buyer.id }]);
});
