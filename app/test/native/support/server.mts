import { once } from 'node:events';
import { throwawayDatabase } from '../../../../server/dev/database.ts';
import { startDev } from '../../../../server/dev/start-dev.ts';
import { makeCinema } from '../../../../server/test/support/cinema.ts';

const database = await throwawayDatabase();
const server = await startDev({
  databaseUrl: database.url,
  async extend(http, ctx) {
    http.post('/dev/cinemas', ({ body }) => makeCinema({ ctx, db: ctx.db, clock: ctx.clock }, body));
  },
});
process.send?.(server.url);

await once(process, 'disconnect');
await server.stop();
await database.drop();
