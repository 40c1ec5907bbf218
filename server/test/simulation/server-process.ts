import { startDev } from '../../dev/start-dev.ts';
import { seededDice } from './dice.ts';
import { delayCommits } from './tripwire.ts';
import { makeUnreliable, noteDenials } from './unreliable-gateway.ts';

// One server of the fleet. It takes its orders from the process that forked it, and ends with it.
process.on('disconnect', () => process.exit());

const { databaseUrl, seed, longestStallMs } = JSON.parse(process.argv[2]);
let sweeper;
const server = await startDev({
  databaseUrl,
  poolSize: 6,
  extend: async (_http, _ctx, started) => void (sweeper = started),
});
noteDenials(server);
delayCommits(seededDice(`${seed} commits`));
const makeReliable = makeUnreliable(server.gateway, seededDice(seed), longestStallMs);
const sweeps = server.ctx.modules.flatMap((module) => module.sweeps ?? []);

const orders = {
  async jump({ offsetMs }) {
    const jumpMs = Math.max(0, Date.now() + offsetMs - server.clock.now().getTime());
    // A cut may keep the offset from being stored, but the fleet gives it to each new server anyway.
    await server.clock.advance(jumpMs).catch(() => undefined);
    for (const { name, everyMs } of sweeps) if (everyMs <= jumpMs) void sweeper.runNow(name);
  },
  async settle() {
    makeReliable();
    await sweeper.runNow();
    process.send('settled');
  },
};
process.on('message', ({ order, ...details }) => void orders[order](details));
process.send(server.url);
