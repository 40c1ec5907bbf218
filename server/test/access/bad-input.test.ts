import { inspect } from 'node:util';
import { endpoints } from '@faaji/contract/api';
import { LIMITS } from '@faaji/contract/limits';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pathsOf, send, stillServer, valueAt, withValue } from './calls.ts';
import { EXAMPLE_NAMES, exampleOf, routeOf } from './examples/index.ts';
import { oddFiles, oddValues } from './odd-values.ts';
import { fieldsOf, schemasOf } from './schema-fields.ts';
import { makeWorld } from './world.ts';

const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
const RUNS = Number(process.env.BAD_INPUT_RUNS ?? 8);

/** These refusals are meant to leave a mark: a guess is counted, and a forged refresh token ends its sign-in. */
const COUNTED = ['wrong_pin', 'wrong_code', 'signed_out'];

const server = await stillServer();
const world = await makeWorld(server);

const takesInput = (route) => endpoints[route].file || fieldsOf(route, endpoints[route]).length > 0;

const passesSchemas = (call) =>
  schemasOf(call.route, call.endpoint).every(([part, schema]) => schema.safeParse(call[part] ?? {}).success);

/** PostgreSQL fails on these two characters, so whether they are tried is not left to chance. */
const unstorable = (call) =>
  pathsOf(call)
    .filter((path) => typeof valueAt(call, path) === 'string')
    .flatMap((path) =>
      ['\0', '\ud800'].map((odd) => ({
        ...withValue(call, path, `${valueAt(call, path)}${odd}x`),
        change: `${inspect(odd)} in ${path.join('.')}`,
      })),
    );

/** The example with one thing wrong: as many that the schemas stop as that get past them to the handler. */
function mutationsOf(call) {
  const body =
    call.endpoint.body?.options?.find((option) => option.safeParse(call.body).success) ?? call.endpoint.body;
  const changes = fieldsOf(call.route, { ...call.endpoint, body }).map(({ path, schema }) =>
    fc.tuple(fc.constant(path), oddValues(schema, valueAt(call, path))),
  );
  if (call.file) changes.push(fc.tuple(fc.constant(['file']), oddFiles(call.file)));
  const seed = SEED * EXAMPLE_NAMES.length + Object.keys(endpoints).indexOf(call.route);
  const drawn = fc
    .sample(fc.oneof(...changes), { seed, numRuns: RUNS * 20, unbiased: true })
    .map(([path, value]) => ({
      ...withValue(call, path, value),
      change: `${path.join('.')} = ${inspect(value, { maxStringLength: 100, maxArrayLength: 3 })}`,
      // One made-up id is as good as another.
      key: `${path.join('.')} ${inspect(value).replace(/^'[\da-f-]{36}'$/, 'id')}`,
    }));
  const distinct = [...new Map(drawn.map((mutation) => [mutation.key, mutation])).values()];
  return [
    ...distinct.filter((mutation) => !passesSchemas(mutation)).slice(0, RUNS),
    ...unstorable(call).filter(passesSchemas),
    ...distinct.filter(passesSchemas).slice(0, RUNS),
  ];
}

function brokenBodies({ endpoint, body }) {
  if (!endpoint.body) return [];
  const withExtra = (json) => JSON.stringify({ ...body, extra: 0 }).replace(/0}$/, `${json}}`);
  return [
    [withExtra(`"${'x'.repeat(LIMITS.bodyBytes)}"`), 'too_large'],
    [withExtra('['.repeat(20_000) + ']'.repeat(20_000)), 'invalid_request'],
    [withExtra(`${'{"a":'.repeat(LIMITS.bodyDepth)}1${'}'.repeat(LIMITS.bodyDepth)}`), 'invalid_request'],
    [JSON.stringify(body).slice(0, -1), 'invalid_request'],
  ];
}

/** The example with each of its values in turn grown past any bound. */
const overgrown = (call) =>
  pathsOf(call).flatMap((path) => {
    const value = valueAt(call, path);
    const grown = Array.isArray(value)
      ? [Array(5000).fill(value[0])]
      : { string: [String(value).padEnd(10_000, String(value))], number: [1e15, -1e15] }[typeof value];
    return (grown ?? []).map((huge) => ({ ...withValue(call, path, huge), change: path.join('.') }));
  });

function isBounded({ type, format, pattern, maxLength, maxItems, minimum, maximum, enum: choices }) {
  if (choices || type === 'boolean' || type === 'object') return true;
  if (type === 'array') return maxItems !== undefined;
  if (type !== 'string') return minimum !== undefined && maximum !== undefined;
  const hasFixedPattern = /^\^[^*+]*\$$/.test(pattern ?? '') && !pattern.includes(',}');
  return maxLength !== undefined || ['uuid', 'date'].includes(format) || hasFixedPattern;
}

test('every string, array and number that a request can hold states its bounds', () => {
  const unbounded = Object.entries(endpoints).flatMap(([route, endpoint]) =>
    fieldsOf(route, endpoint)
      .filter(({ schema }) => !isBounded(schema))
      .map(({ path }) => `${route} ${path.join('.')}`),
  );
  expect(unbounded).toEqual([]);
});

test.each(EXAMPLE_NAMES.filter((name) => takesInput(routeOf(name))))(
  `%s stands up to bad input (seed ${SEED})`,
  async (name) => {
    const call = await exampleOf(name, world);
    expect(
      overgrown(call)
        .filter(passesSchemas)
        .map(({ change }) => change),
    ).toEqual([]);

    let before = await server.contents();
    for (const [json, code] of brokenBodies(call))
      expect(await send(server, { ...call, json })).toMatchObject({ code });

    const faults = [];
    const mutations = mutationsOf(call);
    for (const [index, mutation] of mutations.entries()) {
      const { status, code } = await send(server, mutation);
      if (status >= 500) faults.push(`${status} for ${mutation.change}`);
      // Otherwise the next right PIN would clear this count, in a call that may be refused.
      if (code === 'wrong_pin') await server.db.updateTable('users').set({ pinFailures: 0 }).execute();
      // Calls that the schemas stop are checked together, after the last of them.
      if (code !== 'ok' && mutations[index + 1] && !passesSchemas(mutations[index + 1])) continue;
      const after = await server.contents();
      const changed = Object.keys(after).filter((table) => after[table] !== before[table]);
      if (status >= 400 && !COUNTED.includes(code) && changed.length > 0)
        faults.push(`${code} for ${mutation.change}, yet ${changed.join()} changed`);
      before = after;
    }
    expect(faults).toEqual([]);
  },
);
