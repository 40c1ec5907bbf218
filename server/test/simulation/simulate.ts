import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, HOUR_MS } from '@faaji/contract/time';
import { throwawayDatabase } from '../../dev/database.ts';
import { openAuditor } from './auditor.ts';
import { openCrowd } from './crowd.ts';
import { seededDice } from './dice.ts';
import { openFleet } from './fleet.ts';
import { openNetwork } from './network.ts';
import { several } from './town.ts';
import { openWorld } from './world.ts';

const SERVERS = 2;
const EXTRA_ROUNDS = 40;
const OPERATIONS_PER_EXTRA_ROUND = 150;

export const chooseSeed = () => process.env.SEED ?? randomBytes(4).toString('hex');

/** Each kill and cut falls somewhere in its own share of the run. */
function planMishaps({ seed, operations, ...size }) {
  const dice = seededDice(`${seed} mishaps`);
  const spread = (type) =>
    Array.from({ length: size[type] }, (_, index) => ({
      type,
      after: (index * operations + dice.between(0, operations * 0.8)) / size[type],
    }));
  return [...spread('kills'), ...spread('cuts')].toSorted((one, other) => one.after - other.after);
}

async function play(options, { auditor, fleet, network, crowd }) {
  const done = { kills: 0, cuts: 0 };
  const progress = () => ({ operations: crowd.operations(), ...done, ...network.counts });
  const actUntil = (isDone) => crowd.actUntil(() => isDone() || auditor.hasComplaints());
  const neverHappened = async () => [...crowd.unproven(), ...(await auditor.unseen())];

  const mishaps = planMishaps(options);
  async function causeMishaps() {
    for (const { type, after } of mishaps) {
      while (crowd.operations() < after && !auditor.hasComplaints()) await sleep(20);
      if (auditor.hasComplaints()) return;
      await (type === 'kills' ? fleet.replaceOne() : auditor.cutConnections());
      done[type]++;
      options.onProgress?.(progress());
    }
  }
  const isOver = () => crowd.operations() >= options.operations && done.kills + done.cuts === mishaps.length;
  await Promise.all([causeMishaps(), actUntil(isOver)]);

  // Chance must not decide whether a run has tried everything.
  for (let round = 0; round < EXTRA_ROUNDS && (await neverHappened()).length > 0; round++) {
    if (auditor.hasComplaints()) break;
    const target = crowd.operations() + OPERATIONS_PER_EXTRA_ROUND;
    fleet.jump(DAY_MS);
    await actUntil(() => crowd.operations() >= target);
  }

  // Long enough for a late charge, then for its vend, and then for unclaimed money to go back.
  for (const jumpMs of [0, HOUR_MS, HOUR_MS, 15 * DAY_MS, HOUR_MS]) {
    fleet.jump(jumpMs);
    await fleet.settle();
  }
  const violations = await auditor.violations();
  return { ...progress(), tally: crowd.tally, neverHappened: await neverHappened(), violations };
}

/**
 * Runs at least `operations` by `customers`, with so many `kills` and `cuts`, on a database of its own.
 * The `seed` fixes every stream of choices. How they interleave is left to the operating system.
 */
export async function simulate(options) {
  const { seed, customers, longestStallMs } = options;
  const { url: databaseUrl, drop } = await throwawayDatabase();
  const auditor = await openAuditor(databaseUrl);
  const complain = (detail) => auditor.note('complaint', null, detail);
  const fleet = openFleet({ databaseUrl, seed, longestStallMs }, complain);
  const network = openNetwork(fleet, complain);
  try {
    const [world] = await Promise.all([
      openWorld({ databaseUrl, auditor, fleet, network, customers }),
      several(SERVERS, fleet.start),
    ]);
    return await play(options, { auditor, fleet, network, crowd: openCrowd(world, fleet, seed) });
  } finally {
    await Promise.all([fleet.close(), auditor.close()]);
    await drop();
  }
}
