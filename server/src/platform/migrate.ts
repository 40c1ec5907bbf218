import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { CONNECT_TIMEOUT_MS } from './database.ts';
import { SetupError } from './errors.ts';

const SOURCE = join(import.meta.dirname, '..');
const MIGRATIONS = join(SOURCE, '../migrations');

/** Brings a database up to date. Servers that start together take turns. */
export async function migrate(databaseUrl: string, mark: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // The query under way reports a lost connection.
  client.on('error', () => undefined);
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtextextended('migrate', 0))`);
    await checkMark(client, mark);
    await runner({
      dbClient: client,
      dir: MIGRATIONS,
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      noLock: true,
      log: () => undefined,
    }).catch(explainDisorder);
    await client.query(await readFunctions());
  } finally {
    await client.end();
  }
}

function explainDisorder(error: unknown): never {
  if (!(error instanceof Error && error.message.startsWith('Not run migration'))) throw error;
  throw new SetupError(
    `This database was set up by a version with other migrations. ${error.message}.\n` +
      'Run that version, or point DATABASE_URL at a new database.',
  );
}

async function checkMark(client: pg.Client, mark: string): Promise<void> {
  await client.query('create table if not exists database_mark (mark text primary key)');
  await client.query('insert into database_mark select $1 where not exists (select from database_mark)', [
    mark,
  ]);
  const { rows } = await client.query<{ mark: string }>('select mark from database_mark where mark <> $1', [
    mark,
  ]);
  if (rows[0]) {
    throw new SetupError(
      `This is a ${mark} server, and DATABASE_URL names a ${rows[0].mark} database. Point it at another database.`,
    );
  }
}

/** Each SQL function has one file beside its module, and is replaced at every start. */
async function readFunctions(): Promise<string> {
  const paths = (await readdir(SOURCE, { recursive: true }))
    .filter((path) => path.endsWith('.sql'))
    .toSorted();
  return (await Promise.all(paths.map((path) => readFile(join(SOURCE, path), 'utf8')))).join('\n');
}
