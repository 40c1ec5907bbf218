import { randomBytes } from 'node:crypto';
import pg from 'pg';

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://faaji:faaji@localhost:5432/faaji_dev';

const nameIn = (url: string) => decodeURIComponent(new URL(url).pathname.slice(1));

/** Another database on the same server. */
export const databaseBeside = (url: string, name: string): string =>
  Object.assign(new URL(url), { pathname: name }).href;

async function run(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

const administer = (url: string, statement: string) => run(databaseBeside(url, 'postgres'), statement);

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await run(url, 'select');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === '3D000')) throw error;
    await administer(
      url,
      `create database ${pg.escapeIdentifier(nameIn(url))} template template0 encoding 'UTF8'`,
    );
  }
}

export interface Throwaway {
  url: string;
  drop: () => Promise<void>;
}

/** An empty database for one test or benchmark, on the server that `DATABASE_URL` names. */
export async function throwawayDatabase(): Promise<Throwaway> {
  const name = `faaji_test_${randomBytes(6).toString('hex')}`;
  const url = databaseBeside(DATABASE_URL, name);
  await createDatabaseIfMissing(url);
  return { url, drop: () => administer(url, `drop database ${name}`) };
}
