import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

// One server in ten lives long. The others are killed too soon to repay the optimising compiler's work.
const LASTING_ONE_IN = 10;

const LOST_CONNECTION = /terminating connection|Connection terminated|not queryable|ECONNRESET|EPIPE/;

/** Server processes on one database and one clock. `complain` hears of each error they log, and of any crash. */
export function openFleet({ seed, ...options }, complain) {
  const children = new Map();
  const serving = [];
  let offsetMs = 0;
  let started = 0;

  const nextMessage = (child) =>
    Promise.race([
      once(child, 'message').then(([message]) => message),
      children.get(child).then(() => Promise.reject(new Error('A server ended by itself'))),
    ]);

  async function start() {
    const lasting = started % LASTING_ONE_IN === 0;
    const settings = JSON.stringify({ ...options, seed: `${seed} server ${started++}` });
    const child = fork(join(import.meta.dirname, 'server-process.ts'), [settings], {
      execArgv: ['--import', 'tsx', '--single-threaded-gc', lasting ? '--opt' : '--no-opt'],
      stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    });
    children.set(child, once(child, 'close'));
    child.on('exit', (code) => child.killed || complain(`A server ended by itself, with code ${code}`));
    createInterface(child.stdout).on('line', (line) => LOST_CONNECTION.test(line) || complain(line));

    const url = await nextMessage(child);
    child.send({ order: 'jump', offsetMs });
    serving.push({ child, url, lasting });
    return lasting;
  }

  async function kill(child) {
    child.kill('SIGKILL');
    await children.get(child);
    children.delete(child);
  }

  return {
    start,
    now: () => new Date(Date.now() + offsetMs),
    urls: () => serving.map(({ url }) => url),

    /** Kills a server in the middle of its work, once another is there to take its place. */
    async replaceOne() {
      const lasting = await start();
      const place = serving.findIndex((server) => server.lasting === lasting);
      await kill(serving.splice(place, 1)[0].child);
    },

    jump(jumpMs) {
      offsetMs += jumpMs;
      for (const { child } of serving) child.send({ order: 'jump', offsetMs });
    },

    /** Ends the gateway's faults, and resolves once every server has done the work that is due. */
    async settle() {
      for (const { child } of serving) child.send({ order: 'settle' });
      await Promise.all(serving.map(({ child }) => nextMessage(child)));
    },

    close: () => Promise.all([...children.keys()].map(kill)),
  };
}
