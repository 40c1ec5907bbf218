import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { afterAll, expect, test } from 'vitest';
import { readSamples } from '../conformance/samples.ts';
import { checkGateway } from '../conformance/suite.ts';
import { prepareProduction } from './support/production.ts';
import { testServer } from './support/server.ts';

const SAMPLES = join(import.meta.dirname, '../conformance/samples.json');
const { gateway: fake } = await testServer();
const production = await prepareProduction();
afterAll(production.close);

const conformance = (module) => production.run({}, 'conformance/main.ts', module, SAMPLES);

test('the fake passes', async () => {
  expect(await conformance(production.env.GATEWAY_MODULE)).toEqual({
    exitCode: 0,
    output: expect.stringContaining('Every check passed.'),
  });
});

test('a module that remembers its references only in memory fails', async () => {
  await writeFile(join(production.home, 'memory.mjs'), 'export const seen = new Set();');
  await writeFile(
    join(production.home, 'forgetful.mjs'),
    `import fake from '${pathToFileURL(production.env.GATEWAY_MODULE).href}';
    import { seen } from './memory.mjs';
    const noting = (act) => (...call) => (seen.add(call.at(-1)), act(...call));
    const status = async (reference) => (seen.has(reference) ? fake.status(reference) : { status: 'never_seen' });
    export default { ...fake, charge: noting(fake.charge), vend: noting(fake.vend), status };`,
  );
  expect(await conformance('./forgetful.mjs')).toEqual({
    exitCode: 1,
    output: expect.stringContaining('FAIL  a charge whose reply was lost is found by another server'),
  });
});

const altering = (method, alter) => ({ [method]: async (...call) => alter(await fake[method](...call)) });

test.each([
  [
    'charges a repeat again',
    'a charge acts once when its reference is repeated',
    { charge: (token, amountKobo) => fake.charge(token, amountKobo, randomUUID()) },
  ],
  [
    'calls an unknown reference failed',
    'an unknown reference',
    altering('status', (known) =>
      known.status === 'never_seen' ? { ref: 'none', status: 'failed' } : known,
    ),
  ],
  [
    'forgets a token',
    'a vend (prepaid) whose reply was lost',
    altering('status', (known) => ({ ...known, token: undefined })),
  ],
  [
    'throws on a decline',
    'a charge that is declined',
    altering('charge', (outcome) =>
      outcome.status === 'failed' ? Promise.reject(new Error('No')) : outcome,
    ),
  ],
  [
    'gives dates as text',
    'lottery draws',
    altering('lotteryDraws', (draws) => JSON.parse(JSON.stringify(draws))),
  ],
])('a gateway that %s fails', async (_fault, check, changes) => {
  const broken = { ...fake, ...changes };
  const failed = [];
  for await (const { name, fault } of checkGateway(broken, broken, await readSamples(SAMPLES))) {
    if (fault) failed.push(name);
  }
  expect(failed).toContainEqual(expect.stringContaining(check));
});
