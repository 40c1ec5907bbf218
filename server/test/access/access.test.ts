import { endpoints } from '@faaji/contract/api';
import { RATES } from '@faaji/contract/limits';
import { sql } from 'kysely';
import { validate as isUuid } from 'uuid';
import { expect, test } from 'vitest';
import { endSession, openSession } from '../../src/core/identity/sessions.ts';
import { countCall } from '../../src/platform/rates.ts';
import { pathsOf, send, stillServer, valueAt, withValue } from './calls.ts';
import { EXAMPLE_NAMES, exampleOf, routeOf } from './examples/index.ts';
import { makeWorld } from './world.ts';

const server = await stillServer();
const [home, away] = [await makeWorld(server), await makeWorld(server)];
const secrets = await secretsOf(home);
const REFUSED = expect.stringMatching(/^(forbidden|not_found)$/);

/** Its people's numbers, its customer's name and ticket, and the id of every row that the customer owns. */
async function secretsOf({ customer, cinema, ticket }) {
  const { rows: tables } = await sql`
    select table_name as name from information_schema.columns
    where table_schema = 'public' and column_name in ('id', 'user_id') and data_type = 'uuid'
    group by 1 having count(*) = 2`.execute(server.db);
  const owned = await Promise.all(
    tables.map(({ name }) =>
      server.db.selectFrom(name).select('id').where('userId', '=', customer.id).execute(),
    ),
  );
  const phones = [customer, cinema.owner, cinema.staff].map(({ phone }) => phone.slice(-10));
  return [
    ...owned.flat().map(({ id }) => id),
    ...phones,
    customer.id,
    (await customer.get('/me')).displayName,
    ticket.qrCode,
    ticket.shortCode,
  ];
}

const leaksIn = ({ text }, more = []) => [...secrets, ...more].filter((secret) => text.includes(secret));

async function signedOut({ id }) {
  const tokens = await openSession(server.ctx, id, 'Lost phone');
  await endSession(server.ctx, tokens.refreshToken);
  return tokens;
}

/** The same call, made by each person who has no right to it. */
async function wrongCallers(call, rival) {
  const { access } = call.endpoint;
  if (access === 'anyone') return [];
  const outsiders = {
    'a customer': home.customer,
    'another store’s staff': rival.at?.staff,
    'another store’s owner': rival.at?.owner,
    'an admin who does not work there': home.admin,
  };
  const signedIn = {
    customer: privatePaths(call, rival).length > 0 ? { 'another customer': rival.as } : {},
    staff: outsiders,
    owner: { ...outsiders, 'the store’s staff': call.at?.staff },
    admin: { 'a customer': home.customer, 'an owner': (call.at ?? home.cinema).owner },
  }[access];
  return [
    { who: 'a stranger', call: { ...call, as: undefined }, code: 'signed_out' },
    { who: 'its caller, signed out', call: { ...call, as: await signedOut(call.as) }, code: 'signed_out' },
    ...Object.entries(signedIn).map(([who, as]) => ({ who, call: { ...call, as }, code: REFUSED })),
  ];
}

const privatePaths = (call, rival) =>
  pathsOf(call).filter((path) => {
    const [field, value] = [path.at(-1), valueAt(call, path)];
    const isPrivate = call.unseen.includes(field) || (isUuid(value) && !call.open.includes(field));
    return isPrivate && value !== valueAt(rival, path);
  });

/** The rival's own rightful call, with our ids slipped in: each alone, then all but the store's together. */
function borrowedIds(call, rival) {
  if (call.endpoint.access === 'admin') return [];
  const paths = privatePaths(call, rival).filter((path) => path.at(-1) !== 'storeId');
  return [...paths.map((path) => [path]), ...(paths.length > 1 ? [paths] : [])].map((borrowed) => ({
    who: `a rival with our ${borrowed.map((path) => path.join('.')).join(' and ')}`,
    call: borrowed.reduce((mixed, path) => withValue(mixed, path, valueAt(call, path)), rival),
    code: borrowed.every((path) => call.unseen.includes(path.at(-1))) ? 'ok' : REFUSED,
    hidden: borrowed.map((path) => valueAt(call, path)),
  }));
}

async function whileFrozen({ id }, work) {
  const freeze = (frozenByCustomer) =>
    server.db.updateTable('users').set({ frozenByCustomer }).where('id', '=', id).execute();
  await freeze(true);
  return work().finally(() => freeze(false));
}

const balanceOf = async ({ id }) =>
  (await server.db.selectFrom('wallets').selectAll().where('userId', '=', id).executeTakeFirstOrThrow())
    .balanceKobo;

test('every endpoint, and every kind of payment, has an example', () => {
  expect(new Set(EXAMPLE_NAMES.map(routeOf))).toEqual(new Set(Object.keys(endpoints)));
  for (const kind of Object.keys(server.ctx.kinds))
    expect(EXAMPLE_NAMES).toContain(`POST /payments for ${kind}`);
});

test('an endpoint’s address agrees with who may call it', () => {
  const rules = [
    [/ \/admin\//, /admin/],
    [/ \/stores\/:storeId\//, /staff|owner/],
    [/ \/auth\/|:pass|\/cover\//, /anyone/],
    [/./, /customer/],
  ];
  const astray = Object.entries(endpoints).filter(
    ([route, { access }]) => !rules.find(([address]) => address.test(route))[1].test(access),
  );
  expect(astray.map(([route]) => route)).toEqual([]);
});

test.each(EXAMPLE_NAMES)('%s serves only its rightful caller', async (name) => {
  const [call, rival] = await Promise.all([exampleOf(name, home), exampleOf(name, away)]);
  const attempts = [...(await wrongCallers(call, rival)), ...borrowedIds(call, rival)];

  const before = await server.contents();
  for (const { who, call: attempt, code, hidden } of attempts) {
    const answer = await send(server, attempt);
    expect({ who, code: answer.code, leaks: leaksIn(answer, hidden) }).toEqual({ who, code, leaks: [] });
  }
  expect(await server.contents()).toEqual(before);
  expect(await send(server, call)).toMatchObject({ code: 'ok' });
  if (!rival.as || call.endpoint.access === 'admin') return;

  // The rival's own call shows nothing of ours. It is made frozen, which stops spending and nothing else.
  const balanceKobo = await balanceOf(rival.as);
  const answer = await whileFrozen(rival.as, () => send(server, rival));
  expect(answer).toMatchObject({ code: rival.stoppedByFreeze ? 'frozen' : 'ok' });
  expect(leaksIn(answer)).toEqual([]);
  expect(await balanceOf(rival.as)).toBeGreaterThanOrEqual(balanceKobo);
});

test.each(EXAMPLE_NAMES.filter((name) => endpoints[routeOf(name)].rate))(
  '%s stops at its rate, for that caller alone',
  async (name) => {
    const [call, rival] = await Promise.all([exampleOf(name, home), exampleOf(name, away)]);
    const { rate } = call.endpoint;
    await countCall(server.ctx, rate, call.as.id);
    await server.db
      .updateTable('rateCounts')
      .set({ count: RATES[rate].count })
      .where('key', '=', `${rate}:${call.as.id}`)
      .execute();
    expect(await send(server, call)).toMatchObject({ code: 'rate_limited' });
    expect(await send(server, rival)).toMatchObject({ code: 'ok' });
  },
);

test('an unreleased song cannot be had by any address, even one that was signed while it was out', async () => {
  const { admin, customer, make } = home;
  const { id, audioUrl } = await make.song();
  const { streamUrl, coverUrl } = await customer.get(`/songs/${id}`);
  await admin.put(`/admin/songs/${id}`, make.songForm(1));

  const [listenerPass, adminPass] = [streamUrl.split('/').at(-2), audioUrl.split('/').at(-3)];
  const passes = [listenerPass, `9${adminPass}`, home.songFiles.coverUrl.split('/').at(-3)];
  for (const url of [
    `/v1/songs/${id}`,
    streamUrl,
    coverUrl,
    ...passes.map((pass) => audioUrl.replace(adminPass, pass)),
  ])
    expect(await send(server, { route: url.replace('/v1', 'GET '), as: customer })).toMatchObject({
      code: REFUSED,
    });
  const stored = audioUrl.split('/').slice(-2).join('/');
  for (const folder of ['private', '..%2fprivate'])
    expect((await fetch(`${server.url}/media/${folder}/${stored}`)).ok).toBe(false);
});
