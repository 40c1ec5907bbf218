import { migrate } from '../platform/migrate.ts';
import { DATABASE_MARK, runInProduction } from '../production/entry.ts';
import { readDatabaseUrl } from '../production/environment.ts';

await runInProduction(async () => {
  await migrate(await readDatabaseUrl(process.env), DATABASE_MARK);
  console.log('The database is up to date.');
});
