import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';
import { naira } from '@faaji/contract/money';
import { MINUTE_MS } from '@faaji/contract/time';
import getPort from 'get-port';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { throwawayDatabase } from '../dev/database.ts';
import { startDev } from '../dev/start-dev.ts';
import { migrate } from '../src/platform/migrate.ts';
import { devControls, outcome, signedIn } from './support/client.ts';
import { runScript } from './support/run-script.ts';
import { testServer } from './support/server.ts';

const server = await testServer();
const addressWith = (parts) => Object.assign(new URL(server.databaseUrl), parts).href;

function launch(settings) {
  const env = { ...process.env, PORT: '0', DATABASE_URL: server.databaseUrl, ...settings };
  const entry = runScript('.', env, 'dev/main.ts');
  onTestFinished(() => void entry.child.kill('SIGKILL'));
  return entry;
}

async function addressOf(entry) {
  await expect.poll(() => entry.output, { timeout: 50_000 }).toContain('Ctrl-C stops everything');
  return entry.output.match(/http:\/\/localhost:\d+/)[0];
}

async function newDatabase() {
  const database = await throwawayDatabase();
  onTestFinished(database.drop);
  async function query(statement) {
    const client = new pg.Client(database.url);
    await client.connect();
    return (await client.query(statement).finally(() => client.end())).rows;
  }
  return { ...database, query };
}

test('it creates a missing database, prints its address and stops on Ctrl-C', async () => {
  const database = await newDatabase();
  await database.drop();
  const entry = launch({ DATABASE_URL: database.url });
  expect((await fetch(`${await addressOf(entry)}/health`)).status).toBe(200);
  entry.child.kill('SIGINT');
  expect(await entry.exitCode).toBe(0);
});

test('a server killed after a card charge credits the wallet, once, on restart', async () => {
  const database = await newDatabase();
  const entry = launch({ DATABASE_URL: database.url });
  const doomed = devControls(await addressOf(entry));
  const user = await doomed.user();
  const charges = () => database.query(`select calls from dev.acts where amount_kobo = ${naira(1234)}`);
  await doomed.setGateway({ charge: 'delay', delayMs: MINUTE_MS });
  const paying = outcome(user.pay({ kind: 'fund', amountKobo: naira(1234) }, user.card));
  await expect.poll(charges).toHaveLength(1);
  entry.child.kill('SIGKILL');
  await paying;

  const restarted = await startDev({ databaseUrl: database.url });
  onTestFinished(restarted.stop);
  await devControls(restarted.url).advance(MINUTE_MS);
  expect(await signedIn(restarted.url, user).balance()).toBe(naira(1234));
  expect(await charges()).toEqual([{ calls: 1 }]);
});

describe('one message gives the fix, with no stack trace, for', () => {
  async function messageFrom(settings) {
    const entry = launch(settings);
    expect(await entry.exitCode).toBe(1);
    expect(entry.output).not.toMatch(/^\s+at /m);
    return entry.output;
  }

  test('an unreachable database', async () => {
    const DATABASE_URL = `postgres://faaji@127.0.0.1:${await getPort()}/faaji`;
    expect(await messageFrom({ DATABASE_URL })).toMatch(/not answering at 127.0.0.1:\d+\. Start it/);
  });

  test('a refused login', async () => {
    const message = await messageFrom({
      DATABASE_URL: addressWith({ username: 'no_such_role', password: 'hush' }),
    });
    expect(message).toContain('createuser --createdb --pwprompt no_such_role');
    expect(message).not.toContain('hush');
  });

  test('a missing right', async ({ skip }) => {
    const { url, query } = await newDatabase();
    skip((await query('show is_superuser'))[0].is_superuser === 'on', 'A superuser has every right.');
    await query('revoke create on schema public from pg_database_owner');
    expect(await messageFrom({ DATABASE_URL: url })).toContain('lacks a right');
  });

  test('a database from a version with other migrations', async () => {
    const { url, query } = await newDatabase();
    await migrate(url, 'dev');
    await query(`update migrations set name = '002_shops' where name = '002_stores'`);
    expect(await messageFrom({ DATABASE_URL: url })).toContain('point DATABASE_URL at a new database');
  });

  test('a busy port', async () => {
    const PORT = new URL(server.url).port;
    expect(await messageFrom({ PORT })).toContain(`Port ${PORT} is in use. Stop the program`);
  });

  test('a production database, which it leaves alone', async () => {
    const { url, query } = await newDatabase();
    await migrate(url, 'production');
    expect(await messageFrom({ DATABASE_URL: url })).toContain('a production database. Point it at another');
    expect(await query(`select from pg_namespace where nspname = 'dev'`)).toEqual([]);
  });
});

test.each([
  [200, {}],
  [200, { host: 'localhost:3000', origin: 'http://localhost:3000' }],
  [403, { host: 'localhost.elsewhere.example' }],
  [403, { origin: 'https://elsewhere.example' }],
  [403, { origin: 'null' }],
  [403, { 'x-forwarded-for': '203.0.113.7' }],
  [403, { forwarded: 'for=203.0.113.7' }],
])('the dev routes answer %i to the headers %j', async (status, headers) => {
  const [response] = await once(get(`${server.url}/dev/messages`, { headers }), 'response');
  expect(response.resume().statusCode).toBe(status);
});

test('a dev user cannot join a store that does not exist', async () => {
  expect(await outcome(server.user({ staffOf: randomUUID() }))).toBe('not_found');
});
