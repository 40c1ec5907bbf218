import { afterAll, afterEach } from 'vitest';
import { throwawayDatabase } from '../../dev/database.ts';
import { defaultSwitches } from '../../dev/gateway/fake.ts';
import { startDev } from '../../dev/start-dev.ts';
import { devControls } from './client.ts';

/** A server on a database of its own, for the tests of one file. Await it at the top of the file. */
export async function testServer(options = {}) {
  const database = await throwawayDatabase();
  const server = await startDev({ databaseUrl: database.url, ...options });
  afterEach(() => void Object.assign(server.gateway.switches, defaultSwitches()));
  afterAll(async () => {
    await server.stop();
    await database.drop();
  });
  return { ...server, ...devControls(server.url), db: server.ctx.db, databaseUrl: database.url };
}
