import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOUR_MS } from '@faaji/contract/time';
import pLimit from 'p-limit';
import { diskFiles } from '../src/platform/disk-files.ts';
import { migrate } from '../src/platform/migrate.ts';
import type { Settings } from '../src/settings.ts';
import { type Extension, start } from '../src/start.ts';
import { movableClock } from './clock.ts';
import { loadDemo } from './demo/index.ts';
import { cardForm } from './gateway/card-form.ts';
import { fakeGateway } from './gateway/fake.ts';
import { openRecords } from './records.ts';
import { devRoutes } from './routes.ts';
import { loggedSms } from './sms.ts';

export interface DevOptions extends Partial<Settings> {
  databaseUrl: string;
  demo?: boolean;
  printSms?: (line: string) => void;
  extend?: Extension;
}

const DEMO_MEDIA = join(import.meta.dirname, '../../.data/media');

const DEFAULTS = {
  host: '127.0.0.1',
  port: 0,
  databaseMark: 'dev',
  poolSize: 10,
  tokenSecret: 'a token secret that is only for development',
  pinPepper: 'a PIN pepper that is only for development',
  publicUrl: 'https://faaji.example',
  support: { label: 'help@faaji.example', url: 'mailto:help@faaji.example' },
  logLevel: 'error',
} as const;

/** Starts the server with stand-ins for the gateway, SMS and the clock, and the routes that control them. */
export async function startDev({ demo, printSms, extend, ...chosen }: DevOptions) {
  const settings = { ...DEFAULTS, ...chosen };
  // This checks the database's mark, before the stand-ins write anything to it.
  await migrate(settings.databaseUrl, settings.databaseMark);

  const records = await openRecords(settings.databaseUrl);
  const clock = await movableClock(records);
  const standIns = { clock, gateway: fakeGateway(records, clock), sms: loggedSms(printSms) };
  // A server deletes the uploads that its own database does not use, so only the demo's folder is shared.
  const files = await diskFiles(demo ? DEMO_MEDIA : await mkdtemp(join(tmpdir(), 'faaji-media-')));
  let hourly: NodeJS.Timeout | undefined;

  const server = await start(settings, { ...standIns, files }, async (http, ctx, sweeper) => {
    const oneAtATime = pLimit(1);
    const refreshDemo = () => (demo ? oneAtATime(loadDemo, ctx) : Promise.resolve());
    await refreshDemo();
    hourly = setInterval(() => void refreshDemo().catch((error: unknown) => ctx.log.error(error)), HOUR_MS);

    await http.register(cardForm, { records, clock });
    await http.register(devRoutes, { ...standIns, ctx, sweeper, refreshDemo });
    await extend?.(http, ctx, sweeper);
  });

  async function stop(): Promise<void> {
    clearInterval(hourly);
    await server.stop();
    await records.destroy();
    if (!demo) await rm(files.directory, { recursive: true, force: true });
  }
  return { ...server, ...standIns, records, stop };
}
