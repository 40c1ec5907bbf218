import { DAY_MS } from '@faaji/contract/time';
import { sql } from 'kysely';
import { afterEach } from 'vitest';
import { modules } from '../../src/modules.ts';
import { testServer } from '../support/server.ts';

/** A server whose database changes only through requests, and `contents`, which differs once any row has. */
export async function stillServer() {
  for (const sweep of modules.flatMap(({ sweeps = [] }) => sweeps)) sweep.everyMs = DAY_MS;
  const server = await testServer();
  afterEach(() => sql`delete from rate_counts; delete from services`.execute(server.db));

  // A refused call still counts against its rate.
  const { rows: tables } = await sql`
    select tablename from pg_tables where schemaname = 'public' and tablename <> 'rate_counts'
    union all select 'dev.acts'`.execute(server.db);
  const versions = tables.map(
    ({ tablename }) =>
      `(select count(*) || ' ' || sum(xmin::text::bigint) from ${tablename}) as "${tablename}"`,
  );
  const contents = async () => (await sql.raw(`select ${versions.join()}`).execute(server.db)).rows[0];
  return { ...server, contents };
}

const asText = (value) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''));

function addressOf({ route, params, query = {} }) {
  const path = route
    .split(' ')[1]
    .replace(/:(\w+)/g, (_, name) => encodeURIComponent(asText(params[name]).toWellFormed()));
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    [value].flat().map((one) => [name, asText(one)]),
  );
  return `/v1${path}?${new URLSearchParams(pairs).toString()}`;
}

/** Makes an example's call exactly as it stands. Of a stream, it reads only the status. */
export async function send(server, call) {
  const { route, as, body, file, json = JSON.stringify(body) } = call;
  const response = await fetch(server.url + addressOf(call), {
    method: route.split(' ')[0],
    headers: {
      ...(as && { authorization: `Bearer ${as.accessToken}` }),
      ...(json && { 'content-type': 'application/json' }),
    },
    body: file ?? json,
  });
  const type = response.headers.get('content-type') ?? '';
  const text = type.includes('event-stream')
    ? await response.body.cancel().then(() => '')
    : await response.text();
  return { status: response.status, text, code: type.includes('problem') ? JSON.parse(text).code : 'ok' };
}

/** A copy of `whole` with `value` at a path such as `['body', 'items', 0, 'qty']`. */
export function withValue(whole, [key, ...rest], value) {
  const copy = Array.isArray(whole) || typeof key === 'number' ? [...(whole ?? [])] : { ...whole };
  return Object.assign(copy, { [key]: rest.length > 0 ? withValue(copy[key], rest, value) : value });
}

export const valueAt = (whole, path) => path.reduce((inner, key) => inner?.[key], whole);

const pathsIn = (value, path) => [
  path,
  ...Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(([key, inner]) =>
    pathsIn(inner, [...path, key]),
  ),
];

/** The path of everything that a call sends. */
export const pathsOf = (call) => ['params', 'query', 'body'].flatMap((part) => pathsIn(call[part], [part]));
