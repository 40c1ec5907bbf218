import { formatPhone } from '@faaji/contract/phone';
import getPort from 'get-port';
import { SetupError } from '../src/platform/errors.ts';
import { runEntry } from '../src/platform/startup.ts';
import { bundlerProxy, startBundler } from './bundler.ts';
import { createDatabaseIfMissing, DATABASE_URL } from './database.ts';
import { DEMO_ACCOUNTS } from './demo/accounts.ts';
import { startDev } from './start-dev.ts';
import { DEV_PIN } from './users.ts';

const withApp = process.argv.includes('--app');

await runEntry(DATABASE_URL, async () => {
  const port = Number(process.env.PORT ?? 3000);
  if (!Number.isInteger(port) || port < 0 || port > 65_535)
    throw new SetupError('Set PORT to a number up to 65535.');
  const bundlerPort = await getPort({ port: 8081, exclude: [port] });

  await createDatabaseIfMissing(DATABASE_URL);
  const server = await startDev({
    databaseUrl: DATABASE_URL,
    host: process.env.DEV_HOST ?? '127.0.0.1',
    port,
    demo: true,
    printSms: console.log,
    // The app and the API share one address, as they do in production.
    async extend(http) {
      if (withApp) await http.register(bundlerProxy, { port: bundlerPort });
    },
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
  if (withApp) await startBundler(bundlerPort);

  const address = `http://localhost:${new URL(server.url).port}`;
  const accounts = Object.values(DEMO_ACCOUNTS).map(
    ({ phone, displayName, about }) => `  ${formatPhone(phone)}  ${displayName}, ${about}`,
  );
  console.log(`
${withApp ? `App        ${address}  (open this, not the bundler’s port; the first page can take a minute)` : `API        ${address}`}
Dev panel  ${address}/dev

Sign in with any Nigerian mobile number, or as one of these (PIN ${DEV_PIN}):
${accounts.join('\n')}

Sign-in codes are printed here and shown in the dev panel. Ctrl-C stops everything.
`);
});
