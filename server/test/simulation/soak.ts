import { inspect, parseArgs } from 'node:util';
import { SECOND_MS } from '@faaji/contract/time';
import { z } from 'zod';
import { GATEWAY_TIMEOUT_MS } from '../../src/core/checkout/gateway.ts';
import { CHECKS } from './auditor.ts';
import { chooseSeed, simulate } from './simulate.ts';

const { values } = parseArgs({ options: { scale: { type: 'string', default: '1' } } });
const scale = z.coerce.number().positive().parse(values.scale);
const [operations, kills, cuts] = [100_000, 200, 20].map((full) => Math.ceil(full * scale));
const seed = chooseSeed();

const describe = (done) =>
  `${Math.round(process.uptime())} s: ${done.operations}/${operations} operations, ${done.kills}/${kills} kills, ` +
  `${done.cuts}/${cuts} cuts; ${done.requests} requests, ${done.unanswered} unanswered`;

console.log(`Soaking with SEED=${seed}`);
const report = await simulate({
  seed,
  operations,
  kills,
  cuts,
  customers: 40,
  longestStallMs: GATEWAY_TIMEOUT_MS + 2 * SECOND_MS,
  onProgress: (done) => console.log(describe(done)),
});

const { tally, violations, neverHappened } = report;
console.log(inspect(tally, { breakLength: 160 }));
console.log(describe(report));
if (Object.keys(violations).length + neverHappened.length === 0) {
  console.log(`All ${CHECKS.length} checks hold.`);
} else {
  console.error(inspect({ violations, neverHappened }, { depth: null }));
  console.error(`Failed with SEED=${seed}`);
  process.exitCode = 1;
}
