import { existsSync } from 'node:fs';
import { type Database, openDatabase } from '../platform/database.ts';
import { openLog } from '../platform/log.ts';
import { runEntry } from '../platform/startup.ts';
import type { Clock } from '../ports.ts';
import { readDatabaseUrl } from './environment.ts';

export const DATABASE_MARK = 'production';

export const systemClock: Clock = { now: () => new Date() };

/** Runs the server or a command, with `.env` filling in what the environment leaves unset. */
export async function runInProduction(main: () => Promise<void>): Promise<never> {
  if (existsSync('.env')) process.loadEnvFile();
  await runEntry(process.env.DATABASE_URL, main);
  // A gateway module may hold connections of its own, which would keep the process alive.
  process.exit();
}

/** Runs a command that needs no setting but `DATABASE_URL`. */
export const runOnDatabase = (command: (db: Database) => Promise<void>): Promise<never> =>
  runInProduction(async () => {
    const db = openDatabase(await readDatabaseUrl(process.env), 1, openLog('silent'));
    await command(db).finally(() => db.destroy());
  });
