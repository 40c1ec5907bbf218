import { randomBytes } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { throwawayDatabase } from '../../dev/database.ts';
import { startDev } from '../../dev/start-dev.ts';
import { openDatabase } from '../../src/platform/database.ts';
import { openLog } from '../../src/platform/log.ts';
import { DATABASE_MARK } from '../../src/production/entry.ts';
import { devControls } from './client.ts';
import { runScript } from './run-script.ts';
import { startSmtp } from './smtp.ts';

export const newSecret = () => randomBytes(32).toString('hex');

export const freePort = () => getPort({ host: '127.0.0.1' });

const listening = (run) =>
  new Promise((resolve, reject) => {
    run.child.stdout.on('data', () => run.output.includes('Server listening') && resolve());
    void run.exitCode.then(() => reject(new Error(run.output)));
  });

/** All that an operator brings: an empty database, an SMTP server, a gateway module, secrets and a directory. */
export async function prepareProduction() {
  const [database, smtp, home] = await Promise.all([
    throwawayDatabase(),
    startSmtp(),
    mkdtemp(join(tmpdir(), 'faaji-')),
  ]);
  const db = openDatabase(database.url, 2, openLog('silent'));
  const env = {
    DATABASE_URL: database.url,
    TOKEN_SECRET: newSecret(),
    PIN_PEPPER: newSecret(),
    GATEWAY_MODULE: join(import.meta.dirname, 'gateway-module.ts'),
    SMTP_URL: smtp.url,
    SMS_FROM: 'texts@faaji.example',
    SMS_TO: '{digits}@sms.example',
    PUBLIC_URL: 'https://faaji.example',
    SUPPORT_CONTACT: '+234 (0)700 000 0000',
    DRAIN_SECONDS: '0',
    NODE_EXTRA_CA_CERTS: join(home, 'smtp.pem'),
  };
  await writeFile(env.NODE_EXTRA_CA_CERTS, smtp.cert);

  const runs = [];
  const killAll = () => runs.forEach(({ child }) => child.kill('SIGKILL'));
  function launch(changes, ...command) {
    runs.push(runScript(home, { ...env, ...changes }, ...command));
    return runs.at(-1);
  }

  return {
    env,
    home,
    smtp,
    db,

    /** Runs an entry to its end, with `changes` to the settings. */
    async run(changes, ...command) {
      const run = launch(changes, ...command);
      return { exitCode: await run.exitCode, output: run.output };
    },

    /** Starts the production entry, as `npm start` does. */
    async start(changes = {}) {
      const ports = { PORT: await freePort(), METRICS_PORT: await freePort(), ...changes };
      const run = launch(ports, 'src/main.ts');
      await listening(run).catch((error) => {
        // A file that fails while it loads runs no `afterAll`, and its other servers would live on.
        killAll();
        throw error;
      });
      const metrics = async () => (await fetch(`http://127.0.0.1:${ports.METRICS_PORT}/metrics`)).text();
      return Object.assign(run, { url: `http://127.0.0.1:${ports.PORT}`, metrics });
    },

    /** Lends `work` a server on the production database, for the fixtures to write through. */
    async seed(work) {
      const secrets = { tokenSecret: env.TOKEN_SECRET, pinPepper: env.PIN_PEPPER };
      const server = await startDev({ databaseUrl: database.url, databaseMark: DATABASE_MARK, ...secrets });
      // Due work is left to the processes under test.
      server.drain();
      return work({ ...server, ...devControls(server.url), db: server.ctx.db }).finally(server.stop);
    },

    close: async () => {
      killAll();
      await Promise.all([...runs.map(({ exitCode }) => exitCode), smtp.close(), db.destroy()]);
      await Promise.all([database.drop(), rm(home, { recursive: true })]);
    },
  };
}
