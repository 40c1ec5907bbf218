// For the benchmark: times each example that writes, on a small database and a large one in turn.
// It sends its parent the median times in milliseconds, as `{ name: [small, large] }`.
import { sql } from 'kysely';
import { median } from '../../../bench/support/compare.ts';
import { defaultSwitches } from '../../dev/gateway/fake.ts';
import { startDev } from '../../dev/start-dev.ts';
import { devControls } from '../support/client.ts';
import { send } from './calls.ts';
import { EXAMPLE_NAMES, exampleOf } from './examples/index.ts';
import { makeWorld } from './world.ts';

// Examples are slow to set up, so only one that looks too slow gets the longer trial.
const TRIES = { fewest: 3, most: 15 };

const [goal, ...databaseUrls] = process.argv.slice(2);

async function openTimer(databaseUrl) {
  const started = await startDev({ databaseUrl });
  const server = { ...started, ...devControls(started.url), db: started.ctx.db };
  const world = await makeWorld(server);
  return async (name) => {
    const call = await exampleOf(name, world);
    const startedMs = performance.now();
    const { code, text } = await send(server, call);
    const tookMs = performance.now() - startedMs;
    if (code !== 'ok') throw new Error(`${name} answered ${text}`);
    Object.assign(server.gateway.switches, defaultSwitches());
    await sql`delete from rate_counts`.execute(server.db);
    return tookMs;
  };
}

const timers = await Promise.all(databaseUrls.map(openTimer));
const timesMs = {};
for (const name of EXAMPLE_NAMES.filter((example) => !example.startsWith('GET'))) {
  const samples = [[], []];
  for (let tries = 1; tries <= TRIES.most; tries++) {
    for (const side of tries % 2 ? [1, 0] : [0, 1]) samples[side].push(await timers[side](name));
    const [small, large] = (timesMs[name] = samples.map(median));
    if (tries >= TRIES.fewest && large / small < Number(goal)) break;
  }
}
process.send(timesMs, () => process.exit());
